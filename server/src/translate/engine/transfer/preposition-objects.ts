import {
  getBaseVerb,
  hasKind,
  hasLemma,
  isBareNoun,
  isNoun,
  isVerb,
  type NounPhrase,
  type Phrase,
} from '../phrase';
import type { PhraseList } from '../phrase-list';
import { findComplement, findGovernor, findPreviousVerb, getSingular, isTimeNoun } from '../syntax';
import {
  ATTRIBUTIVE_NOUNS,
  INALIENABLE_NOUNS,
  LOCATION_NOUNS,
  POINT_NOUNS,
  SURFACE_NOUNS,
  VEHICLE_NOUNS,
} from '../tables/nouns';
import { MOTION_VERBS, SOURCE_VERBS, TRANSFER_VERBS } from '../tables/verbs';

type Rule = (list: PhraseList, preposition: Phrase, object: NounPhrase) => string | undefined;

function followsMotion(list: PhraseList, preposition: Phrase): boolean {
  const verb = findPreviousVerb(list, preposition);
  const baseVerb = verb ? getBaseVerb(verb) : '';
  return MOTION_VERBS.has(baseVerb) || TRANSFER_VERBS.has(baseVerb);
}

const isTemporal = (noun: NounPhrase) =>
  isTimeNoun(noun) || /^(?:\d{4}|age|midnight|noon|end|death)$/.test(noun.english);
const isCounted = (noun: NounPhrase) =>
  noun.type === 'number' || hasKind(noun.determiners.at(-1), 'numeral');

/** "ser de" gives an origin, an owner, a quantity or a material. */
function translateCopularDe(copula: Phrase, object: NounPhrase): string | undefined {
  if (isCounted(object)) return '';
  if (object.type === 'name') return 'from';
  if (isBareNoun(object)) return ATTRIBUTIVE_NOUNS.has(object.english) ? 'made of' : undefined;
  if (!object.isAnimate || object.type !== 'common') return undefined;
  copula.english = 'belong';
  return 'to';
}

const translateDe: Rule = (list, preposition, object) => {
  const governor = findGovernor(list, preposition);
  const [next, goal] = list.getFollowing(object);
  const isRange =
    hasLemma(next, 'a', 'en') && (hasLemma(goal, object.lemma, 'otro') || object.type === 'number');
  if (isRange) return 'from';
  if (governor?.lemma === 'ser' && isVerb(governor)) return translateCopularDe(governor, object);
  if (isVerb(governor)) return followsMotion(list, preposition) ? 'from' : undefined;
  // "un viejo de barba blanca" is "an old man with a white beard".
  const isFeature =
    isNoun(governor) &&
    governor.isAnimate &&
    INALIENABLE_NOUNS.has(object.english) &&
    object.modifiers.length > 0;
  if (isBareNoun(object)) return isFeature ? 'with' : undefined;
  if (!governor) return 'from';
  const isSuperlative =
    isNoun(governor) &&
    /^(?:most |worst|(?!honest|modest|west)\w+est\b)/.test(governor.modifiers[0] ?? '');
  if (
    isSuperlative &&
    (object.type === 'name' ||
      hasLemma(object, 'mundo', 'país', 'pueblo', 'ciudad', 'región', 'casa'))
  )
    return 'in';
  const verb = findPreviousVerb(list, preposition);
  const followsObject = verb && list.getRange(verb, preposition).filter(isNoun).length === 1;
  return followsObject && SOURCE_VERBS.has(verb.lemma) ? 'from' : undefined;
};

const translateA: Rule = (list, preposition, object) => {
  if (hasLemma(object, 'sombra', 'luz') && !followsMotion(list, preposition)) return 'in';
  // "a los dos días" is "after two days".
  if (
    isTimeNoun(object) &&
    object.isPlural &&
    object.determiners.length > 1 &&
    hasLemma(object.determiners[0], 'el')
  ) {
    object.determiners.shift();
    return object.lemma === 'año' ? 'at' : 'after';
  }
  const isLocation = LOCATION_NOUNS.has(getSingular(object)) && !followsMotion(list, preposition);
  return object.lemma === 'hora' || isLocation ? 'at' : undefined;
};

const translateEn: Rule = (list, preposition, object) => {
  const head = getSingular(object);
  if (list.getPrevious(preposition)?.lemma === object.lemma) return 'to';
  if (isTimeNoun(object) && (object.isPlural || isCounted(object))) return undefined;
  if (isBareNoun(object) && VEHICLE_NOUNS.has(head)) return 'by';
  if (POINT_NOUNS.has(head)) return 'at';
  return SURFACE_NOUNS.has(head) ? 'on' : undefined;
};

const translateDesde: Rule = (list, _preposition, object) => {
  const hasEnd = list.getFollowing(object).some(({ lemma }) => lemma === 'hasta');
  return isTemporal(object) && !hasEnd ? 'since' : undefined;
};

const translateHasta: Rule = (list, preposition, object) => {
  if (isTemporal(object)) return 'until';
  if (isCounted(object)) return 'up to';
  return findPreviousVerb(list, preposition) ? 'to' : 'as far as';
};

const translateEntre: Rule = (list, _preposition, object) => {
  if (hasLemma(object, 'brazo', 'mano')) return 'in';
  const isPair =
    hasLemma(list.getNext(object), 'y') ||
    [object, ...object.determiners].some((word) => hasLemma(word, 'dos', 'ambos'));
  return object.isPlural && !isPair ? 'among' : undefined;
};

const translatePor: Rule = (_list, _preposition, object) => {
  if (hasLemma(object, 'radio', 'televisión')) return 'on';
  if (object.lemma === 'mejilla') return 'down';
  if (hasLemma(object, 'pelo', 'cabello')) return 'through';
  return hasLemma(object, 'frente', 'cara', 'rostro', 'labio', 'hombro') ? 'over' : undefined;
};

const RULES = new Map(
  Object.entries({
    a: translateA,
    de: translateDe,
    desde: translateDesde,
    en: translateEn,
    entre: translateEntre,
    hasta: translateHasta,
    por: translatePor,
  }),
);

/** The English that the object of `preposition` selects, if it differs from the default. */
export function translateByObject(list: PhraseList, preposition: Phrase): string | undefined {
  const object = findComplement(list, preposition);
  return isNoun(object) ? RULES.get(preposition.lemma)?.(list, preposition, object) : undefined;
}
