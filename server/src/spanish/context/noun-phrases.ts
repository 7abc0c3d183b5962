import { wordSet } from '../text/word-set';
import { agree } from './agreement';
import { wordAfter, wordBefore, type Candidate, type Word } from './word';

const INTERROGATIVES = wordSet('qué cuánto cuanto');
const PRENOMINAL_ADJECTIVES = wordSet(`
  pequeño pobre viejo nuevo joven principal alto largo pasado mayor menor infeliz rico santo segundo
  tercero quinto sexto séptimo octavo noveno décimo`);

function findOwnNoun(word: Word | undefined): Candidate | undefined {
  return word?.candidates.find(({ role, entry }) => role === 'noun' && entry.isOwn);
}

/** Whether the word is an adjective that has no noun yet: de escasa valía, el minucioso tratado. */
function isDanglingAdjective(words: Word[], index: number): boolean {
  const opener = wordBefore(words, index)?.chosen.pos;
  return (
    words[index]?.chosen.role === 'adjective' &&
    !findOwnNoun(words[index]) &&
    (opener === 'determiner' || opener === 'preposition') &&
    words[index - 1]?.key !== 'lo'
  );
}

/** Un pequeño estado: these adjectives are nouns too, but not before another noun. */
export function isPrenominalAdjective(words: Word[], index: number, adjective: Candidate): boolean {
  if (!PRENOMINAL_ADJECTIVES.has(adjective.lemma)) return false;
  const next = wordAfter(words, index);
  const noun = findOwnNoun(next);
  return (
    !!noun && next?.chosen.role !== 'adjective' && !next?.chosen.person && agree(adjective, noun)
  );
}

/** Whether the words before ask for this word's noun: muchas pasas; folletos, entregas, tomos. */
export function isNounExpected(words: Word[], index: number): boolean {
  const noun = findOwnNoun(words[index]);
  if (!noun) return false;
  const before = wordBefore(words, index);
  if (!before) {
    const isListed = words[index]?.gap === 'comma' && words[index - 1]?.chosen.role === 'noun';
    return isListed && noun.plural === true && !wordAfter(words, index);
  }
  if (isDanglingAdjective(words, index - 1)) return agree(before.chosen, noun);
  return (
    before.candidates.some((each) => each.pos === 'determiner' && agree(each, noun)) &&
    before.candidates.every(({ role, lemma }) => role !== 'clitic' && !INTERROGATIVES.has(lemma))
  );
}
