import { mapPacked } from '../packed-array';
import { opensWithSpeech, splitWords, type WrittenWord } from '../text/tokens';
import { detectVariety, type Variety } from '../text/variety';
import type { FindCandidates } from './candidates';
import { settleNames } from './names';
import { chooseReadings } from './tagger';
import type { Word } from './word';

/** Gives each word of a sentence the reading that it has there. */
export function tagWords(
  writtenWords: WrittenWord[],
  findCandidates: FindCandidates,
  variety: Variety,
): Word[] {
  const words = mapPacked(writtenWords, (written): Word => {
    const { start, gap, followsSpeech, tone } = written;
    const { surface, key, keyHash, candidates, chosen, isKnownName } = findCandidates(
      written.surface,
    );
    return {
      surface,
      start,
      gap,
      followsSpeech,
      tone,
      key,
      keyHash,
      candidates,
      chosen,
      isKnownName,
      variety,
    };
  });
  settleNames(words);
  chooseReadings(words);
  return words;
}

/** Tags a sentence that stands alone, without its paragraph or book. */
export function tagSentence(text: string, findCandidates: FindCandidates): Word[] {
  return tagWords(splitWords(text, opensWithSpeech(text)), findCandidates, detectVariety([text]));
}
