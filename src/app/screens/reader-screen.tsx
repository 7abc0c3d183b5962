import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';

import { BookReader } from '@/components/reader/book-reader';
import type { ThemeName } from '@/constants/theme';
import { useAppearance } from '@/hooks/reader/use-appearance';
import { ThemeContext } from '@/hooks/use-palette';
import type { ScreenProps } from '@/types/navigation';

function WhileInFront({ theme }: { theme: ThemeName }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />;
}

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>) {
  const { bookId, place } = params;
  const { theme } = useAppearance();
  const focused = useIsFocused();
  return (
    <ThemeContext value={theme}>
      {focused && <WhileInFront theme={theme} />}
      <BookReader key={`${bookId} ${place}`} bookId={bookId} place={place} />
    </ThemeContext>
  );
}
