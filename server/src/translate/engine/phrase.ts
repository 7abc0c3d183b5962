import type { Person, Tense } from '../../spanish/verbs/tenses';
import type { Referent } from './tables/pronouns';

type PhraseBase = {
  /** The Spanish lemma of the head word. Empty for a word that only the English has. */
  lemma: string;
  /** The English of the head word. A verb's is uninflected. */
  english: string;
  gender: 'm' | 'f' | null;
  isPlural: boolean;
  isInterrogative: boolean;
};

export type Term = PhraseBase & {
  kind:
    | 'determiner'
    | 'numeral'
    | 'adjective'
    | 'adverb'
    | 'preposition'
    | 'conjunction'
    | 'relative'
    | 'clitic'
    | 'literal';
  isParticiple?: boolean;
  /** Set on a comparative, since Spanish marks the superlative only with an article. */
  superlative?: string;
};

/** All that separates two words, spaces included. The lemma is its class, and "." is any stop. */
export type Punctuation = PhraseBase & {
  kind: 'punctuation';
  lemma: '.' | ',' | '(' | ')' | '"';
  precedesCapital: boolean;
  /** What follows the mark. A tag is the narration that interrupts a speech. */
  mode: 'narration' | 'speech' | 'tag';
};

export type NounPhrase = PhraseBase & {
  kind: 'noun';
  type: 'common' | 'name' | 'pronoun' | 'number';
  isAnimate: boolean;
  determiners: Term[];
  /** English words between the determiners and the head. */
  modifiers: string[];
  /** English words after the head. */
  postmodifiers: string[];
};

export type VerbForm = 'finite' | 'imperative' | 'infinitive' | 'bare' | 'gerund' | 'participle';

/** An English verb that sets the form of the verb after it. */
type Auxiliary = { english: string; governs: VerbForm };

export type Clause = {
  /** The conjunction, relative or question word that subordinates the clause. */
  subordinator?: Phrase;
  /** The verb of the previous clause, when a conjunction or a comma coordinates the two. */
  coordinate?: VerbGroup;
  /** The clause's own phrases on each side of its verb, in Spanish order. */
  before: Phrase[];
  after: Phrase[];
};

export type VerbGroup = PhraseBase & {
  kind: 'verb';
  form: VerbForm;
  tense: Tense;
  person: Person | null;
  auxiliaries: Auxiliary[];
  /** Spanish object pronouns that no pass has translated yet. */
  clitics: string[];
  /** The English already includes the meaning of the reflexive pronoun. */
  isPronominal: boolean;
  isNegated: boolean;
  isDialogueTag: boolean;
  /** The first auxiliary has moved before the subject. */
  isInverted: boolean;
  /** English adverbs that follow the first auxiliary. */
  adverbs: string[];
  /** English pronouns that follow the verb. */
  objects: string[];
  clause: Clause;
  subject?: NounPhrase;
  /** The earlier noun that a missing subject refers to. */
  antecedent?: NounPhrase;
  referent?: Referent;
};

export type Phrase = Term | Punctuation | NounPhrase | VerbGroup;

export function createPhrase<Kind extends Phrase['kind']>(kind: Kind): PhraseBase & { kind: Kind } {
  return { kind, lemma: '', english: '', gender: null, isPlural: false, isInterrogative: false };
}

export function createTerm(kind: Term['kind'], english: string, lemma = ''): Term {
  return Object.assign(createPhrase(kind), { english, lemma });
}

/** Later `fields` override earlier ones. */
export function createNounPhrase(...fields: Partial<Omit<NounPhrase, 'kind'>>[]): NounPhrase {
  const defaults = {
    type: 'pronoun',
    isAnimate: false,
    determiners: [],
    modifiers: [],
    postmodifiers: [],
  };
  return Object.assign(createPhrase('noun'), defaults, ...fields);
}

export function hasLemma(phrase: Phrase | undefined, ...lemmas: string[]): boolean {
  return phrase !== undefined && lemmas.includes(phrase.lemma);
}

export function hasKind(phrase: Phrase | undefined, ...kinds: Phrase['kind'][]): boolean {
  return phrase !== undefined && kinds.includes(phrase.kind);
}

export function isNoun(phrase: Phrase | undefined): phrase is NounPhrase {
  return phrase?.kind === 'noun';
}

export function isVerb(phrase: Phrase | undefined): phrase is VerbGroup {
  return phrase?.kind === 'verb';
}

export function isConjugated(phrase: Phrase | undefined): boolean {
  return isVerb(phrase) && phrase.person !== null;
}

export function isInfinitive(phrase: Phrase | undefined): boolean {
  return isVerb(phrase) && phrase.tense === 'inf';
}

export function isCoordinator(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'conjunction' && hasLemma(phrase, 'y', 'o', 'ni', 'pero', 'sino que');
}

export function hasDeterminer({ determiners }: NounPhrase, ...lemmas: string[]): boolean {
  return determiners.some((determiner) => hasLemma(determiner, ...lemmas));
}

export function isDefinite(noun: NounPhrase): boolean {
  return hasDeterminer(noun, 'el', 'este', 'ese', 'aquel', 'mi', 'tu', 'su', 'nuestro', 'vuestro');
}

export function isBareNoun(phrase: Phrase | undefined): boolean {
  return isNoun(phrase) && phrase.type === 'common' && phrase.determiners.length === 0;
}

/** The first word of a verb's English, which is the key of the verb tables: "go" for "go out". */
export function getBaseVerb({ english }: VerbGroup | Auxiliary): string {
  return english.replace(/ .*/, '');
}
