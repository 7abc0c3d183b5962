import { mapArray } from '../map-array';
import { locateWords, opensWithSpeech, splitWords } from '../text/tokens';
import { detectVariety, type Variety } from '../text/variety';
import type { Candidates, FindCandidates } from './candidates';
import { settleNames } from './names';
import { chooseReadings } from './tagger';
import type { Word } from './word';

/** Gives each word of a sentence the reading that it has there. `forms` has one item a word. */
export function tagWords(
  text: string,
  forms: Candidates[],
  isSpeech: boolean,
  variety: Variety,
): Word[] {
  const words = mapArray(locateWords(text, forms, isSpeech), (located): Word => {
    const { start, gap, followsSpeech, tone } = located;
    const { surface, key, keyHash, candidates, chosen, isKnownName } = located.form;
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
  return tagWords(
    text,
    splitWords(text).map(findCandidates),
    opensWithSpeech(text),
    detectVariety([text]),
  );
}
