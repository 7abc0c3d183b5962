import { existsSync, readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { sharedPath } from '../../../../dev/server/local-defaults';
import { offlineContent } from '../../../../test/support/spanish';
import { loadSpanish } from '../load';

const spanish = await loadSpanish(offlineContent());
const models = sharedPath('eval/conjugation-models');
const verbList = sharedPath('content/dictionary/morphology/verbs-fdic.txt');

/** The oracle has these as defective, or takes the other side where usage is divided. */
const DISPUTED = [
  'acaecer',
  'anticuar',
  'balbucir',
  'desolar',
  'embaular',
  'empedernir',
  'llover',
  'rehacer',
];

function allForms(verb) {
  const { gerund, participle, tenses } = spanish.conjugate(verb);
  return [gerund, participle, ...tenses.flatMap(({ forms }) => forms)].filter(Boolean);
}

function oracleForms(verb, model) {
  const lines = readFileSync(`${models}/${model}.model`, 'utf8').matchAll(/^([^#\s]+) (\S+)/gm);
  return Array.from(
    lines,
    ([, strip, add]) =>
      (strip === '0' ? verb : verb.slice(0, -strip.length)) + add.replace('0', ''),
  );
}

describe('the conjugator', () => {
  it.each([
    ['pensar', 'present', 'pienso piensas piensa pensamos pensáis piensan'],
    ['seguir', 'present subjunctive', 'siga sigas siga sigamos sigáis sigan'],
    ['conducir', 'preterite', 'conduje condujiste condujo condujimos condujisteis condujeron'],
    ['prever', 'preterite', 'preví previste previó previmos previsteis previeron'],
    ['oír', 'future', 'oiré oirás oirá oiremos oiréis oirán'],
    ['detener', 'imperative', ' detén detenga detengamos detened detengan'],
  ])('gives %s its %s', (verb, tense, forms) => {
    expect(
      spanish
        .conjugate(verb)
        .tenses.find(({ name }) => name === tense)
        .forms.join(' '),
    ).toBe(forms);
  });

  it.each(['mujer', 'xqzar', 'darse cuenta', 'constructor', ''])(
    'has no table for "%s"',
    (word) => {
      expect(spanish.conjugate(word)).toBeNull();
    },
  );

  it.each(
    'ser ir oír reír argüir erguir oler jugar avergonzar cocer huir gruñir enviar deshacer'.split(
      ' ',
    ),
  )('reads back every form of %s', (verb) => {
    expect(
      allForms(verb).filter((form) => !spanish.readings(form).some(({ lemma }) => lemma === verb)),
    ).toEqual([]);
  });

  it.skipIf(!models || !verbList)('agrees with LanguageTool on our verbs (needs ../shared)', () => {
    const verbs = [
      ...readFileSync(verbList, 'utf8').matchAll(/^([^#=\n]+)=.*model:([^;]+)/gm),
    ].filter(
      ([, verb, model]) =>
        spanish.conjugate(verb) &&
        existsSync(`${models}/${model}.model`) &&
        !DISPUTED.includes(verb),
    );
    const wrong = verbs.flatMap(([, verb, model]) => {
      const accepted = oracleForms(verb, model);
      return allForms(verb).filter((form) => !accepted.includes(form));
    });
    expect(verbs.length).toBeGreaterThan(2000);
    expect(wrong).toEqual([]);
  });
});
