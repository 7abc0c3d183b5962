import { DAY_MS } from '@glosa/core/time';

import { WINTER_NIGHT } from '../browser/support/lookup';
import { addTestBook } from '../support/books';
import { testWord } from '../support/words';

export const STORY_TITLE = 'El gato con botas';

/** Lists a test book after the starter stories. */
const LAST_CATALOG_POSITION = 1000;

const SHORT_STORY = {
  id: 'la-posada-del-molino',
  title: 'La posada del molino',
  chapters: [
    [
      'Había en aquel pueblo un molinero tan pobre que no tenía más que un burro y una capa vieja.',
      WINTER_NIGHT,
      '—¿Me das posada? —le preguntó.',
      'El molinero lo miró despacio, abrió la puerta y, sin decir palabra, le puso la capa sobre los hombros. Un murciélago dormía en la higuera.',
    ],
  ],
};

const LONG_TITLE_NOVEL = {
  id: 'historia-verdadera',
  title:
    'Historia verdadera de los extraordinarios viajes del desgraciadísimo molinero de Valdepeñas',
  author: 'María de los Remedios Fernández de Córdoba y Villavicencio',
  kind: 'novel',
  chapters: [
    {
      title: 'De cómo el molinero salió de su casa y de lo que le sucedió en el camino',
      blocks: ['Desgraciadamente, la mesa cojea. Sin embargo, Nela quiere al gato.'],
    },
    'El gato duerme.',
  ],
};

const addListedBook = (backend, book) =>
  addTestBook(backend, { ...book, position: LAST_CATALOG_POSITION });

export const addShortStory = (backend) => addListedBook(backend, SHORT_STORY);

export const addLongTitleNovel = (backend) => addListedBook(backend, LONG_TITLE_NOVEL);

export const SAVED_WORDS = [
  {
    lemma: 'hombro',
    gender: 'm',
    surface: 'hombros',
    translation: 'shoulder',
    contextSentence: 'Sin decir palabra, le puso la capa sobre los hombros.',
  },
  {
    lemma: 'desgraciadamente',
    pos: 'adverb',
    translation: 'unfortunately, sadly, as bad luck would have it',
    contextSentence: 'El agua estaba muy fría y, desgraciadamente, el joven no sabía nadar.',
  },
  {
    lemma: 'molinero',
    gender: 'm',
    translation: 'miller',
    contextSentence: 'Un viejo molinero vivía con sus tres hijos en una casa junto al río.',
    grades: ['good'],
  },
  {
    lemma: 'esconder',
    pos: 'verb',
    surface: 'escondió',
    translation: 'to hide',
    contextSentence: 'El gato escondió la ropa vieja debajo de una piedra y esperó.',
    grades: ['good', 'good'],
  },
].map((word) => testWord(word.lemma, { libraryItemId: 'el-gato-con-botas', ...word }));

export async function addToLibrary(user, bookIds) {
  for (const id of bookIds) {
    await user.call('POST', '/library', { id, updatedAt: new Date().toISOString() });
  }
}

/** Stores a week of reading tallies for `user`, ending today. */
export async function seedReadingHistory(user) {
  for (const [daysAgo, words] of [640, 1180, 820, 0, 950, 410, 560].entries()) {
    const taps = Math.round((words * (4 + daysAgo)) / 100);
    await user.call('PUT', `/facts/${encodeURIComponent(`reading.1/day-${daysAgo}`)}`, {
      value: { words, taps, met: [], lookedUp: [], at: Date.now() - daysAgo * DAY_MS },
      updatedAt: new Date().toISOString(),
    });
  }
}
