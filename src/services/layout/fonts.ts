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
const LAST_PLAIN = '\u00ff';

/** The text as it is handed to the platform, which is the text that `measure` measures. */
export function drawnText(text: string): string {
  const drawable = TWINS.reduce((changed, [pattern, twin]) => changed.replace(pattern, twin), text);
  return drawable.replace(INVISIBLE, '').normalize('NFC');
}

/** False when the font lacks a character, or its kerning is not tabled. */
export function measuresExactly(face: Face, text: string): boolean {
  return [...drawnText(text)].every((character) => character in METRICS[face].kerning);
}

/** In ems. */
export function ascentOf(face: Face): number {
  return METRICS[face].ascent / METRICS[face].unitsPerEm;
}

/** Widths are in ems. `kerning` is by the id of the glyph that follows. */
export type Glyph = {
  id: number;
  /** How much of the text it stands for. */
  length: number;
  advance: number;
  kerning: number[];
};

function guessedWidth(drawn: string): number {
  if (drawn === '') return 0;
  return drawn < FIRST_SYMBOL ? GUESSED_WIDTH.letter : GUESSED_WIDTH.symbol;
}

function createGlyphReader({ advances, kerning, ligatures, unitsPerEm }: FontMetrics): GlyphReader {
  const kerned = Object.keys(kerning);
  const tied = ligatures.map((letters) => [...letters].join('\u00ad?'));
  const cluster = new RegExp(`(?:${[...tied, '.'].join('|')})${WIDTHLESS}*`, 'suy');
  const glyphs = new Map<string, Glyph>();

  function glyphOf(characters: string): Glyph {
    const drawn = drawnText(characters);
    const advance = advances[drawn];
    const pairs = kerning[drawn];
    const glyph = {
      id: kerned.indexOf(drawn),
      length: characters.length,
      advance: advance === undefined ? guessedWidth(drawn) : advance / unitsPerEm,
      kerning: pairs ? kerned.map((next) => (pairs[next] ?? 0) / unitsPerEm) : [],
    };
    glyphs.set(characters, glyph);
    return glyph;
  }

  // Nearly every character is a glyph by itself, and is found by its code with no pattern.
  const plain: (Glyph | undefined)[] = [];
  for (const character of kerned) {
    if (character.length > 1 || character > LAST_PLAIN) continue;
    if (!tied.some((letters) => letters.startsWith(character))) {
      plain[character.charCodeAt(0)] = glyphOf(character);
    }
  }

  return (text, offset) => {
    const known = plain[text.charCodeAt(offset)];
    if (known && offset + 1 < text.length && plain[text.charCodeAt(offset + 1)]) return known;
    cluster.lastIndex = offset;
    const characters = cluster.exec(text)?.[0] ?? text.charAt(offset);
    return glyphs.get(characters) ?? glyphOf(characters);
  };
}

/** Gives the glyph that starts at an offset, with any accents and invisible characters after it. */
type GlyphReader = (text: string, offset: number) => Glyph;

const readers: Partial<Record<Face, GlyphReader>> = {};

export function glyphReader(face: Face): GlyphReader {
  return (readers[face] ??= createGlyphReader(METRICS[face]));
}
