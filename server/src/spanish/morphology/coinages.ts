import type { PartOfSpeech } from '@glosa/core/translation';

import { createEntry, createSense } from '../dictionary/entry';
import { fitBubble, synonymsOf } from '../english/bubble';
import { toAdverb } from '../english/nominals';
import { inflectVerb } from '../english/verbs';
import { stripAccents } from '../text/accents';
import { changeForm, inflection, type FindForms, type Inflection } from './inflection';

/** A way to make a new word from a known one, and its English from the known English. */
type Derivation = {
  ending: RegExp;
  /** What the known word may end in instead. */
  bases: string[];
  from: PartOfSpeech;
  to: PartOfSpeech;
  english: (known: string) => string;
};

const doing = (verb: string) => inflectVerb(verb, 'ger', null);
const INFINITIVES = ['ar', 'er', 'ir'];

const ADVERB: Derivation = {
  ending: /mente$/,
  bases: [''],
  from: 'adjective',
  to: 'adverb',
  english: toAdverb,
};

const DERIVATIONS: Derivation[] = [
  {
    ending: /[aei]dor(?=(?:a|as|es)?$)|(?:a|i?e)nte(?=s?$)/,
    bases: INFINITIVES,
    from: 'verb',
    to: 'adjective',
    english: doing,
  },
  {
    ending: /[ai](?:miento|dura|ción|cion)(?=(?:e?s)?$)/,
    bases: INFINITIVES,
    from: 'verb',
    to: 'noun',
    english: doing,
  },
  { ending: /eo(?=s?$)/, bases: ['ear'], from: 'verb', to: 'noun', english: doing },
  {
    ending: /[ai]ble(?=s?$)/,
    bases: INFINITIVES,
    from: 'verb',
    to: 'adjective',
    english: (verb) => `that can be ${inflectVerb(verb, 'part', null)}`,
  },
  {
    ending: /[ai]damente$/,
    bases: INFINITIVES,
    from: 'verb',
    to: 'adverb',
    english: (verb) => toAdverb(inflectVerb(verb, 'part', null)),
  },
  {
    ending: /(?:esc[oa]|il)(?=(?:e?s)?$)/,
    bases: ['o', 'a', 'e', ''],
    from: 'noun',
    to: 'adjective',
    english: (noun) => `${noun}-like`,
  },
];

const PREFIXES: { prefix: RegExp; pos: PartOfSpeech; english: (known: string) => string }[] = [
  {
    prefix: /^(?:requete|rete|archi|super|ultra|re)/,
    pos: 'adjective',
    english: (known) => `very ${known}`,
  },
  { prefix: /^(?:in|im|des)/, pos: 'adjective', english: (known) => `not ${known}` },
  { prefix: /^semi/, pos: 'adjective', english: (known) => `half ${known}` },
  { prefix: /^semi/, pos: 'noun', english: (known) => `half ${known}` },
  { prefix: /^anti/, pos: 'adjective', english: (known) => `anti-${known}` },
  { prefix: /^re/, pos: 'verb', english: (known) => `${known} again` },
];
const SHORTEST_BASE = 4;

function derivedEntry(
  { entry }: Inflection,
  lemma: string,
  pos: PartOfSpeech,
  english: Derivation['english'],
) {
  const known = entry.senses.find(({ cues }) => cues.length === 0) ?? entry.senses[0];
  const meaning = fitBubble(synonymsOf(known?.english ?? '').map(english));
  return createEntry(lemma, pos, { senses: [createSense('d', meaning)] });
}

function derive(word: string, rule: Derivation, baseForms: FindForms): Inflection[] {
  const ending = rule.ending.exec(word);
  if (!ending) return [];
  const stem = word.slice(0, ending.index);
  const base = rule.bases
    .flatMap((each) => baseForms(stripAccents(stem) + each))
    .find(({ entry, standard }) => entry.pos === rule.from && standard.length >= SHORTEST_BASE);
  if (!base) return [];
  const lemma = stem + ending[0].replace(/cion$/, 'ción').replace(/esca$/, 'esco');
  const entry = derivedEntry(base, lemma, rule.to, rule.english);
  return [inflection(entry, word, { plural: word.endsWith('s'), suffix: base.suffix })];
}

/** Any adjective makes an adverb in -mente. */
export function mannerAdverbs(word: string, baseForms: FindForms): Inflection[] {
  return derive(word, ADVERB, baseForms);
}

/** Reads a word that no dictionary has from the word that it was made of. */
export function coinedForms(word: string, baseForms: FindForms): Inflection[] {
  const prefixed = PREFIXES.flatMap(({ prefix, pos, english }) => {
    const lead = prefix.exec(word)?.[0];
    if (!lead || word.length - lead.length <= SHORTEST_BASE) return [];
    return baseForms(stripAccents(word.slice(lead.length)))
      .filter((form) => form.entry.pos === pos && lead + form.standard === word)
      .map((form) => {
        const entry = derivedEntry(form, lead + form.entry.lemma, pos, english);
        return changeForm(form, { entry, standard: word });
      });
  });
  return [...prefixed, ...DERIVATIONS.flatMap((rule) => derive(word, rule, baseForms))];
}
