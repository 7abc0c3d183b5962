import { z } from 'zod';

export const FONT_FAMILIES = ['serif', 'sans', 'dyslexic'] as const;
export const MARGINS = ['narrow', 'normal', 'wide'] as const;
export const READING_THEMES = ['light', 'sepia', 'dark'] as const;
export const SPEECH_RATES = [0.6, 0.8, 1, 1.2, 1.5] as const;

export const SETTING_RANGES = {
  fontSize: { min: 14, max: 32, decimals: 0 },
  lineSpacing: { min: 1.2, max: 2, decimals: 1 },
};
export type RangedSetting = keyof typeof SETTING_RANGES;

const { fontSize, lineSpacing } = SETTING_RANGES;

export const readerSettingsSchema = z.object({
  fontFamily: z.enum(FONT_FAMILIES).default('serif'),
  fontSize: z.int().min(fontSize.min).max(fontSize.max).default(20),
  lineSpacing: z.number().min(lineSpacing.min).max(lineSpacing.max).default(1.7),
  margin: z.enum(MARGINS).default('normal'),
  /** Null follows the system's light or dark setting. */
  theme: z.enum(READING_THEMES).nullable().default(null),
  underlineSavedWords: z.boolean().default(true),
  speechRate: z.literal(SPEECH_RATES).default(1),
});
export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS = readerSettingsSchema.parse({});

/** The value one step up or down, kept within its range. */
export function steppedValue(setting: RangedSetting, value: number, direction: 1 | -1): number {
  const { min, max, decimals } = SETTING_RANGES[setting];
  const next = Number((value + direction / 10 ** decimals).toFixed(decimals));
  return Math.min(max, Math.max(min, next));
}
