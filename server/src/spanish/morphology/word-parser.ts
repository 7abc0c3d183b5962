import type { LearnerDictionary } from '../dictionary/learner-dictionary';
import type { Lexicon } from '../dictionary/lexicon';
import { stripAccents } from '../text/accents';
import { formsWithPronouns } from './attached-pronouns';
import { coinedForms, mannerAdverbs } from './coinages';
import { figureEntry } from './figures';
import { formCode, inflection, rarer, type Inflection } from './inflection';
import { createNominalForms } from './nominal-forms';
import { modernSpellings, modernVerbSpellings } from './old-spellings';
import { suffixedForms } from './suffixes';
import { verbForms } from './verb-forms';

/** A reading of a word out of context. */
export type Parse = Inflection & {
  form: string;
  band: number;
  /** The logarithm of how often the catalog would have this word with this reading. */
  weight: number;
};

/** Takes a `normalizeWord` key, and gives the likeliest reading first. */
export type ParseWord = (key: string) => Parse[];

const LONGEST_WORD = 40;
const LONGEST_SHORT_COMMAND = 6;
const SHORTEST_GUESS = 4;
const MISACCENTED_SHARE = 0.01;
const RESPELLED_SHARE = 0.01;
/** A Wiktionary reading this much lighter than the best is only noise. */
const NOISE_MARGIN = 7.5;
const ELISION = /^(?:qu|[dlmst])([haeiouáéíóú].+)/;

const isOwn = ({ entry }: Inflection) => entry.isOwn && entry.pos !== 'name';

/** Without a pronoun attached, a polite command is just the subjunctive. */
function isDistinct({ tense, person, pronouns }: Inflection): boolean {
  return tense !== 'imp' || pronouns.length > 0 || !/^[13]/.test(person ?? '');
}

export function createWordParser(dictionary: LearnerDictionary, lexicon: Lexicon): ParseWord {
  const { find, findVerbs } = lexicon;
  const nominalForms = createNominalForms(find, dictionary.irregularForms);
  const simpleForms = (plain: string) => [...nominalForms(plain), ...verbForms(plain, findVerbs)];
  const withSuffixes = (plain: string) => [
    ...simpleForms(plain),
    ...suffixedForms(plain, simpleForms),
  ];

  /** Este could be es with te, but a known word is only ever a short command too: vete, dale. */
  function attachedForms(word: string, plain: string, isKnown: boolean): Inflection[] {
    if (!isKnown) return formsWithPronouns(plain, findVerbs);
    if (word.length > LONGEST_SHORT_COMMAND && !/[rd](?:os|[mts]e|l[aeo]s?)$/.test(word)) return [];
    return formsWithPronouns(plain, findVerbs).filter(
      ({ tense }) => tense === 'imp' || tense === 'inf',
    );
  }

  /** Other accents and suffixes are tried only when our dictionary lacks the word as written. */
  function standardForms(word: string): Inflection[] {
    const plain = stripAccents(word);
    const simple = simpleForms(plain).filter(isDistinct);
    const isKnown = simple.some((form) => isOwn(form) && form.standard === word);
    const forms = [...simple, ...attachedForms(word, plain, isKnown)];
    const exact = forms.filter(({ standard }) => standard === word);
    if (exact.some((form) => isOwn(form) && form.person !== 'vos')) return exact;
    const suffixed = suffixedForms(word, simpleForms);
    // Wiktionary lists only the odd senses of a plain diminutive: pajarito as a bow tie.
    const isDiminutive = /it[oa]s?$/.test(word) && suffixed.some(isOwn);
    const misaccented = forms.filter((form) => form.standard !== word && form.person !== 'vos');
    return [
      ...exact.map((form) => (isDiminutive && !form.tense ? rarer(form, RESPELLED_SHARE) : form)),
      ...misaccented.map((form) => rarer(form, MISACCENTED_SHARE)),
      ...suffixed,
      ...(exact.length === 0 ? mannerAdverbs(word, withSuffixes) : []),
    ];
  }

  function respelledForms(spellings: string[]): Inflection[] {
    return spellings.flatMap(standardForms).map((form) => rarer(form, RESPELLED_SHARE));
  }

  /** A key has lost its apostrophe, so d'un and m'ha are known only by their very common word. */
  function elidedForms(word: string): Inflection[] {
    const rest = ELISION.exec(word)?.[1];
    const forms = rest ? respelledForms([rest]) : [];
    return forms.filter(
      ({ entry, standard, suffix }) =>
        standard === rest && !suffix && lexicon.band(entry.lemma) === 0,
    );
  }

  function guessedForms(word: string): Inflection[] {
    const elided = elidedForms(word);
    if (elided.length > 0 || word.length < SHORTEST_GUESS) return elided;
    const respelled = respelledForms(modernSpellings(word)).filter(
      ({ suffix }) => !suffix || suffix === 'sup',
    );
    if (respelled.some(isOwn)) return respelled;
    const coined = coinedForms(word, withSuffixes);
    return coined.length > 0 ? coined : respelled;
  }

  function allForms(word: string): Inflection[] {
    const forms = standardForms(word);
    const listed = dictionary.spellings.get(word);
    if (listed) {
      const exact = forms.filter((form) => isOwn(form) && form.standard === word && !form.suffix);
      return [...exact, ...respelledForms([listed]).filter(isOwn)];
    }
    if (!forms.some((form) => isOwn(form) && !form.suffix)) {
      forms.push(...respelledForms(modernVerbSpellings(word)).filter(({ tense }) => tense));
    }
    return forms.length > 0 ? forms : guessedForms(word);
  }

  function toParse(form: Inflection): Parse {
    const weight = Math.log(lexicon.frequency(form.entry) * form.share);
    return Object.assign(
      { form: formCode(form), band: lexicon.band(form.entry.lemma), weight },
      form,
    );
  }

  return (key) => {
    const figure = figureEntry(key);
    const forms = key.length > LONGEST_WORD ? [] : allForms(key);
    const parses = forms.map(toParse).sort((a, b) => b.weight - a.weight);
    const floor = (parses[0]?.weight ?? 0) - NOISE_MARGIN;
    const kept = parses.filter(
      (parse, index) =>
        (parse.weight > floor || (parse.entry.isOwn && parse.standard === key && !parse.suffix)) &&
        parses.findIndex((other) => isSameReading(other, parse)) === index,
    );
    return figure ? [...kept, toParse(inflection(figure, key))] : kept;
  };
}

function isSameReading(a: Parse, b: Parse): boolean {
  return a.entry.lemma === b.entry.lemma && a.entry.pos === b.entry.pos && a.form === b.form;
}
