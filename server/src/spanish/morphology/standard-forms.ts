import { isContentWord } from '../dictionary/entry';
import type { EntryIndex, Lexicon } from '../dictionary/lexicon';
import { hasAccent, stripAccents } from '../text/accents';
import { formsWithPronouns } from './attached-pronouns';
import { mannerAdverbs } from './coinages';
import { isOwnWord, rarer, type FindForms, type Inflection } from './inflection';
import { createNominalForms } from './nominal-forms';
import { suffixedForms } from './suffixes';
import { verbForms } from './verb-forms';

const MISACCENTED_SHARE = 0.01;
const ODD_SENSE_SHARE = 0.01;
const LONGEST_SHORT_COMMAND = 6;
const INFINITIVE_WITH_PRONOUN = /[rd](?:os|[mts]e|l[aeo]s?)$/;

/** Without a pronoun attached, a polite command is just the subjunctive. */
function isDistinct({ tense, person }: Inflection): boolean {
  return tense !== 'imp' || person === '2s' || person === '2p' || person === 'vos';
}

function createInflectedForms({ find, findVerbs }: EntryIndex, irregular: string[][]): FindForms {
  const nominalForms = createNominalForms(find, irregular);
  return (plain) => nominalForms(plain).concat(verbForms(plain, findVerbs).filter(isDistinct));
}

/** Old prints write el animo and el publico, which are verbs as they stand. */
function findUnaccentedNominals(
  word: string,
  own: Inflection[],
  exact: Inflection[],
): Inflection[] {
  if (own.length === exact.length || hasAccent(word) || exact.some(({ tense }) => !tense))
    return [];
  return own
    .filter((form) => !form.tense && form.standard !== word && isContentWord(form.entry))
    .map((form) => rarer(form, MISACCENTED_SHARE));
}

/** Wiktionary has some plurals and feminines as headwords, beside their real lemmas. */
function isInflectedHeadword({ entry, standard }: Inflection, forms: Inflection[]): boolean {
  return (
    entry.lemma === standard &&
    forms.some(
      (other) =>
        other.entry.pos === entry.pos &&
        other.entry.lemma !== standard &&
        (other.plural || entry.pos === 'adjective'),
    )
  );
}

/** Reads words that are spelled as they are today, but for their accents. */
export function createStandardForms(lexicon: Lexicon, irregularForms: string[][]) {
  const ownForms = createInflectedForms(lexicon.own, irregularForms);
  const referenceForms = createInflectedForms(lexicon.reference, []);
  const referenceNominals = createNominalForms(lexicon.reference.find, []);
  const inflectedForms: FindForms = (plain) => ownForms(plain).concat(referenceNominals(plain));
  const baseForms: FindForms = (plain) => [
    ...inflectedForms(plain),
    ...suffixedForms(plain, inflectedForms),
  ];

  /** A word that we know may also be a short command (vete), or a rare noun if ours is a verb. */
  function homographs(word: string, plain: string, known: Inflection[]): Inflection[] {
    const mayCarryPronoun =
      word.length <= LONGEST_SHORT_COMMAND || INFINITIVE_WITH_PRONOUN.test(word);
    const commands = mayCarryPronoun ? formsWithPronouns(plain, lexicon.own.findVerbs) : [];
    const nouns = known.every(({ tense }) => tense) ? referenceNominals(plain) : [];
    return commands
      .filter(({ tense }) => tense !== 'pres' && tense !== 'part')
      .concat(nouns)
      .filter(({ standard }) => standard === word);
  }

  function lessObviousForms(word: string, plain: string, own: Inflection[]): Inflection[] {
    const forms = own.concat(
      referenceForms(plain),
      formsWithPronouns(plain, lexicon.own.findVerbs),
      formsWithPronouns(plain, lexicon.reference.findVerbs),
    );
    const exact = forms.filter(({ standard }) => standard === word);
    const misaccented = forms.filter((form) => form.standard !== word && form.person !== 'vos');
    const suffixed = suffixedForms(word, inflectedForms);
    // Wiktionary lists only the odd senses of a plain diminutive: pajarito as a bow tie.
    const isDiminutive = /(?:it|cill)[oa]s?$/.test(word) && suffixed.some(isOwnWord);
    // Jamas is jamás, not the plural of a rare noun.
    const isSuspect =
      isDiminutive || misaccented.some((form) => isOwnWord(form) && form.entry.pos === 'adverb');
    return [
      ...exact.map((form) =>
        !form.tense && (isSuspect || isInflectedHeadword(form, exact))
          ? rarer(form, ODD_SENSE_SHARE)
          : form,
      ),
      ...misaccented.map((form) => rarer(form, MISACCENTED_SHARE)),
      ...suffixed,
      ...(exact.length === 0 ? mannerAdverbs(word, baseForms) : []),
    ];
  }

  function standardForms(word: string): Inflection[] {
    const plain = stripAccents(word);
    const own = ownForms(plain);
    const exact = own.filter(({ standard }) => standard === word);
    const isKnown = exact.some((form) => isOwnWord(form) && form.person !== 'vos');
    return isKnown
      ? exact.concat(homographs(word, plain, exact), findUnaccentedNominals(word, own, exact))
      : lessObviousForms(word, plain, own);
  }

  return { standardForms, baseForms };
}
