import type { FindCandidates } from './context/candidates';
import { tagSentence } from './context/tag-sentence';
import type { Word } from './context/word';
import { ABBREVIATIONS } from './text/sentences';
import { isCapitalized } from './text/tokens';
import { conjugateTense } from './verbs/conjugator';
import { PERSONS } from './verbs/tenses';

/** Today only a command, an infinitive or a gerund carries its pronouns. */
function modernForm({ chosen: { entry, tense, person, pronouns, standard } }: Word): string {
  if (pronouns.length === 0 || !tense || !person || tense === 'imp') return standard;
  return [...pronouns, conjugateTense(entry.lemma, tense)[PERSONS.indexOf(person)]].join(' ');
}

function inCaseOf(surface: string, text: string): string {
  if (surface.length > 1 && surface === surface.toUpperCase()) return text.toUpperCase();
  return isCapitalized(surface) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

export function modernizeSentence(sentence: string, findCandidates: FindCandidates): string {
  let modern = '';
  let copied = 0;
  for (const word of tagSentence(sentence, findCandidates)) {
    const form = modernForm(word);
    const end = word.start + word.surface.length;
    const isAbbreviation = ABBREVIATIONS.has(word.key);
    if (form === word.key || (isAbbreviation && word.chosen.lemma !== 'usted')) continue;
    const model = isAbbreviation && word.gap !== 'opening' ? word.key : word.surface;
    modern += sentence.slice(copied, word.start) + inCaseOf(model, form);
    // Translators take the point of Vd. for a full stop.
    copied = isAbbreviation && /^\..*[\p{L}?!]/su.test(sentence.slice(end)) ? end + 1 : end;
  }
  return modern + sentence.slice(copied);
}
