import type { Entry } from '../dictionary/entry';
import type { Person, Tense } from '../verbs/tenses';

export type Suffix = 'dim' | 'aug' | 'pej' | 'sup';

/** One way to derive a written word from a dictionary entry. */
export type Inflection = {
  entry: Entry;
  /** How the word is spelled today. */
  standard: string;
  /** About what part of the entry's uses take this form. */
  share: number;
  tense: Tense | null;
  person: Person | null;
  /** Null where the form does not show it. */
  gender: 'm' | 'f' | null;
  plural: boolean | null;
  suffix: Suffix | null;
  /** The pronouns attached to a verb. */
  pronouns: readonly string[];
};

/** Takes a word without accents. */
export type FindForms = (plain: string) => Inflection[];

const NO_PRONOUNS: readonly string[] = [];

export function inflection(
  entry: Entry,
  standard: string,
  traits: Partial<Inflection> = {},
): Inflection {
  return {
    entry,
    standard,
    share: traits.share ?? 1,
    tense: traits.tense ?? null,
    person: traits.person ?? null,
    gender: traits.gender ?? null,
    plural: traits.plural ?? null,
    suffix: traits.suffix ?? null,
    pronouns: traits.pronouns ?? NO_PRONOUNS,
  };
}

/** A copy of `form` with `changes`. Unlike a spread, it keeps the one shape that V8 optimizes for. */
export function changeForm(form: Inflection, changes: Partial<Inflection>): Inflection {
  return Object.assign(inflection(form.entry, form.standard, form), changes);
}

export function rarer(form: Inflection, factor: number): Inflection {
  return changeForm(form, { share: form.share * factor });
}

export function isOwnWord({ entry }: Inflection): boolean {
  return entry.isOwn && entry.pos !== 'name';
}

/** Whether the form is a feminine of its lemma, which a feminine noun is not. */
export function isFeminineForm({ gender, entry }: Inflection): boolean {
  return gender === 'f' && entry.gender !== 'f';
}

/** Books and phones store this: "pret.3s+le", "f.pl.dim", or "" for a base form. */
export function formCode(form: Inflection): string {
  const { tense, person, plural, suffix, pronouns } = form;
  const traits = [tense, person, isFeminineForm(form) && 'f', plural && 'pl', suffix];
  return [traits.filter(Boolean).join('.'), ...pronouns].join('+');
}
