import { createRequire } from 'node:module';

import { openSync, type Font } from 'fontkit';

export const METRICS_FILE = new URL(
  '../../src/constants/font-metrics.generated.json',
  import.meta.url,
);

const FONT_FILES = {
  serif: '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
  serifBold: '@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf',
  sans: '@expo-google-fonts/atkinson-hyperlegible/400Regular/AtkinsonHyperlegible_400Regular.ttf',
  dyslexic: 'open-dyslexic/otf/OpenDyslexic-Regular.otf',
};

/** Kerning and ligatures are tabled for these. Any other character has only its advance. */
const ALPHABET = [
  ...'abcdefghijklmnopqrstuvwxyzáéíóúüñàèòâêôïöç',
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZÁÉÍÓÚÜÑ',
  ...'0123456789 .,:;…¡!¿?-–—«»“”‘’"\'()[]*/&ªº',
];

/** The runs of letters that start with one of `stems` and are drawn as one glyph, longest first. */
function ligaturesOf(font: Font, stems: string[]): string[] {
  const found = stems
    .flatMap((stem) => ALPHABET.map((letter) => stem + letter))
    .filter((letters) => font.layout(letters).glyphs.length === 1);
  return found.length === 0 ? [] : [...ligaturesOf(font, found), ...found];
}

function kerningOf(font: Font, glyphs: string[]) {
  const widthOf = (text: string) => font.layout(text).advanceWidth;
  const measured = glyphs.map((text) => ({ text, width: widthOf(text) }));
  const rows = measured.map((left) => {
    const pairs = measured
      .map(({ text, width }) => [text, widthOf(left.text + text) - left.width - width] as const)
      .filter(([, adjustment]) => adjustment !== 0);
    return [left.text, Object.fromEntries(pairs)] as const;
  });
  return Object.fromEntries(rows);
}

function measureFont(file: string) {
  const font = openSync(createRequire(import.meta.url).resolve(file));
  if ('fonts' in font) throw new Error(`${file} holds more than one font.`);
  const ligatures = ligaturesOf(font, ALPHABET);
  const characters = font.characterSet
    .filter((code) => font.hasGlyphForCodePoint(code))
    .map((code) => String.fromCodePoint(code));
  return {
    unitsPerEm: font.unitsPerEm,
    ascent: font.ascent,
    ligatures,
    advances: Object.fromEntries(
      [...characters, ...ligatures].map((text) => [text, font.layout(text).advanceWidth]),
    ),
    kerning: kerningOf(font, [...ALPHABET, ...ligatures]),
  };
}

export function measureFonts(): string {
  const faces = Object.entries(FONT_FILES).map(([face, file]) => [face, measureFont(file)]);
  return `${JSON.stringify(Object.fromEntries(faces))}\n`;
}
