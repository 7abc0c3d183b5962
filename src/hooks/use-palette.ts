import { createContext, use } from 'react';

import { Palettes, type Palette, type ThemeName } from '@/constants/theme';

/** The app follows the system, and the Reader provides its own theme over that. */
export const ThemeContext = createContext<ThemeName>('light');

export function usePalette(): Palette {
  return Palettes[use(ThemeContext)];
}
