import type { Word } from '../../../spanish/context/word';
import { hasLemma, type Phrase } from '../phrase';
import { takeUntil } from '../syntax';

/** A one-word answer to "¿qué…?" names a thing: after "¿Qué bebes?", "Vino." is "Wine." */
export function resolveShortReply(words: Word[], context: Phrase[]): void {
  const [word] = words;
  const [closingMark, ...earlier] = context.toReversed();
  if (word?.chosen.role !== 'finite' || words.length > 1 || !closingMark?.english.includes('?'))
    return;
  const question = takeUntil(earlier, ({ lemma }) => lemma === '.');
  const asksForAction = question.some((phrase) => hasLemma(phrase, 'hacer', 'pasar', 'ocurrir'));
  if (asksForAction || !question.some(({ lemma }) => lemma === 'qué')) return;
  word.chosen =
    word.candidates.find(({ role, entry }) => role === 'noun' && entry.isOwn) ?? word.chosen;
}
