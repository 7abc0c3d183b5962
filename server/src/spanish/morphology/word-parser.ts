import type { LearnerDictionary } from '../dictionary/learner-dictionary';
import type { Lexicon } from '../dictionary/lexicon';
import { coinedForms } from './coinages';
import { figureEntry } from './figures';
import { formCode, inflection, isOwnWord, rarer, type Inflection } from './inflection';
import { modernSpellings, modernVerbSpellings } from './old-spellings';
import { createStandardForms } from './standard-forms';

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
const SHORTEST_GUESS = 4;
const RESPELLED_SHARE = 0.01;
/** A Wiktionary reading this much lighter than the best is only noise. */
const NOISE_MARGIN = 7.5;
const ELISION = /^(?:qu|[dlmst])([haeiouáéíóú].+)/;

/** Written out field by field, so that every parse has one shape. */
export function createParse(inflected: Inflection, band: number, weight: number): Parse {
  const { entry, standard, share, tense, person, gender, plural, suffix, pronouns } = inflected;
  const form = formCode(inflected);
  return {
    entry,
    standard,
    share,
    tense,
    person,
    gender,
    plural,
    suffix,
    pronouns,
    form,
    band,
    weight,
  };
}

export function createWordParser(dictionary: LearnerDictionary, lexicon: Lexicon): ParseWord {
  const { standardForms, baseForms } = createStandardForms(lexicon, dictionary.irregularForms);

  function respelledForms(spellings: string[]): Inflection[] {
    return spellings.flatMap(standardForms).map((form) => rarer(form, RESPELLED_SHARE));
  }

  /** A key has lost its apostrophe, so d'un and m'ha are known only by their very common word. */
  function elidedForms(word: string): Inflection[] {
    const rest = ELISION.exec(word)?.[1];
    const forms = rest ? respelledForms([rest]) : [];
    return forms
      .filter(
        ({ entry, standard, suffix }) =>
          standard === rest && !suffix && lexicon.band(entry.lemma) === 0,
      )
      .map((form) => rarer(form, RESPELLED_SHARE));
  }

  function guessedForms(word: string): Inflection[] {
    const elided = elidedForms(word);
    if (elided.length > 0 || word.length < SHORTEST_GUESS) return elided;
    const respelled = respelledForms(modernSpellings(word)).filter(
      ({ suffix }) => !suffix || suffix === 'sup',
    );
    if (respelled.some(isOwnWord)) return respelled;
    const coined = coinedForms(word, baseForms);
    return coined.length > 0 ? coined : respelled;
  }

  function allForms(word: string): Inflection[] {
    const forms = standardForms(word);
    const listed = dictionary.spellings.get(word);
    if (listed) {
      const exact = forms.filter(
        (form) => isOwnWord(form) && form.standard === word && !form.suffix,
      );
      return [...exact, ...respelledForms([listed]).filter(isOwnWord)];
    }
    if (forms.some((form) => isOwnWord(form) && !form.suffix)) return forms;
    const oldVerbs = respelledForms(modernVerbSpellings(word)).filter(({ tense }) => tense);
    return oldVerbs.concat(forms.length > 0 ? forms : guessedForms(word));
  }

  function toParse(form: Inflection): Parse {
    const weight = Math.log(lexicon.frequency(form.entry) * form.share);
    return createParse(form, lexicon.band(form.entry.lemma), weight);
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
