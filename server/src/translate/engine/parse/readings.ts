import { agree } from '../../../spanish/context/agreement';
import { wordAfter, wordBefore, type Candidate, type Word } from '../../../spanish/context/word';

/** A participle that is also a dictionary adjective has its own English: "querido" is "dear". */
function findAdjectiveReading(words: Word[], index: number, { candidates }: Word) {
  const isVerbal = words
    .slice(Math.max(0, index - 3), index)
    .some(({ chosen }) => chosen.lemma === 'haber');
  if (isVerbal || wordAfter(words, index)?.key === 'por') return undefined;
  return candidates.find(({ role, entry }) => role === 'adjective' && entry.isOwn);
}

/** "Miembros de la Asamblea" is capitalized, but is no name. */
function findCommonNounReading(words: Word[], index: number, word: Word) {
  const previous = wordBefore(words, index)?.chosen.role;
  const isPartOfName =
    word.isKnownName || previous === 'name' || previous === 'title' || previous === 'noun';
  if (isPartOfName || wordAfter(words, index)?.chosen.role !== 'of') return undefined;
  return word.candidates.find(
    ({ role, entry, suffix }) => role === 'noun' && entry.isOwn && !suffix,
  );
}

function findBetterReading(words: Word[], index: number, word: Word): Candidate | undefined {
  const { tense, role } = word.chosen;
  if (tense === 'part') return findAdjectiveReading(words, index, word);
  if (role === 'name') return findCommonNounReading(words, index, word);
  const previous = wordBefore(words, index)?.chosen;
  const noun = previous?.role === 'adjective' ? wordBefore(words, index - 1)?.chosen : previous;
  if (role !== 'noun' || noun?.role !== 'noun' || noun.lemma.startsWith('señor')) return undefined;
  return word.candidates.find(
    (candidate) => candidate.role === 'adjective' && agree(noun, candidate),
  );
}

/** Settles ambiguities that leave a word's gloss usable but change the sentence's grammar. */
export function refineReadings(words: Word[]): void {
  for (const [index, word] of words.entries()) {
    word.chosen = findBetterReading(words, index, word) ?? word.chosen;
  }
}
