import { randomUUID } from 'node:crypto';

import { addTestBook } from '../../support/books';
import { openAsGuest, openSignedIn } from './accounts';
import { openBook } from './catalog';

/** Adds a catalog book with `chapters`, opens it in the Reader, and resolves to its title. */
export async function openTestBook(page, backend, chapters, { guest = false } = {}) {
  const title = `Libro ${randomUUID().slice(0, 6)}`;
  await addTestBook(backend, { title, chapters });
  await (guest ? openAsGuest(page) : openSignedIn(page, backend));
  await openBook(page, title);
  return title;
}
