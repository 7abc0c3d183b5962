import { expect, test } from 'vitest';

import { translatePassage } from '../passage';

const AS_WRITTEN = { modernize: (text) => text };

async function translate(passage, answers) {
  const asked = [];
  const engine = { translate: async (text) => asked.push(text) && (answers[text] ?? text) };
  return { english: await translatePassage(engine, AS_WRITTEN, passage), asked };
}

test('asks once when the translation looks whole', async () => {
  const text = 'Llegó tarde, cenó poco y se acostó.';
  const english = 'He came late, ate little and went to bed.';
  expect(await translate({ text }, { [text]: english })).toEqual({ english, asked: [text] });
});

test('translates again by clause when one was dropped', async () => {
  const text = 'Cuando llegó a la casa del molinero, nadie salió a recibirle.';
  const { english } = await translate(
    { text },
    {
      [text]: 'Nobody came to meet him.',
      'Cuando llegó a la casa del molinero,': "When he reached the miller's house.",
      'nadie salió a recibirle.': 'nobody came to meet him.',
    },
  );
  expect(english).toBe("When he reached the miller's house, nobody came to meet him.");
});

test('brings back a dropped dialogue tag', async () => {
  const text = '—¿Me das posada esta noche? —le preguntó.';
  const { english } = await translate(
    { text },
    {
      [text]: '—Will you lodge me tonight?',
      '—¿Me das posada esta noche?': '—Will you lodge me tonight?',
      '—le preguntó.': '—he asked him.',
    },
  );
  expect(english).toBe('—Will you lodge me tonight? —he asked him.');
});

test("removes the engine's repetition, and keeps the author's", async () => {
  const looped = await translate(
    { text: '¡Ay Dios!' },
    { '¡Ay Dios!': 'Oh God, oh God, oh God, oh God!' },
  );
  expect(looped.english).toBe('Oh God!');
  const meant = await translate({ text: 'Sí, sí, sí.' }, { 'Sí, sí, sí.': 'Yes, yes, yes.' });
  expect(meant.english).toBe('Yes, yes, yes.');
});

test('translates a fragment with its neighbour, and gives only its own part', async () => {
  const passage = { before: '¿Qué bebes?', text: 'Vino.' };
  const answers = { 'Vino.': 'He came.', '¿Qué bebes? Vino.': 'What are you drinking? Wine.' };
  expect((await translate(passage, answers)).english).toBe('Wine.');

  const merged = { ...answers, '¿Qué bebes? Vino.': 'Are you drinking wine?' };
  expect((await translate(passage, merged)).english).toBe('He came.');
});

test('gives the engine only visible text that has words', async () => {
  expect((await translate({ text: 'La ven\u00adta\u0000na\nverde\ud800.' }, {})).asked).toEqual([
    'La ventana verde.',
  ]);
  expect(await translate({ text: '* * *' }, {})).toEqual({ english: '* * *', asked: [] });
});

test('fails when the engine says nothing', async () => {
  await expect(translate({ text: 'Hola.' }, { 'Hola.': '' })).rejects.toThrow('no translation');
});
