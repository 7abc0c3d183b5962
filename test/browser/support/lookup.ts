import { randomUUID } from 'node:crypto';

import { addTestBook } from '../../support/books';
import { openAsGuest, openSignedIn } from './accounts';
import { openBook } from './catalog';
import { button, closeSheet, expect, openTab } from './fixtures';
import { bubble, holdWord, tapWord } from './reader';

export const WINTER_NIGHT = 'Una noche de invierno vino a su puerta un viajero, muerto de frío.';

const PARAGRAPHS = [
  WINTER_NIGHT,
  'La mesa cojea. El gato duerme.',
  'Sin embargo, Nela quiere al gato.',
];

/** Opens a short book of its own, as `user` or else as a guest. */
export async function startReading(page, backend, user?, paragraphs = PARAGRAPHS) {
  const { title } = await addTestBook(backend, {
    title: `El molinero ${randomUUID().slice(0, 6)}`,
    chapters: [paragraphs],
  });
  await (user ? openSignedIn(page, backend, { user }) : openAsGuest(page));
  await openBook(page, title);
}

export async function openWordCard(page, word, nth = 0) {
  await tapWord(page, word, nth);
  await expect(bubble(page)).toContainText(/\p{L}/u);
  await bubble(page).click();
  return page.getByRole('dialog', { name: 'Word card' });
}

export async function openSentenceSheet(page, word) {
  await holdWord(page, word);
  return page.getByRole('dialog', { name: 'Sentence translation' });
}

/** Closes the open sheet and the Reader, and goes to the Words tab. */
export async function leaveForWords(page) {
  await closeSheet(page);
  await button(page, 'Back').click();
  await openTab(page, 'Words');
}
