import { z } from 'zod';

export const partOfSpeechSchema = z.enum([
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'numeral',
  'name',
  'unknown',
]);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

export const senseSchema = z.object({
  /** Permanent within its lemma and part of speech. Wiktionary's start with "w". */
  id: z.string(),
  /** In its base form: "to come". */
  meaning: z.string(),
  /** Inflected as this reading is, for the bubble: "came". */
  gloss: z.string(),
});
export type Sense = z.infer<typeof senseSchema>;

/** One way to read a written word. Lemma, part of speech and form identify it. */
export const readingSchema = z.object({
  lemma: z.string(),
  pos: partOfSpeechSchema,
  /** A short, stable code for the inflection and any attached pronouns. */
  form: z.string(),
  /** The form in plain English: "preterite · he, she, you (formal)". Empty for a base form. */
  explanation: z.string(),
  gender: z.enum(['m', 'f', 'mf']).nullable(),
  /** The lemma's frequency band. */
  band: z.int(),
  senses: z.array(senseSchema),
});
export type Reading = z.infer<typeof readingSchema>;

/** A word or expression out of context, likeliest reading first. An unknown word has none. */
export const wordAnswerSchema = z.object({
  translated: z.string().nullable(),
  lemma: z.string(),
  pos: partOfSpeechSchema,
  alternatives: z.array(z.string()),
  readings: z.array(readingSchema),
});
export type WordAnswer = z.infer<typeof wordAnswerSchema>;

export function toWordAnswer(key: string, readings: Reading[]): WordAnswer {
  const [translated = null, ...alternatives] = new Set(
    readings.flatMap((reading) => reading.senses.map((sense) => sense.gloss)),
  );
  return {
    translated,
    lemma: readings[0]?.lemma ?? key,
    pos: readings[0]?.pos ?? 'unknown',
    alternatives,
    readings,
  };
}

export const conjugationSchema = z.object({
  lemma: z.string(),
  gerund: z.string(),
  participle: z.string(),
  /** Each tense has six forms, from yo to ellos, with null where it lacks one. */
  tenses: z.array(z.object({ name: z.string(), forms: z.array(z.string().nullable()) })),
});
export type Conjugation = z.infer<typeof conjugationSchema>;
