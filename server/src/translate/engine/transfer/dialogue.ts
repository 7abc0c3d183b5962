import { isVerb, type Punctuation } from '../phrase';
import type { PhraseList } from '../phrase-list';

const DASH = /\s*(?:[—―–]|--|(?<=^|\s)-|-(?=$|[\s.,;:]))\s*/;

function splitAtDash({ english }: Punctuation): [before: string, after: string] {
  const [before = '', ...after] = english.split(DASH);
  return [before, after.join(' ')];
}

function closeSpeech(mark: Punctuation, isLast: boolean): void {
  const [before, after] = splitAtDash(mark);
  mark.english = isLast ? `${before}${after}”` : `${before || ','}” ${after}`;
}

function openSpeech(mark: Punctuation): void {
  const [before, after] = splitAtDash(mark);
  const [, closing = '', opening = ''] = /^([.,;:]?(?!\.))\s*(.*)$/s.exec(after) ?? ['', '', after];
  mark.english = `${before}${closing} “${opening}`;
}

/** Changes dialogue dashes to quotation marks. Dashes around an aside stay. */
export function convertDialogue(list: PhraseList): void {
  const marks = list.getAll().filter((phrase) => phrase.kind === 'punctuation');
  const [first, last] = [marks[0], marks.at(-1)];
  const dashes = marks.filter(({ lemma, english }) => lemma === '.' && DASH.test(english));
  const opensTag = (mark: Punctuation) =>
    list.getFollowing(mark).some((phrase) => isVerb(phrase) && phrase.isDialogueTag);
  const [firstDash] = dashes;
  if (!first || !last || !firstDash) return;
  const startsWithDash = firstDash === first || firstDash.english.includes(':');
  if (!startsWithDash && !opensTag(firstDash)) return;

  let isInSpeech = !startsWithDash;
  if (isInSpeech) first.english = `“${first.english.replace(/[«“"]/, '')}`;
  for (const dash of dashes) {
    if (isInSpeech) closeSpeech(dash, dash === last);
    else if (dash === last) dash.english = splitAtDash(dash).join('');
    else openSpeech(dash);
    isInSpeech = !isInSpeech && dash !== last;
  }
  if (isInSpeech && !/[»”"]/.test(last.english)) last.english += '”';
}
