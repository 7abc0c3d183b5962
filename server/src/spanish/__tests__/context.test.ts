import { describe, expect, it } from 'vitest';

import { offlineContent, tap } from '../../../../test/support/spanish';
import { loadSpanish } from '../load';

const spanish = await loadSpanish(offlineContent());

function expectTap(marked, lemma, english) {
  expect(tap(spanish, marked)).toMatchObject({ lemma, bubble: expect.stringContaining(english) });
}

describe('the sentence picks', () => {
  it.each([
    ['Dolores *vino sin vino.', 'venir', 'came'],
    ['Dolores vino sin *vino.', 'vino', 'wine'],
    ['Rompió el *sobre.', 'sobre', 'envelope'],
    ['No *como carne.', 'comer', 'eat'],
    ['*Traje el traje.', 'traer', 'brought'],
    ['El tren no *para aquí.', 'parar', 'stops'],
    ['Qué lugar *para vivir.', 'para', 'to'],
    ['El pato *nada en el río.', 'nadar', 'swims'],
    ['Primera *parte', 'parte', 'part'],
    ['Lo que deseaba *era dormir.', 'ser', 'was'],
    ['Ayer *fueron al mercado.', 'ir', 'went'],
    ['*Fueron días felices.', 'ser', 'were'],
    ['*Ven aquí.', 'venir', 'come'],
    ['*Vete de aquí.', 'ir', 'go away'],
    ['Me *siento en la silla.', 'sentar', 'sit'],
    ['Me *siento muy cansado.', 'sentir', 'feel'],
    ['Llegó *tarde.', 'tarde', 'late'],
    ['Un *anciano compró pan.', 'anciano', 'old man'],
    ['La fruta está muy *cara.', 'caro', 'expensive'],
    ['No *sabia nada.', 'saber', 'knew'],
  ])('the reading in %s', expectTap);

  it.each([
    ['Se *durmió pronto.', 'dormir', 'fell asleep'],
    ['Nos hemos *acordado tarde.', 'acordar', 'remembered'],
    ['Te vas a *acordar de mí.', 'acordar', 'remember'],
    ['Trató de *convencerme.', 'convencer', 'convince me'],
    ['*Cuento contigo.', 'contar', 'count'],
    ['*Dejó de llover.', 'dejar', 'stopped'],
    ['Me *debe cien pesos.', 'deber', 'owes'],
    ['Perdió un *pendiente.', 'pendiente', 'earring'],
    ['Subió la *pendiente.', 'pendiente', 'slope'],
    ['—Es tarde —*observó el médico.', 'observar', 'remarked'],
    ['Se *puso la chaqueta.', 'poner', 'put on'],
    ['Ya estoy *listo.', 'listo', 'ready'],
    ['Fue un *gran rey.', 'grande', 'great'],
    ['Murió *hace tres años.', 'hacer', 'ago'],
    ['*Había salido.', 'haber', 'had'],
    ['*Había un pozo.', 'haber', 'there was'],
    ['*Se miraron.', 'se', 'each other'],
    ['*Se lo dije.', 'se', 'to him'],
  ])('the sense in %s', expectTap);

  it.each([
    '*Dolores vino sin vino.',
    'Habló con *Mercedes.',
    'El señor *Blanco calla.',
    '*Cordero dijo que no.',
  ])('a name in %s', (marked) =>
    expect(tap(spanish, marked)).toMatchObject({ pos: 'name', bubble: null }),
  );

  it.each([
    ['*Luz de luna entraba.', 'luz', 'light'],
    ['No cupieron. *Dímelo.', 'decir', 'me'],
    ['Habló el *Rey.', 'rey', 'king'],
    ['Vive en *Londres.', 'Londres', 'London'],
  ])('a meaning despite the capital in %s', expectTap);
});

describe('the bubble', () => {
  it.each([
    ['—Hoy es fiesta. *Vende esta leche.', 'sell'],
    ['—Vende la leche y *guarda el dinero.', 'keep'],
    ['—¿*Vende leche?', 'sells'],
    ['Mi tía *vende leche.', 'sells'],
    ['Me dio la mano y *cruzamos el puente.', 'crossed'],
    ['Cierra la puerta, *que hace frío.', 'because'],
    ['El vaso *se rompió.', 'part of the verb'],
    ['*Díjole que no.', 'said to him'],
    ['Quiso *verlo.', 'to see him/it'],
    ['Quiso *besarla.', 'to kiss her'],
    ['Siento *haberlo dicho.', 'to have'],
    ['Tienes que *cuidarte.', 'to take care'],
    ['Ella *ignoraba la verdad.', 'did not know'],
    ['Ella *viajó sola.', 'traveled'],
    ['Eran *caballeros andantes.', 'knights errant'],
    ['Perdió el *animo.', 'spirit, mind'],
    ['No tenga V. *miedo.', 'be afraid'],
  ])('in %s is "%s"', (marked, expected) => expect(tap(spanish, marked).bubble).toBe(expected));
});

describe('expressions', () => {
  const markedIn = (text) =>
    spanish
      .analyze(text)
      .flatMap(({ tokens, expressions }) =>
        expressions.map((each) => [
          each.lemma,
          each.tokens.map((at) => tokens[at].surface).join(' '),
        ]),
      );

  it.each([
    ['De repente calló.', 'de repente', 'De repente'],
    ['Salió á pesar del frío.', 'a pesar de', 'á pesar del'],
    ['No se dio ella cuenta.', 'darse cuenta', 'dio cuenta'],
    ['La echaban siempre de menos.', 'echar de menos', 'echaban de menos'],
    ['Eran caballeros andantes.', 'caballero andante', 'caballeros andantes'],
  ])('marks one in %s', (text, lemma, words) => expect(markedIn(text)).toEqual([[lemma, words]]));

  it.each(['Un libro de nuevo estilo.', 'Lo dio, cuenta ella.', 'Se puso las botas.'])(
    'marks none in %s',
    (text) => expect(markedIn(text)).toEqual([]),
  );

  it('glosses the whole from any word, and keeps the single word', () => {
    expectTap('Nos dimos *cuenta.', 'cuenta', 'realized');
    expectTap('Nos *dimos cuenta.', 'dar', 'realized');
  });
});
