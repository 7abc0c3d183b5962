import { seedWords } from '../../support/words';
import { openSignedIn } from './accounts';
import { openTab } from './fixtures';

export const wordRows = (page) =>
  page.getByRole('button', { name: /Due (today|tomorrow|in)|Read-only/ });

export const wordRow = (page, lemma) =>
  wordRows(page).filter({ has: page.getByText(lemma, { exact: true }) });

/** Opens the Words tab of a new account that holds `words`, as `seedWords` takes them. */
export async function openWords(page, backend, words, traits = {}) {
  const user = await backend.signUp(traits);
  await seedWords(backend, user, words);
  await openSignedIn(page, backend, { user });
  await openTab(page, 'Words');
  return user;
}
