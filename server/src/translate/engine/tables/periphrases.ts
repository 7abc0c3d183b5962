import type { Person, Tense } from '../../../spanish/verbs/tenses';
import type { VerbForm } from '../phrase';
import type { Referent } from './pronouns';

export type Periphrasis = {
  /** The first verb's lemma, any linking word, and the form of the second verb. */
  pattern: string;
  /** Restricts the row to these tenses of the first verb. The first matching row applies. */
  tenses?: Tense[];
  persons?: Person[];
  /** The English auxiliary. Without one, the second verb takes the tense of the first. */
  english?: string;
  /** The form of the second verb in English. The default is the bare infinitive. */
  governs?: VerbForm;
  /** Replaces the tense of the first verb. */
  tense?: Tense;
  adverb?: string;
  /** The subject of an impersonal construction. */
  referent?: Referent;
  /** A reflexive pronoun on the first verb belongs to the second: "se va a dormir". */
  raisesClitics?: boolean;
  isRepeated?: boolean;
};

const CONTINUOUS: Tense[] = ['pres', 'impf', 'subj'];
const PAST: Tense[] = ['pret', 'impf'];

export const PERIPHRASES: Periphrasis[] = [
  { pattern: 'haber part', english: 'have', governs: 'participle' },
  { pattern: 'haber de inf', tenses: ['pres'], english: 'must' },
  { pattern: 'haber de inf', tenses: ['impf'], english: 'be to' },
  { pattern: 'haber de inf', english: 'have to' },
  { pattern: 'haber que inf', english: 'must', referent: 'one' },
  { pattern: 'tener que inf', english: 'have to' },
  { pattern: 'tener de inf', english: 'have to' },
  { pattern: 'estar ger', english: 'be', governs: 'gerund', raisesClitics: true },
  { pattern: 'estar por inf', english: 'be yet to' },
  { pattern: 'estar para inf', english: 'be about to' },
  { pattern: 'ir a inf', tenses: CONTINUOUS, english: 'be going to', raisesClitics: true },
  { pattern: 'ir ger', tenses: CONTINUOUS, english: 'be', governs: 'gerund', raisesClitics: true },
  { pattern: 'ir ger', raisesClitics: true },
  { pattern: 'andar ger', english: 'be', governs: 'gerund', raisesClitics: true },
  { pattern: 'seguir ger', english: 'continue to' },
  { pattern: 'continuar ger', english: 'continue to' },
  { pattern: 'poder inf', english: 'can' },
  {
    pattern: 'deber de inf',
    tenses: PAST,
    english: 'must have',
    governs: 'participle',
    tense: 'pres',
  },
  { pattern: 'deber de inf', english: 'must' },
  {
    pattern: 'deber inf',
    tenses: ['pret'],
    persons: ['1s', '2s', '1p'],
    english: 'should have',
    governs: 'participle',
    tense: 'pres',
  },
  {
    pattern: 'deber inf',
    tenses: ['pret'],
    english: 'must have',
    governs: 'participle',
    tense: 'pres',
  },
  { pattern: 'deber inf', tenses: ['impf'], english: 'should' },
  { pattern: 'deber inf', english: 'must' },
  { pattern: 'soler inf', tenses: PAST, english: 'use to' },
  { pattern: 'soler inf', adverb: 'usually' },
  {
    pattern: 'acabar de inf',
    tenses: CONTINUOUS,
    english: 'have',
    governs: 'participle',
    adverb: 'just',
    raisesClitics: true,
  },
  { pattern: 'acabar de inf', english: 'finish', governs: 'gerund' },
  { pattern: 'acabar por inf', english: 'end up', governs: 'gerund' },
  { pattern: 'terminar de inf', english: 'finish', governs: 'gerund' },
  { pattern: 'terminar por inf', english: 'end up', governs: 'gerund' },
  { pattern: 'dejar de inf', english: 'stop', governs: 'gerund' },
  { pattern: 'parar de inf', english: 'stop', governs: 'gerund' },
  { pattern: 'cesar de inf', english: 'cease to' },
  { pattern: 'volver a inf', isRepeated: true, raisesClitics: true },
  { pattern: 'tornar a inf', isRepeated: true, raisesClitics: true },
  { pattern: 'empezar a inf', english: 'begin to' },
  { pattern: 'comenzar a inf', english: 'begin to' },
  { pattern: 'echar a inf', english: 'begin to' },
  { pattern: 'poner a inf', english: 'begin to' },
  { pattern: 'romper a inf', english: 'begin to' },
  { pattern: 'llegar a inf', english: 'come to', raisesClitics: true },
  { pattern: 'acertar a inf', english: 'manage to' },
  { pattern: 'alcanzar a inf', english: 'manage to' },
  { pattern: 'limitar a inf', adverb: 'merely' },
  { pattern: 'poder menos de inf', english: 'can help', governs: 'gerund' },
  { pattern: 'lograr inf', english: 'manage to' },
  { pattern: 'conseguir inf', english: 'manage to' },
  { pattern: 'tratar de inf', english: 'try to', raisesClitics: true },
  { pattern: 'intentar inf', english: 'try to' },
  { pattern: 'querer inf', tenses: ['cond', 'subjra'], english: 'like to', tense: 'cond' },
  { pattern: 'querer inf', english: 'want to', raisesClitics: true },
  { pattern: 'saber inf', english: 'know how to' },
  { pattern: 'pensar inf', english: 'intend to' },
];
