import type { Ruler } from './measure';

const SOFT_HYPHEN = '\u00ad';

/** A line may end at spaces, or after a soft hyphen, or a hyphen or dash that joins two words. */
const BREAKS = /[^\S\u00a0\u202f\ufeff]+|[\u00ad\u200b]|[a-záéíóú][-–—/](?=\p{L})|$/gu;
const CHARACTERS = /.\p{M}*/gsu;
/** Matches from the letter before a break between two Spanish syllables. */
const SYLLABLES =
  /^(?:[aeiouáéíóú](?:ch|ll|rr|[bcdfgpt]r|[bcfgp]l|[lrñyh])|[aeiouáéíóúlmnrs][bcdfgjmnpqstvz])[aeiouáéíóúü]/i;

/** A line runs to `to`, and the one after it starts at `next`. */
type Break = { to: number; next: number; hyphen: boolean; forced: boolean };

export type Wrapped = {
  from: number;
  to: number;
  /** It ends inside a word. */
  hyphen: boolean;
  /** It starts the text, or one of the text's own lines. */
  leading: boolean;
};

/** Widths are in ems. */
type Room = { ruler: Ruler; hyphenWidth: number; leadingWidth: number; width: number };

function* breaksOf(text: string): Generator<Break> {
  for (const { 0: found, index } of text.matchAll(BREAKS)) {
    const next = index + found.length;
    yield {
      to: found.trim() === '' ? index : next,
      next,
      hyphen: found === SOFT_HYPHEN && text.charAt(next).trim() !== '',
      forced: next === text.length || found.includes('\n'),
    };
  }
}

/** For a word that is wider than the page: a break after each character but its last. */
function breaksInWord(text: string, from: number, to: number): Break[] {
  return [...text.slice(from, to).matchAll(CHARACTERS)].slice(1).map(({ index }) => ({
    to: from + index,
    next: from + index,
    hyphen: /^\p{L}{2}/u.test(text.slice(from + index, from + index + 2)),
    forced: false,
  }));
}

/** Fills each line with as much as fits. */
export function wrap(text: string, { ruler, hyphenWidth, leadingWidth, width }: Room): Wrapped[] {
  const lines: Wrapped[] = [];
  let from = 0;
  let leading = true;
  let best: Break | undefined;

  const fits = ({ to, hyphen }: Break) =>
    ruler(from, to) + (hyphen ? hyphenWidth : 0) <= (leading ? leadingWidth : width);

  function endLine({ to, next, hyphen, forced }: Break) {
    if (to > from) lines.push({ from, to, hyphen, leading });
    from = next;
    leading = forced;
    best = undefined;
  }

  function splitWord(end: Break) {
    let cuts = breaksInWord(text, from, end.to);
    while (!fits(end)) {
      const tooFar = cuts.findIndex((cut) => !fits(cut));
      const fitting = tooFar === -1 ? cuts : cuts.slice(0, tooFar);
      const cut =
        fitting.findLast(({ to }) => SYLLABLES.test(text.slice(to - 1, to + 3))) ??
        fitting.findLast(({ hyphen }) => hyphen) ??
        fitting.at(-1) ??
        cuts[0];
      if (!cut) return;
      endLine(cut);
      cuts = cuts.slice(cuts.indexOf(cut) + 1);
    }
  }

  for (const candidate of breaksOf(text)) {
    if (best && !fits(candidate)) endLine(best);
    if (!fits(candidate)) splitWord(candidate);
    if (candidate.forced) endLine(candidate);
    else best = candidate;
  }
  return lines;
}
