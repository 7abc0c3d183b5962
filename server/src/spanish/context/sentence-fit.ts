import { isContentWord } from '../dictionary/entry';
import { wordSet } from '../text/word-set';
import { agree } from './agreement';
import { followsCommand, scoreImperative } from './commands';
import { findCuedSense } from './cues';
import { scoreAdjective, scoreNoun, scoreParticiple } from './nominal-fit';
import { isNounExpected } from './noun-phrases';
import { scoreFiniteVerb } from './verb-fit';
import { isReflexive } from './verb-pronouns';
import { getWord, wordBefore, type Candidate, type Word } from './word';

const MAX_CUE_SCORE = 6;
const NEVER_AFTER_ARTICLE = wordSet('este ese nada');

/** Like joins like: alto y seco, come y calla. */
function scoreCoordination(words: Word[], index: number, candidate: Candidate): number {
  const isListed = words[index]?.gap === 'comma';
  const isJoined = wordBefore(words, index)?.chosen.role === 'and';
  const partner = isJoined || isListed ? getWord(words, index - (isJoined ? 2 : 1)) : undefined;
  if (candidate.tense === 'imp' && partner?.gap === 'opening') {
    return partner.candidates.some(({ tense }) => tense === 'imp') ? 2.5 : 0;
  }
  const other = partner?.chosen;
  if (other?.role !== candidate.role) return 0;
  const isAlike =
    other.role === 'noun' || (other.person === candidate.person && agree(other, candidate));
  return isAlike ? (isJoined ? 1.2 : 0.5) : 0;
}

function scoreFunctionWord(words: Word[], index: number, { lemma, pos }: Candidate): number {
  // After a command, que gives a reason: cierra, que hace frío.
  if (lemma === 'que' && pos === 'conjunction') {
    return words[index]?.gap === 'comma' && followsCommand(words, index) ? 3 : 0;
  }
  const before = wordBefore(words, index)?.chosen;
  const followsArticle = before?.roleAhead === 'article' || before?.roleAhead === 'al';
  return followsArticle && NEVER_AFTER_ARTICLE.has(lemma) ? -6 : 0;
}

function scoreRole(words: Word[], index: number, candidate: Candidate): number {
  const { role, tense } = candidate;
  if (role === 'noun') return scoreNoun(words, index, candidate);
  if (role === 'adjective') return scoreAdjective(words, index, candidate);
  if (role === 'participle') {
    return scoreAdjective(words, index, candidate) + scoreParticiple(words, index);
  }
  return tense === 'imp' ? scoreImperative(words, index, candidate) : 0;
}

/** A reading gains when its cues hold (fue a is ir), and loses when it has no sense without them. */
function scoreCues(words: Word[], index: number, reading: Candidate): number {
  const best = findCuedSense({ words, first: index, last: index, reading })?.strength ?? 0;
  if (best === 0 && reading.needsCue) return -6;
  if (reading.entry.isPronominal && reading.person)
    return isReflexive(words, index, reading) ? 3 : -2;
  // In vino y velas para todos, a cue must not make a command of a plain noun.
  if (reading.pronouns.length > 0 && words[index]?.chosen.pos !== 'verb') return 0;
  return best < 1 ? 0 : Math.min(MAX_CUE_SCORE, best * (reading.tense ? 1.2 : 0.7));
}

/** What the sentence says for a reading, beyond the classes of its two neighbours. */
export function scoreReading(words: Word[], index: number, candidate: Candidate): number {
  if (!isContentWord(candidate) && !candidate.needsCue) {
    return scoreFunctionWord(words, index, candidate);
  }
  const { person } = candidate;
  return (
    (person ? scoreFiniteVerb(words, index, candidate, person) : 0) +
    scoreRole(words, index, candidate) +
    scoreCoordination(words, index, candidate) +
    (candidate.tense && candidate.lemma !== 'ser' && isNounExpected(words, index) ? -2.5 : 0) +
    (candidate.hasCues || candidate.entry.isPronominal ? scoreCues(words, index, candidate) : 0)
  );
}
