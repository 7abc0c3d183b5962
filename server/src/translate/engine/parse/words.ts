import type { Word } from '../../../spanish/context/word';
import { hasCue, type EntrySense } from '../../../spanish/dictionary/entry';
import { synonymsOf } from '../../../spanish/english/bubble';
import { NOUN_QUALIFIERS } from '../../../spanish/english/gloss';
import { toPlural } from '../../../spanish/english/nominals';
import { isFigure } from '../../../spanish/morphology/figures';
import type { Inflection } from '../../../spanish/morphology/inflection';
import { isCapitalized } from '../../../spanish/text/tokens';
import { capitalizeFirst } from '../english/spelling';
import {
  createNounPhrase,
  createPhrase,
  type Phrase,
  type Term,
  type VerbForm,
  type VerbGroup,
} from '../phrase';
import { INTERROGATIVES, LEMMA_VARIANTS } from '../tables/function-words';
import { ANIMATE_NOUNS, FEMININE_NAMES } from '../tables/nouns';
import { ANIMATE_PRONOUNS, PERSONAL_PRONOUNS } from '../tables/pronouns';

type Fields = Omit<Term, 'kind'>;

const VERB_FORMS: Partial<Record<string, VerbForm>> = {
  inf: 'infinitive',
  ger: 'gerund',
  part: 'participle',
  imp: 'imperative',
};
const PARTICIPLE_ENDING = /(?:[aií]do|bierto|uelto|uesto|hecho|scrito|visto)$/;
/** Tested on a Spanish lemma and its English head word: "sepulturero gravedigger". */
const PERSON_ENDING = /man$|ista \w+$|ero \w+er$/;
const ACRONYM = /^\p{Lu}{2,5}$/u;

function createVerb(fields: Fields, reading: Inflection, sense?: EntrySense): VerbGroup {
  const tense = reading.tense ?? 'inf';
  return Object.assign(createPhrase('verb'), fields, {
    english: fields.english.replace(/^\p{Lu}/u, (letter) => letter.toLowerCase()),
    form: VERB_FORMS[tense] ?? 'finite',
    tense,
    person: reading.person === 'vos' ? '2s' : reading.person,
    auxiliaries: [],
    clitics: [...reading.pronouns],
    isPronominal: reading.entry.isPronominal || (sense !== undefined && hasCue(sense, 'se')),
    isNegated: false,
    isDialogueTag: false,
    isInverted: false,
    adverbs: [],
    objects: [],
    clause: { before: [], after: [] },
  });
}

function createCommonNoun(fields: Fields, { entry, suffix }: Inflection, sense?: EntrySense) {
  const headWord = fields.english.toLowerCase().replace(/.* /, '');
  const isQualified = /^(?:little|small|big) /.test(fields.english);
  return createNounPhrase(fields, {
    type: sense?.isFixed && !fields.isPlural ? 'pronoun' : 'common',
    english: fields.isPlural && !sense?.isFixed ? toPlural(fields.english) : fields.english,
    isAnimate:
      (entry.hasFeminine && entry.isOwn) ||
      (entry.gender === 'mf' && entry.lemma.endsWith('nte')) ||
      ANIMATE_NOUNS.has(headWord) ||
      PERSON_ENDING.test(`${entry.lemma} ${headWord}`),
    modifiers: suffix && !isQualified ? [NOUN_QUALIFIERS[suffix]] : [],
  });
}

function createName(fields: Fields, isTranslated: boolean): Phrase {
  const isFeminine = fields.lemma.endsWith('a') || FEMININE_NAMES.has(fields.lemma);
  const isPlaceOrAcronym = (isTranslated && fields.lemma !== 'Dios') || ACRONYM.test(fields.lemma);
  return createNounPhrase(fields, {
    type: 'name',
    gender: isFeminine ? 'f' : 'm',
    isAnimate: !isPlaceOrAcronym,
  });
}

function createPronoun(fields: Fields, word: Word): Phrase {
  const { lemma } = fields;
  const { role } = word.chosen;
  if (!lemma.includes(' ') && (role === 'clitic' || role === 'relative')) {
    return Object.assign(createPhrase(role), fields);
  }
  const isAnimate =
    PERSONAL_PRONOUNS.has(lemma) || ANIMATE_PRONOUNS.has(lemma) || /^.[ií] mism/.test(lemma);
  const isPlural = fields.isPlural || PERSONAL_PRONOUNS.get(lemma) === 'they';
  return createNounPhrase(fields, { isPlural, isAnimate: isAnimate || isPlural });
}

function getEnglish(word: Word, { entry }: Inflection, sense?: EntrySense): string {
  if (!sense || isFigure(entry)) return word.surface;
  const [synonym = ''] = synonymsOf(sense.english);
  // Wiktionary also joins alternatives with "or".
  const english = entry.isOwn ? synonym : synonym.replace(/ or .*/, '');
  const keepsCapital = word.gap !== 'opening' && isCapitalized(word.surface);
  return keepsCapital && entry.lemma !== 'usted' ? capitalizeFirst(english) : english;
}

/** Converts one word, or the expression that starts at `word`, to a phrase. */
export function convertWord(word: Word, reading: Inflection, sense?: EntrySense): Phrase {
  const { lemma, pos } = reading.entry;
  const fields: Fields = {
    lemma: LEMMA_VARIANTS.get(lemma) ?? lemma,
    english: getEnglish(word, reading, sense),
    gender: reading.gender,
    isPlural: reading.plural === true,
    isInterrogative: INTERROGATIVES.has(lemma),
  };
  switch (pos) {
    case 'verb':
      return sense?.isFixed
        ? Object.assign(createPhrase('literal'), fields)
        : createVerb(fields, reading, sense);
    case 'noun':
      return createCommonNoun(fields, reading, sense);
    case 'name':
      return createName(fields, sense !== undefined);
    case 'unknown':
      return createNounPhrase(fields, { type: 'common', isPlural: lemma.endsWith('s') });
    case 'pronoun':
      return createPronoun(fields, word);
    case 'interjection':
      return Object.assign(createPhrase('literal'), fields);
    case 'adjective':
    case 'adverb':
      if (fields.english === 'except') return Object.assign(createPhrase('preposition'), fields);
      return Object.assign(createPhrase(pos), fields, {
        english: reading.suffix === 'sup' ? `very ${fields.english}` : fields.english,
        isParticiple: pos === 'adjective' && PARTICIPLE_ENDING.test(lemma),
      });
    case 'preposition':
      return Object.assign(createPhrase(fields.english === 'even' ? 'adverb' : pos), fields);
    default:
      return Object.assign(createPhrase(lemma === 'cuyo' ? 'relative' : pos), fields);
  }
}
