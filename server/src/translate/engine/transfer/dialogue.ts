import { isConjugated, isVerb, type Punctuation } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { DASH, hasDash } from '../syntax';

function splitAtDash({ english }: Punctuation): [before: string, after: string] {
  const [before = '', ...after] = english.split(DASH);
  return [before.trim(), after.join(' ')];
}

function closeSpeech(mark: Punctuation, isLast: boolean): void {
  const [before, after] = splitAtDash(mark);
  const ending = before.replace(/[»”"]/, '');
  mark.english = isLast ? `${ending}${after}”` : `${ending || ','}” ${after}`;
}

function openSpeech(mark: Punctuation, isFirst: boolean): void {
  const marks = splitAtDash(mark)
    .join('')
    .replace(/[\s«“"]/g, '');
  const closing = isFirst ? '' : marks.replace(/[¿¡].*/, '');
  mark.english = `${closing || (isFirst ? '' : ',')} “${marks.slice(closing.length)}`;
}

function opensTag(list: PhraseList, mark: Punctuation): boolean {
  const next = list
    .getFollowing(mark)
    .find((phrase) => isVerb(phrase) || phrase.kind === 'punctuation');
  return isVerb(next) && next.isDialogueTag;
}

/** Older books open a speech with a dash, and set off its tag with commas. */
function findCommaTagMarks(list: PhraseList, marks: Punctuation[]): Punctuation[] {
  const startIndex = marks.findIndex((mark, index) => index > 0 && opensTag(list, mark));
  const [start, end] = startIndex === -1 ? [] : marks.slice(startIndex);
  if (!start) return [];
  return end && list.getFollowing(end).some(isConjugated) ? [start, end] : [start];
}

/** Changes dialogue dashes to quotation marks. Dashes around an aside stay. */
export function convertDialogue(list: PhraseList): void {
  const marks = list.getAll().filter((phrase) => phrase.kind === 'punctuation');
  const [first, last] = [marks[0], marks.at(-1)];
  const [firstDash, ...otherDashes] = marks.filter(hasDash);
  if (!first || !last || !firstDash || first === last) return;
  const startsWithDash = firstDash === first || firstDash.english.includes(':');
  if (!startsWithDash && !opensTag(list, firstDash)) return;

  const usesCommas = firstDash === first && otherDashes.length === 0;
  let isInSpeech = !startsWithDash;
  if (isInSpeech) openSpeech(first, true);
  for (const mark of [firstDash, ...(usesCommas ? findCommaTagMarks(list, marks) : otherDashes)]) {
    if (isInSpeech) closeSpeech(mark, mark === last);
    else if (mark === last) mark.english = splitAtDash(mark).join('');
    else openSpeech(mark, mark === first);
    isInSpeech = !isInSpeech && mark !== last;
  }
  if (isInSpeech) closeSpeech(last, true);
}
