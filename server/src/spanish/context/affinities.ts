import { ROLES, type Role } from './roles';
import type { Candidate } from './word';

/** How much likelier than chance each role is to come next, as a logarithm. */
type Row = Partial<Record<Role, number>> & { otherwise: number };

const NOUN_PHRASE: Row = {
  noun: 1.5,
  title: 0,
  adjective: 0.5,
  quantifier: 0.5,
  numeral: 0.5,
  name: -0.5,
  degree: -1,
  participle: -1.5,
  infinitive: -3,
  pronoun: -3,
  adverb: -4,
  otherwise: -8,
};
const ARTICLE: Row = {
  ...NOUN_PHRASE,
  relative: 0.5,
  of: -2,
  not: -2,
  pronoun: -2,
  infinitive: -3,
};
const PREPOSITION: Row = {
  article: 1,
  neuter: 1,
  determiner: 1.2,
  quantifier: 1,
  all: 1,
  numeral: 1,
  name: 1,
  title: 1,
  infinitive: 1.2,
  subject: 0.7,
  pronoun: 0.8,
  noun: 0.2,
  relative: -0.3,
  adjective: -0.8,
  adverb: -1,
  degree: -0.5,
  conjunction: -1,
  participle: -2.5,
  not: -2,
  preposition: -3,
  of: -4,
  gerund: -4,
  otherwise: -7,
};
const CLAUSE: Row = {
  finite: 0.7,
  clitic: 1,
  not: 1,
  subject: 1,
  noun: -1.8,
  adjective: -1.5,
  participle: -1.5,
  command: -3,
  infinitive: -1,
  interjection: -2,
  relative: -2,
  of: -1.5,
  opening: -3,
  comma: -1.5,
  and: -3,
  otherwise: 0,
};
const VERB: Row = {
  article: 0.5,
  neuter: 0.5,
  determiner: 0.7,
  quantifier: 0.7,
  preposition: 0.8,
  adverb: 0.8,
  degree: 0.6,
  infinitive: 0.7,
  gerund: 0.5,
  conjunction: 0.5,
  noun: -0.7,
  adjective: -0.8,
  participle: -1,
  relative: -2,
  clitic: -3,
  finite: -4,
  command: -6,
  interjection: -4,
  otherwise: 0,
};
const AFTER_NOUN: Row = {
  of: 1,
  adjective: 1,
  relative: 1,
  and: 0.6,
  opening: 0.6,
  comma: 0.6,
  participle: 0.5,
  finite: -0.4,
  conjunction: -0.6,
  article: -1.5,
  neuter: -1.5,
  determiner: -1.5,
  quantifier: -1.5,
  pronoun: -1,
  numeral: -1.5,
  infinitive: -2,
  noun: -3.5,
  command: -4,
  interjection: -4,
  otherwise: -0.3,
};
const SUBJECT: Row = {
  finite: 1,
  clitic: 1,
  not: 1,
  noun: -3,
  adjective: -0.7,
  article: -1,
  command: -3,
  interjection: -4,
  otherwise: 0,
};
const ANYTHING: Row = { otherwise: 0 };

const AFFINITIES: Partial<Record<Role, Row>> = {
  opening: {
    command: 2,
    interjection: 2,
    name: 0.5,
    subject: 0.7,
    adverb: 0.5,
    conjunction: 0.5,
    noun: -1.5,
    adjective: -1.3,
    participle: -1,
    relative: -2,
    infinitive: -1,
    otherwise: 0,
  },
  comma: {
    command: 0.5,
    interjection: 0.5,
    gerund: 1.5,
    conjunction: 0.8,
    relative: 0.8,
    noun: -1,
    adjective: -0.2,
    infinitive: -1,
    otherwise: 0,
  },
  article: ARTICLE,
  al: { ...ARTICLE, infinitive: 1.5 },
  neuter: {
    relative: 3,
    adjective: 1,
    degree: 1,
    participle: 0,
    of: -0.5,
    pronoun: 0,
    adverb: -1,
    noun: -4,
    otherwise: -8,
  },
  determiner: NOUN_PHRASE,
  quantifier: NOUN_PHRASE,
  all: {
    article: 2,
    neuter: 2.5,
    determiner: 2,
    noun: 0,
    name: -0.5,
    pronoun: 0,
    subject: -0.5,
    adjective: -2,
    otherwise: -7,
  },
  numeral: { noun: 1.3, numeral: 1.5, finite: -1.5, command: -4, otherwise: -0.3 },
  noun: AFTER_NOUN,
  name: {
    ...AFTER_NOUN,
    name: 1.5,
    finite: 0.5,
    clitic: 0.5,
    adjective: -1,
    participle: -0.7,
    of: 0,
  },
  title: { name: 3, otherwise: -1 },
  adjective: {
    ...AFTER_NOUN,
    noun: 0.3,
    name: 0.8,
    title: 0.8,
    adjective: -1.3,
    participle: -1,
    of: 0.4,
    relative: 0.3,
    conjunction: 0,
    finite: -0.8,
  },
  subject: SUBJECT,
  pronoun: { ...SUBJECT, finite: 0.6, of: 0.5, relative: 0.7 },
  clitic: { finite: 2.2, clitic: 1, infinitive: -5, otherwise: -9 },
  verb: VERB,
  participle: { ...VERB, preposition: 1, of: 0.4, noun: -1, finite: -2, clitic: -1.5 },
  copula: {
    ...VERB,
    adjective: 1.2,
    participle: 1,
    degree: 1.5,
    gerund: 1,
    noun: -0.4,
    preposition: 0,
    infinitive: -0.3,
    opening: -1.5,
  },
  haber: {
    participle: 4,
    and: -4,
    adjective: -3,
    noun: -1.8,
    finite: -6,
    command: -7,
    clitic: -4,
    otherwise: -1,
  },
  adverb: {
    finite: 0.4,
    clitic: 0.4,
    participle: 0.4,
    noun: -2.2,
    command: -2,
    interjection: -3,
    relative: -1,
    otherwise: 0,
  },
  degree: {
    adjective: 2,
    adverb: 1.3,
    participle: 1,
    conjunction: 0.5,
    noun: -1,
    finite: -2,
    command: -5,
    relative: -2,
    otherwise: -0.7,
  },
  not: {
    finite: 1.7,
    clitic: 2,
    infinitive: -0.5,
    command: -6,
    noun: -4,
    conjunction: -2.5,
    opening: -3,
    comma: -3,
    otherwise: -1.5,
  },
  preposition: PREPOSITION,
  of: { ...PREPOSITION, noun: 0.7 },
  and: { command: -0.3, noun: -0.3, opening: -3, comma: -1.5, interjection: -2, otherwise: 0 },
  conjunction: CLAUSE,
  relative: { ...CLAUSE, finite: 1.2, clitic: 1.4, noun: -2.5 },
  interjection: { opening: 1.5, comma: 1.8, otherwise: -2 },
};

const MODIFIERS = new Set<Role>(['article', 'al', 'determiner', 'quantifier', 'all', 'adjective']);
const DISAGREEMENT = -5;
/** An adjective after a noun may belong to an earlier one: ojos de mujer hermosos. */
const LOOSE_DISAGREEMENT = -2.5;

/** The same table by role number, which is several times quicker to read. */
const MATRIX = Float64Array.from(
  ROLES.flatMap((before) => {
    const row = AFFINITIES[before] ?? ANYTHING;
    return ROLES.map((after) => row[after] ?? row.otherwise);
  }),
);

/** Takes indexes into `ROLES`. */
export function affinity(before: number, after: number): number {
  return MATRIX[before * ROLES.length + after] ?? 0;
}

export function modifiesNoun({ roleAhead }: Candidate): boolean {
  return MODIFIERS.has(roleAhead);
}

export function agree(first: Candidate, second: Candidate): boolean {
  if (first.plural !== null && second.plural !== null && first.plural !== second.plural)
    return false;
  if (!first.gender || !second.gender || first.gender === second.gender) return true;
  // El agua, un hacha.
  return (
    second.role === 'noun' &&
    first.gender === 'm' &&
    !first.plural &&
    /^h?[aá]/.test(second.standard)
  );
}

/** How well two readings sit side by side. */
export function linkScore(before: Candidate, after: Candidate): number {
  const score = affinity(before.roleAheadIndex, after.roleIndex);
  const isAdjectival = after.role === 'adjective' || after.role === 'participle';
  if (!isAdjectival && after.role !== 'noun') return score;
  if (modifiesNoun(before)) return agree(before, after) ? score : score + DISAGREEMENT;
  if (!isAdjectival) return score;
  if (before.roleAhead === 'noun') return agree(before, after) ? score : score + LOOSE_DISAGREEMENT;
  const needsBaseForm = before.roleAhead === 'haber' || before.roleAhead === 'neuter';
  return needsBaseForm && (after.plural || after.gender === 'f') ? score + DISAGREEMENT : score;
}

/** The same for two readings with punctuation between them. */
export function pauseScore(before: Candidate, pause: number, after: Candidate): number {
  const score = affinity(before.roleAheadIndex, pause) + affinity(pause, after.roleIndex);
  const hasNoAntecedent = after.role === 'relative' && (before.person || before.pos === 'adverb');
  return hasNoAntecedent ? score + LOOSE_DISAGREEMENT : score;
}
