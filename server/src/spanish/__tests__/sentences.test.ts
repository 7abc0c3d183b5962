import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { offlineContent, tap } from '../../../../test/support/spanish';
import { loadSpanish } from '../load';

const spanish = await loadSpanish(offlineContent());
const sentencesOf = (text) => spanish.analyze(text).map((sentence) => sentence.text);
const wordsOf = (text) =>
  spanish.analyze(text).flatMap(({ tokens }) => tokens.map(({ surface }) => surface));

describe('sentences', () => {
  it.each([
    'Vino el Sr. D. Blas. ‖Cenó.',
    'Lo firma J. M. Pereda, pág. 12. ‖Nadie lo leyó.',
    'Se lo digo a Vd. de veras.',
    'Se lo digo a Vd. ‖No lo olvide.',
    'Reinaba Carlos V. ‖Luego vino su hijo.',
    'Viajó a EE. UU. en barco.',
    'Trajo pan, vino, etc. ‖Todos comieron.',
    'Eso es lo que da. ‖Pedro lo sabe.',
    'Costó 1.250,50 pesetas. ‖Pagó.',
    '—¿Vienes? —preguntó ella.',
    '-¡Alto! -gritó el guardia-. ‖Nadie pasa.',
    '—Ven —dijo Juan—. ‖Es tarde.',
    '—Ya voy—dijo.‖—Espera un poco.',
    '—¡Ay!—exclamó—¡qué pena!',
    'Y entonces, ¡zas!, se cayó.',
    'Preguntó ¿quién va? y nadie contestó.',
    '¿Quién es? ‖¡Nadie! ‖Duerme.',
    'Yo... no sé… quizá mañana... ‖Adiós.',
    '¿Es usted... Pedro?',
    'Dijo «¿Vienes? Es tarde» y se fue. ‖Llovía.',
    '«No volveré.» ‖Y no volvió.',
    '«No volveré». ‖Y no volvió.',
    'Calló. ‖"Tengo frío." ‖Nadie la oyó.',
    'Su tío (¡pobre hombre! Nunca tuvo suerte) murió.',
    'II. El regreso',
    'El río baja\nHacia el mar.\n‖La tarde cae.',
  ])('splits at the marks of %j', (marked) => {
    expect(sentencesOf(marked.replaceAll('‖', ''))).toEqual(
      marked.split('‖').map((text) => text.trim()),
    );
  });

  it('cuts text that never ends between words', () => {
    const text = 'palabra '.repeat(2000).trim();
    expect(Math.max(...sentencesOf(text).map(({ length }) => length))).toBeLessThanOrEqual(3000);
    expect(sentencesOf(text).join(' ')).toBe(text);
  });

  it('keeps every character of any text, at its offset', () => {
    const piece = fc.oneof(
      fc.constantFrom(
        ...'Sr. D. Vd. casa Vino de repente se dio cuenta . ... ¿ ? ¡ ! « » " — - ( ) 3,5'.split(
          ' ',
        ),
      ),
      fc.constantFrom(' ', ' ', '\n', '\u00ad', '\u00a0'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
        const text = pieces.join('');
        const sentences = spanish.analyze(text);
        expect(sentencesOf(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        for (const { start, text: sentence, tokens } of sentences) {
          expect(text.slice(start, start + sentence.length)).toBe(sentence);
          for (const token of tokens)
            expect(sentence.slice(token.start, token.end)).toBe(token.surface);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('tokens', () => {
  it('makes one of each written word', () => {
    expect(wordsOf("—D'un golpe, O’Donnell pagó 1.250,50 en el siglo XIX-dijo.")).toEqual(
      "D'un golpe O’Donnell pagó 1.250,50 en el siglo XIX dijo".split(' '),
    );
  });

  it.each([
    ['La *ven\u00adta\u00adna.', 'ven\u00adta\u00adna', 'window'],
    ['El *a\u0301rbol.', 'a\u0301rbol', 'tree'],
    ['¿*Árboles aquí?', 'Árboles', 'trees'],
    ['LA *VENTANA', 'VENTANA', 'window'],
    ["No *m'ha visto.", "m'ha", 'has'],
    ['En el siglo *XIX.', 'XIX', '19'],
  ])('looks up %j whole', (marked, surface, bubble) => {
    expect(tap(spanish, marked)).toMatchObject({ surface, bubble });
  });

  it('does not count names and figures as vocabulary', () => {
    expect(tap(spanish, 'Nació en *1843.')).toMatchObject({ pos: 'numeral', band: null });
    expect(tap(spanish, 'Vio a *Zutano.')).toMatchObject({ pos: 'name', sense: null, band: null });
    expect(tap(spanish, 'Vio un *xqzw.')).toMatchObject({ pos: 'unknown', bubble: null });
  });
});
