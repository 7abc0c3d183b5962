import { hasDeterminer, hasKind, hasLemma, isNoun, isVerb, type Phrase } from './phrase';
import type { PhraseList } from './phrase-list';
import { FORMAL_VOCATIVES } from './tables/nouns';

export function isInSpeech(list: PhraseList, phrase: Phrase): boolean {
  return (
    list.getHistory(phrase).find((previous) => previous.kind === 'punctuation')?.mode === 'speech'
  );
}

/** The earlier phrases of the same speaker, nearest first: this speech, or else the narration. */
export function getSpeakerHistory(list: PhraseList, phrase: Phrase): Phrase[] {
  const isSpoken = isInSpeech(list, phrase);
  let phrases: Phrase[] = [];
  let isIncluded = false;
  for (const previous of list.getHistory(phrase).reverse()) {
    if (previous.kind === 'punctuation') isIncluded = (previous.mode === 'speech') === isSpoken;
    if (isSpoken && previous.english.includes('\n')) phrases = [];
    if (isIncluded) phrases.push(previous);
  }
  return phrases.reverse();
}

function getAddress(phrase: Phrase, index: number, phrases: Phrase[]): 'tú' | 'usted' | undefined {
  if (isVerb(phrase)) {
    if (phrase.form === 'imperative' && phrase.person === '3s')
      return phrase.tense === 'pres' ? 'tú' : 'usted';
    return phrase.person === '2s' || phrase.clitics.includes('te') ? 'tú' : undefined;
  }
  if (!isNoun(phrase)) return undefined;
  if (hasDeterminer(phrase, 'tu') || hasLemma(phrase, 'tú', 'ti', 'contigo')) return 'tú';
  const isSetOff = [phrases[index - 1], phrases[index + 1]].every(
    (next) => !next || hasKind(next, 'punctuation'),
  );
  const isVocative =
    isSetOff && phrase.determiners.length === 0 && FORMAL_VOCATIVES.has(phrase.lemma);
  return isVocative || phrase.lemma === 'usted' ? 'usted' : undefined;
}

/** How the speaker of `phrase` addresses the listener, if the text so far shows it. */
export function findAddress(list: PhraseList, phrase: Phrase): 'tú' | 'usted' | undefined {
  const earlier = isInSpeech(list, phrase)
    ? [getSpeakerHistory(list, phrase), list.getHistory(phrase)]
    : [];
  return [list.getAll(), ...earlier].flatMap((phrases) => phrases.map(getAddress)).find(Boolean);
}
