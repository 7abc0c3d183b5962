/** A cover's drawing units. Tiles fill the top, and the title and author go below them. */
export const COVER_SIZE = { width: 120, height: 180, tilesHeight: 80 };

export type CoverDesign = {
  background: string;
  /** The colour of the lettering. */
  ink: string;
  /** SVG path data, to be filled in this order. */
  layers: { path: string; fill: string }[];
};

const TILE = 40;
const INK = '#fffaf0';
const GLAZE = '#f1e7d0';

const PALETTES = [
  { background: '#1f6b4f', shade: '#3f8c6d', accent: '#f0b429' },
  { background: '#8c2d39', shade: '#b0525a', accent: '#f0b429' },
  { background: '#263f7a', shade: '#4c6bb3', accent: '#f0b429' },
  { background: '#5b3a7a', shade: '#8260a3', accent: '#f2b84b' },
  { background: '#a14a1a', shade: '#c6733a', accent: '#22406f' },
  { background: '#14606e', shade: '#368896', accent: '#ee8a4a' },
  { background: '#1b4fa8', shade: '#4f80d1', accent: '#f5c242' },
  { background: '#55611f', shade: '#7d8a3c', accent: '#d9662b' },
  { background: '#2b303c', shade: '#515b70', accent: '#d9763f' },
  { background: '#7a2858', shade: '#a24f7f', accent: '#f0b429' },
  { background: '#6b4226', shade: '#946540', accent: '#3a9ca0' },
] as const;

/** Gives the coordinates at a distance from a tile's centre, and an angle in whole turns. */
type Plot = (radius: number, turn: number) => string;
type Shape = (at: Plot) => string;

const EIGHTH = 1 / 8;

function around(count: number, offset: number, draw: (turn: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(offset + index / count)).join('');
}

function star(points: number, outer: number, inner: number, offset = 0): Shape {
  const side = (at: Plot, turn: number) =>
    `L${at(inner, turn + 0.5 / points)}L${at(outer, turn + 1 / points)}`;
  return (at) => `M${at(outer, offset)}${around(points, offset, (turn) => side(at, turn))}Z`;
}

/** Sides curve inwards when `pull` is under the radius, and swell into lobes when it is over. */
function curved(sides: number, radius: number, pull: number, offset = 0): Shape {
  const side = (at: Plot, turn: number) =>
    `Q${at(pull, turn + 0.5 / sides)} ${at(radius, turn + 1 / sides)}`;
  return (at) => `M${at(radius, offset)}${around(sides, offset, (turn) => side(at, turn))}Z`;
}

function petals(count: number, from: number, to: number, spread: number, offset = 0): Shape {
  const belly = from + (to - from) * 0.65;
  return (at) =>
    around(count, offset, (turn) => {
      const [base, tip] = [at(from, turn), at(to, turn)];
      return `M${base}Q${at(belly, turn - spread)} ${tip}Q${at(belly, turn + spread)} ${base}Z`;
    });
}

const disc = (radius: number) => curved(8, radius, radius * 1.08);

const PATTERNS = [
  { shade: petals(4, 12, 28, 0.05, EIGHTH), glaze: curved(4, 20, 5), accent: disc(3.5) },
  { shade: star(4, 28, 12, EIGHTH), glaze: star(8, 18, 13.8), accent: star(8, 8, 4.5) },
  { shade: curved(4, 20, 6), glaze: petals(4, 3, 27, 0.085, EIGHTH), accent: disc(4) },
  { shade: disc(19.5), glaze: petals(8, 4, 18, 0.065), accent: disc(3.2) },
  { shade: star(4, 28, 9, EIGHTH), glaze: curved(4, 10, 30, EIGHTH), accent: curved(4, 9, 3) },
  { shade: star(8, 20, 15.3), glaze: star(8, 17, 7), accent: star(4, 4.5, 3.2) },
  { shade: disc(14), glaze: curved(4, 26, 2, EIGHTH), accent: star(4, 6, 4.2) },
  {
    shade: petals(4, 18, 28, 0.04, EIGHTH),
    glaze: star(12, 18.5, 12.5),
    accent: petals(6, 1, 10, 0.09),
  },
  { shade: curved(4, 28, 8, EIGHTH), glaze: star(4, 19, 13.4), accent: petals(4, 1, 12, 0.11) },
] as const;

function tiled(shape: Shape): string {
  let path = '';
  for (let y = TILE / 2; y < COVER_SIZE.tilesHeight; y += TILE) {
    for (let x = TILE / 2; x < COVER_SIZE.width; x += TILE) {
      path += shape((radius, turn) => {
        const angle = 2 * Math.PI * turn;
        const point = [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
        return point.map((value) => Math.round(value * 10) / 10).join(' ');
      });
    }
  }
  return path;
}

/** Lists draw many covers from few patterns, so each shape is plotted once. */
const paths = new Map<Shape, string>();

function pathOf(shape: Shape): string {
  const path = paths.get(shape) ?? tiled(shape);
  paths.set(shape, path);
  return path;
}

function pick<T>(options: readonly [T, ...T[]], seed: string): T {
  const hash = [...seed].reduce((sum, char) => (sum * 131 + char.charCodeAt(0)) % 1_000_003, 7);
  return options[hash % options.length] ?? options[0];
}

/** The same seed, a book's id, always gives the same cover. */
export function coverDesign(seed: string): CoverDesign {
  const { background, shade, accent } = pick<(typeof PALETTES)[number]>(PALETTES, seed);
  const pattern = pick(PATTERNS, seed);
  return {
    background,
    ink: INK,
    layers: [
      { path: pathOf(pattern.shade), fill: shade },
      { path: pathOf(pattern.glaze), fill: GLAZE },
      { path: pathOf(pattern.accent), fill: accent },
    ],
  };
}
