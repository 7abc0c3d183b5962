import { findAddress } from '../discourse';
import {
  createNounPhrase,
  hasKind,
  hasLemma,
  isInfinitive,
  isNoun,
  type NounPhrase,
  type VerbGroup,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { getNounMentions, getReferent, isPerson } from '../referents';
import {
  findComplement,
  findNounPhraseEnd,
  getConjugatedVerbs,
  isInQuestion,
  isPrepositional,
  isTimeNoun,
} from '../syntax';
import { UNCOUNTABLE_NOUNS } from '../tables/nouns';
import { CLITIC_REFERENTS, PERSONAL_PRONOUNS } from '../tables/pronouns';
import { ACCIDENTAL_VERBS, EXPERIENCER_VERBS } from '../tables/verbs';

/** The "a Ana" of "a Ana le gusta". */
function findExperiencer(list: PhraseList, { clause }: VerbGroup): NounPhrase | undefined {
  return [...clause.before, ...clause.after.slice(0, 2)]
    .filter(isNoun)
    .find((noun) => noun.isAnimate && hasLemma(list.getPrevious(noun), 'a'));
}

function promoteExperiencer(list: PhraseList, verb: VerbGroup, clitic: string): void {
  const experiencer = findExperiencer(list, verb);
  if (experiencer) {
    list.remove(list.getPrevious(experiencer));
    verb.referent = getReferent(experiencer);
    if (PERSONAL_PRONOUNS.has(experiencer.lemma)) list.remove(experiencer);
    else verb.subject = experiencer;
    return;
  }
  const mention =
    clitic === 'le' ? getNounMentions(list.getHistory(verb)).find(isPerson) : undefined;
  const isListener =
    clitic === 'le' && isInQuestion(list, verb) && findAddress(list, verb) !== 'tú';
  verb.referent = isListener ? 'formal' : (mention?.referent ?? CLITIC_REFERENTS.get(clitic));
}

/** The Spanish subject becomes the object. */
function demoteTheme(list: PhraseList, verb: VerbGroup): void {
  const { before, subordinator } = verb.clause;
  const fronted = before.find(
    (phrase) =>
      isNoun(phrase) &&
      !isPrepositional(list, phrase) &&
      !isTimeNoun(phrase) &&
      !hasLemma(list.getNext(phrase), ','),
  );
  if (fronted) list.insertAfter(verb, ...list.getRange(fronted, findNounPhraseEnd(list, fronted)));
  const theme = findComplement(list, verb);
  const isExtracted = hasKind(subordinator, 'relative', 'noun') && verb.lemma !== 'parecer';
  if (!isExtracted && !hasKind(theme, 'noun', 'verb') && !hasLemma(theme, 'que', 'a', 'de')) {
    list.insertAfter(verb, createNounPhrase({ english: verb.person === '3p' ? 'them' : 'it' }));
  }
  const isGeneric =
    isNoun(theme) &&
    (theme.isPlural || UNCOUNTABLE_NOUNS.has(theme.english)) &&
    hasLemma(list.getNext(theme), '.', ',');
  if (isGeneric) theme.determiners = theme.determiners.filter(({ lemma }) => lemma !== 'el');
}

/** An idiom such as "caerse el alma a los pies". */
function includesSubject({ lemma }: VerbGroup): boolean {
  return /^\S+se (?:el|l[oa]s?|un) /.test(lemma);
}

function findExperiencerVerb(list: PhraseList, verb: VerbGroup): string | undefined {
  const { lemma, clitics, clause } = verb;
  if (clitics.length > 1) return includesSubject(verb) ? verb.english : ACCIDENTAL_VERBS.get(lemma);
  if (lemma === 'importar' && (verb.isNegated || isInQuestion(list, verb)))
    return clause.after.some(isNoun) ? 'care about' : 'mind';
  if (lemma === 'parecer' && hasLemma(clause.subordinator, 'qué')) return 'think of';
  if (lemma === 'parecer' && isInfinitive(clause.after[0]) && !clause.before.some(isNoun))
    return 'think';
  return EXPERIENCER_VERBS.get(lemma);
}

/** Swaps the subject and the indirect object of verbs like "gustar". */
export function convertExperiencerVerbs(list: PhraseList): void {
  for (const verb of getConjugatedVerbs(list)) {
    const english = findExperiencerVerb(list, verb);
    const clitic = verb.clitics.at(-1) ?? 'se';
    if (!english || /^(?:se|l[oa])/.test(clitic)) continue;
    if (verb.person === '2s') {
      verb.objects.push('you');
      list.remove(
        ...[...verb.clause.before, ...verb.clause.after].filter(({ lemma }) => lemma === 'tú'),
      );
    } else if (!includesSubject(verb)) demoteTheme(list, verb);
    promoteExperiencer(list, verb, clitic);
    verb.english = english;
    verb.clitics = [];
  }
}
