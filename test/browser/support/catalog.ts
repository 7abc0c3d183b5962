import { expect, openTab } from './fixtures';

/** A book's card in the Catalog or the Library. */
export const bookRow = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

export const catalogSearch = (page) =>
  page.getByRole('searchbox', { name: 'Search title or author' });

export async function openBookDetail(page, title) {
  await openTab(page, 'Catalog');
  await catalogSearch(page).fill(title);
  await bookRow(page, title).first().click();
}

/** From any tab into the Reader. A signed-in reader's library gains the book. */
export async function openBook(page, title) {
  await openBookDetail(page, title);
  const start = page
    .getByRole('button', { name: /^(Read the first chapter|Add to library|Continue reading)$/ })
    .first();
  await start.click();
  await expect(start).toBeHidden();
}

/** The square button beside a book in the Library. Its name ends with the download's status. */
export const downloadButton = (page, title) =>
  page.getByRole('button', { name: `Downloads for ${title}:` });
