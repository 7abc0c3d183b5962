import type { Punctuation } from '../phrase';
import type { PhraseList } from '../phrase-list';
import { hasDash } from '../syntax';

function getNextMode(mode: Punctuation['mode'], mark: Punctuation): Punctuation['mode'] {
  const current = mark.english.includes('\n') ? 'narration' : mode;
  const lastLine = { ...mark, english: mark.english.replace(/.*\n/s, '') };
  if (hasDash(lastLine)) {
    if (current === 'narration') return mark.precedesCapital ? 'speech' : current;
    return current === 'speech' ? 'tag' : 'speech';
  }
  if (mark.lemma !== '.') return current;
  if (/[«“]/.test(lastLine.english)) return 'speech';
  return /[»”]/.test(lastLine.english) ? 'narration' : current;
}

/** Sets `mode` on each punctuation mark, continuing from the end of the context. */
export function markSpeech(list: PhraseList): void {
  for (const mark of list.getAll().filter((phrase) => phrase.kind === 'punctuation')) {
    const previous = list.getHistory(mark).find((phrase) => phrase.kind === 'punctuation');
    mark.mode = getNextMode(previous?.mode ?? 'narration', mark);
  }
}
