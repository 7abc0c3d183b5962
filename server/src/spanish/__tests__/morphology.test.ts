import { describe, expect, it } from 'vitest';

import { offlineContent } from '../../../../test/support/spanish';
import { loadSpanish } from '../load';

const spanish = await loadSpanish(offlineContent());
const readingOf = (word, lemma) =>
  spanish.readings(word).find((reading) => reading.lemma === lemma);

describe('a word out of context', () => {
  it.each([
    ['cupieron', 'caber', 'pret.3p', 'fitted'],
    ['iríamos', 'ir', 'cond.1p', 'would go'],
    ['éramos', 'ser', 'impf.1p', 'were'],
    ['hay', 'haber', 'pres.3s', 'there is'],
    ['sirven', 'servir', 'pres.3p', 'serve'],
    ['ríe', 'reír', 'pres.3s', 'laughs'],
    ['durmiendo', 'dormir', 'ger', 'sleeping'],
    ['prefirió', 'preferir', 'pret.3s', 'preferred'],
    ['escritas', 'escribir', 'part.f.pl', 'written'],
    ['podría', 'poder', 'cond.3s', 'could, would be able'],
    ['tenés', 'tener', 'pres.vos', 'have'],
    ['dárselo', 'dar', 'inf+se+lo', 'to give it to him'],
    ['dímelo', 'decir', 'imp.2s+me+lo', 'say it to me'],
    ['escribióle', 'escribir', 'pret.3s+le', 'wrote to him'],
    ['lavémonos', 'lavar', 'imp.1p+nos', "let's wash"],
    ['lavaos', 'lavar', 'imp.2p+os', 'wash'],
    ['luces', 'luz', 'pl', 'lights'],
    ['naciones', 'nación', 'pl', 'nations'],
    ['pajarillos', 'pájaro', 'pl.dim', 'little birds'],
    ['piececitos', 'pie', 'pl.dim', 'little feet'],
    ['solecito', 'sol', 'dim', 'little sun'],
    ['perrazo', 'perro', 'aug', 'big dog'],
    ['blanquísimas', 'blanco', 'f.pl.sup', 'very white'],
    ['estúpidamente', 'estúpidamente', '', 'stupidly'],
    ['fué', 'ser', 'pret.3s', 'was'],
    ['tenia', 'tener', 'impf.3s', 'had'],
    ['trujeron', 'traer', 'pret.3p', 'brought'],
    ['amábades', 'amar', 'impf.2p', 'loved'],
    ['comprallo', 'comprar', 'inf+lo', 'to buy it'],
    ['cavallo', 'caballo', '', 'horse'],
    ['vd', 'usted', '', 'you'],
  ])('reads %s as %s', (word, lemma, form, gloss) => {
    const reading = readingOf(word, lemma);
    expect([reading?.form, reading?.senses[0].gloss]).toEqual([form, gloss]);
  });

  it.each([
    ['vino', 'venir', 'preterite · he, she, you (formal)'],
    ['cantaba', 'cantar', 'imperfect · I, he, she, you (formal)'],
    ['dímelo', 'decir', 'imperative · you · with me (me, myself) and lo (it, him)'],
    ['casitas', 'casa', 'diminutive · plural'],
    ['mesma', 'mismo', 'feminine · stands for misma'],
    ['mesa', 'mesa', ''],
  ])('explains %s', (word, lemma, explanation) => {
    expect(readingOf(word, lemma).explanation).toBe(explanation);
  });

  it('says in a meaning what Spanish the sense needs', () => {
    expect(readingOf('acordaba', 'acordar').senses).toContainEqual({
      id: '2',
      meaning: 'to remember (acordarse)',
      gloss: 'remembered',
    });
    expect(readingOf('atrevió', 'atrever').senses[0].meaning).toBe('to dare (atreverse)');
  });

  it.each(['', 'xqzw', 'xqzw xqzw', 'a'.repeat(5000), 'de '.repeat(2000), 'proto', 'tostring'])(
    'has no readings for nonsense (%#)',
    (key) => expect(spanish.readings(key)).toEqual([]),
  );
});

describe('modernize', () => {
  it.each([
    ['Fué á casa el mesmo día.', 'Fue a casa el mismo día.'],
    ['Díjole que no, y sentóse.', 'Le dijo que no, y se sentó.'],
    ['Se lo digo a Vd. de veras.', 'Se lo digo a usted de veras.'],
    ['¿Viene V.?', '¿Viene usted?'],
    ['Hablo con Uds.', 'Hablo con ustedes.'],
  ])('rewrites %s', (old, modern) => expect(spanish.modernize(old)).toBe(modern));

  it.each([
    'Dímelo, que quiero dárselo al Sr. Ximénez.',
    'Sólo éste sabe que Luis XIV pagó 3,50 € por el xqzw.',
    'Esta mujer sabia va hacia mi casa.',
    'The Guardian lo publicó.',
  ])('leaves %s alone', (text) => expect(spanish.modernize(text)).toBe(text));
});
