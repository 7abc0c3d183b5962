import type { ReaderSettings } from '@glosa/core/reader-settings';
import { useColorScheme } from 'react-native';

import type { ThemeName } from '@/constants/theme';
import { showFailure } from '@/services/failure';

import { useServices } from '../use-services';
import { useStore } from '../use-store';

export function useAppearance() {
  const { appearance } = useServices();
  const settings = useStore(appearance.settings);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme: ThemeName = settings.theme ?? systemTheme;
  const change = (changes: Partial<ReaderSettings>) =>
    void appearance.change(changes).catch(showFailure);
  return { settings, theme, change };
}
