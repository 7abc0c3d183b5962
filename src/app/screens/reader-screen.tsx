import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';

import { BookReader } from '@/components/reader/book-reader';
import { UnreadyBook } from '@/components/reader/reader-states';
import type { ThemeName } from '@/constants/theme';
import { useAppearance } from '@/hooks/reader/use-appearance';
import { ThemeContext } from '@/hooks/use-palette';
import { useAccount } from '@/hooks/use-services';
import { useStoreSelector } from '@/hooks/use-store';
import type { ScreenProps } from '@/types/navigation';

function WhileInFront({ theme }: { theme: ThemeName }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />;
}

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>) {
  const { bookId, place } = params;
  const { theme } = useAppearance();
  const focused = useIsFocused();
  const unready = useStoreSelector(useAccount().library.items, (items) =>
    items.find(({ id, status }) => id === bookId && status !== 'ready'),
  );
  return (
    <ThemeContext value={theme}>
      {focused && <WhileInFront theme={theme} />}
      {unready ? (
        <UnreadyBook item={unready} />
      ) : (
        <BookReader key={`${bookId} ${place}`} bookId={bookId} place={place} />
      )}
    </ThemeContext>
  );
}
