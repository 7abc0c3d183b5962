import { opensWithSpeech, splitWords } from '../text/tokens';
import { detectVariety } from '../text/variety';
import type { FindCandidates } from './candidates';
import { settleNames } from './names';
import { chooseReadings } from './tagger';
import type { Word } from './word';

/** A sentence's words, each with the reading that it has there. */
export function tagSentence(
  text: string,
  findCandidates: FindCandidates,
  isSpeech = opensWithSpeech(text),
  variety = detectVariety([text]),
): Word[] {
  const words = splitWords(text, isSpeech).map((written): Word => {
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
