import { glyphReader, type Face, type Glyph } from './fonts';

/** Gives the width, in ems, between two offsets of a text. */
export type Ruler = (from: number, to: number) => number;

export function measure(face: Face, text: string): Ruler {
  const glyphAt = glyphReader(face);
  const edges = [0];
  let x = 0;
  let previous: Glyph | undefined;
  for (let offset = 0; offset < text.length; offset += previous.length) {
    const glyph = glyphAt(text, offset);
    x += previous?.kerning[glyph.id] ?? 0;
    // A space takes the kerning on both its sides, since both go when a line breaks there.
    if (text[offset] !== ' ') edges[offset] = x;
    for (let step = 1; step <= glyph.length; step += 1) {
      edges.push(x + (glyph.advance * step) / glyph.length);
    }
    x += glyph.advance;
    previous = glyph;
  }
  return (from, to) => (edges[to] ?? 0) - (edges[from] ?? 0);
}
