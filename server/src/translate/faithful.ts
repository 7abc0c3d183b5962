export type Translate = (spanish: string) => Promise<string>;

/** English runs at about nine tenths of the length of its Spanish. */
const MIN_LENGTH_RATIO = 0.6;
const MIN_LENGTH_RATIO_WITH_FEWER_CLAUSES = 0.8;
const MAX_LENGTH_RATIO = 2;
const SPARE_CHARS = 20;

const CLAUSE_END = /(?<=[.;:!?…])\s+|\s+(?=—)/g;
/** Where a sentence may be cut, best first. */
const CUTS = [CLAUSE_END, /(?<=,)\s+/g, /\s+(?=(?:y|pero|porque|aunque|cuando|mientras) )/g];
/** A phrase said three or more times in a row. */
const LOOP = /(?<!\p{L})(\p{L}+(?:\P{L}+\p{L}+){0,7}?)(?:\P{L}+\1(?!\p{L})){2,}/giu;

const countClauses = (text: string) => text.split(CLAUSE_END).length;

function loops(spanish: string, english: string): boolean {
  return english.search(LOOP) !== -1 && spanish.search(LOOP) === -1;
}

/** A neural model's two faults: it stops before the end, or it goes round in a loop. */
export function looksUnfaithful(spanish: string, english: string): boolean {
  const hasFewerClauses = countClauses(english) < countClauses(spanish);
  const minRatio = hasFewerClauses ? MIN_LENGTH_RATIO_WITH_FEWER_CLAUSES : MIN_LENGTH_RATIO;
  return (
    english.length < minRatio * spanish.length ||
    english.length > MAX_LENGTH_RATIO * spanish.length + SPARE_CHARS ||
    loops(spanish, english)
  );
}

function cutInTwo(spanish: string): [string, string] | undefined {
  const distance = (at: number) => Math.abs(at - spanish.length / 2);
  const cuts = CUTS.map((cut) => Array.from(spanish.matchAll(cut), ({ index }) => index));
  const at = cuts.find((found) => found.length > 0)?.sort((a, b) => distance(a) - distance(b))[0];
  return at === undefined ? undefined : [spanish.slice(0, at), spanish.slice(at).trim()];
}

/** Translates a sentence whole, and again in halves when the result looks unfaithful. */
export async function translateFaithfully(translate: Translate, spanish: string): Promise<string> {
  const english = await translate(spanish);
  if (!looksUnfaithful(spanish, english)) return english;
  const halves = cutInTwo(spanish);
  if (!halves) return loops(spanish, english) ? english.replace(LOOP, '$1') : english;

  const [start, end] = halves;
  const first = await translateFaithfully(translate, start);
  const second = await translateFaithfully(translate, end);
  // An engine ends half a sentence with a full stop of its own.
  return `${start.endsWith('.') ? first : first.replace(/(?<!\.)\.$/, ',')} ${second}`.trim();
}
