import type { TextStyle } from 'react-native';

const light = {
  background: '#f3f6fb',
  page: '#ffffff',
  card: '#ffffff',
  text: '#1f2733',
  textSecondary: '#5a6577',
  border: '#dfe5ee',
  handle: '#c3cbd9',
  outline: '#7d889b',
  accent: '#1b4fc4',
  onAccent: '#ffffff',
  tint: '#dbe6fa',
  highlight: '#ffe2a0',
  underline: '#b87400',
  success: '#17753a',
  warning: '#855800',
  danger: '#b3261e',
  dangerTint: '#fbe9e7',
  scrim: '#0b1220',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type ThemeName = 'light' | 'sepia' | 'dark';

export const Palettes: Record<ThemeName, Palette> = {
  light,
  sepia: {
    ...light,
    background: '#f6ecd9',
    page: '#f6ecd9',
    card: '#fbf5e8',
    text: '#3d3020',
    textSecondary: '#6b5a42',
    border: '#e2d3b5',
    handle: '#cdbb97',
    outline: '#8f7c5c',
    tint: '#ecdcb9',
  },
  dark: {
    background: '#171b21',
    page: '#171b21',
    card: '#232932',
    text: '#dfe3ea',
    textSecondary: '#a3adbc',
    border: '#39414d',
    handle: '#6b7585',
    outline: '#7f8a9b',
    accent: '#8fb2ff',
    onAccent: '#10192b',
    tint: '#26365a',
    highlight: '#5c4a1a',
    underline: '#e0a52b',
    success: '#6fd394',
    warning: '#f0c060',
    danger: '#ff9d94',
    dangerTint: '#432625',
    scrim: '#000000',
  },
};

export const Typefaces = {
  serif: 'Literata',
  serifBold: 'Literata-SemiBold',
  sans: 'AtkinsonHyperlegible',
  dyslexic: 'OpenDyslexic',
} as const;

export const TextStyles = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '500' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  lead: { fontSize: 19, lineHeight: 28 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  spanishWord: { fontFamily: Typefaces.serifBold, fontSize: 32, lineHeight: 42 },
  spanishHeading: { fontFamily: Typefaces.serifBold, fontSize: 19, lineHeight: 26 },
  spanish: { fontFamily: Typefaces.serif, fontSize: 17, lineHeight: 25 },
} as const satisfies Record<string, TextStyle>;

export const Space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const Radius = { small: 4, card: 8, sheet: 20 } as const;

export const MAX_FONT_SCALE = 2;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

/** On a tablet, content stays in a column this wide. */
export const COLUMN_WIDTH = 680;
