import generated from '@/constants/font-metrics.generated.json';
import type { Typefaces } from '@/constants/theme';

export type Face = keyof typeof Typefaces;

type Widths = Partial<Record<string, number>>;

/** In the font's own units. A glyph is named by its character, or by a ligature's letters. */
type FontMetrics = {
  unitsPerEm: number;
  ascent: number;
  ligatures: string[];
  advances: Widths;
  kerning: Partial<Record<string, Widths>>;
};

const METRICS: Record<Face, FontMetrics> = generated;

/** Characters that some of the fonts lack, each with a twin that all of them have. */
const TWINS: [RegExp, string][] = [
  [/\u2015/g, '—'],
  [/\u2012/g, '–'],
  [/[\u2010\u2011]/g, '-'],
  [/[^\S ]|\p{Cc}/gu, ' '],
];
const INVISIBLE = /\p{Cf}/gu;
const WIDTHLESS = '[\\p{Cf}\\p{M}]';

/** In ems. The system draws what a font lacks, and these leave it room enough. */
const GUESSED_WIDTH = { letter: 0.75, symbol: 1.3 };
const FIRST_SYMBOL = '\u2000';

const withTwins = (text: string) =>
  TWINS.reduce((changed, [pattern, twin]) => changed.replace(pattern, twin), text);

/** The text as it is handed to the platform, which is the text that `measure` measures. */
export function drawnText(text: string): string {
  return withTwins(text).replace(INVISIBLE, '').normalize('NFC');
}

export function canDraw(face: Face, text: string): boolean {
  return [...drawnText(text)].every((character) => character in METRICS[face].advances);
}

/** In ems. */
export function ascentOf(face: Face): number {
  return METRICS[face].ascent / METRICS[face].unitsPerEm;
}

const glyphPatterns = new Map<Face, RegExp>();

/** Cuts a text into what each glyph stands for, with any accents and invisible characters. */
function splitGlyphs(face: Face, text: string): string[] {
  let pattern = glyphPatterns.get(face);
  if (!pattern) {
    const ligatures = METRICS[face].ligatures.map((letters) => [...letters].join('\u00ad?'));
    pattern = new RegExp(`(?:${[...ligatures, '.'].join('|')})${WIDTHLESS}*`, 'gu');
    glyphPatterns.set(face, pattern);
  }
  return withTwins(text).match(pattern) ?? [];
}

function guessedWidth(glyph: string): number {
  if (glyph === '') return 0;
  return glyph < FIRST_SYMBOL ? GUESSED_WIDTH.letter : GUESSED_WIDTH.symbol;
}

/** Gives the width, in ems, between two offsets of a text. */
export type Ruler = (from: number, to: number) => number;

export function measure(face: Face, text: string): Ruler {
  const { advances, kerning, unitsPerEm } = METRICS[face];
  const edges = new Float64Array(text.length + 1);
  let offset = 0;
  let x = 0;
  let previous = '';
  for (const characters of splitGlyphs(face, text)) {
    const glyph = offset > 0 && characters.length === 1 ? characters : drawnText(characters);
    const advance = advances[glyph] ?? guessedWidth(glyph) * unitsPerEm;
    x += kerning[previous]?.[glyph] ?? 0;
    // A space takes the kerning on both its sides, since both go when a line breaks there.
    if (glyph !== ' ') edges[offset] = x;
    for (let step = 1; step <= characters.length; step += 1) {
      edges[offset + step] = x + (advance * step) / characters.length;
    }
    x += advance;
    offset += characters.length;
    previous = glyph;
  }
  return (from, to) => ((edges[to] ?? x) - (edges[from] ?? x)) / unitsPerEm;
}
