import { randomUUID } from 'node:crypto';

import { prepareBook } from '@glosa/server/books/prepare';
import { saveBook } from '@glosa/server/books/store';
import { ALWAYS_FREE } from '@glosa/server/catalog/copyright';
import { createLogger } from '@glosa/server/logger';
import { contentSettingsSchema, parseSettings } from '@glosa/server/settings';

import { TEST_ENVIRONMENT } from './test-api';

const NEVER = 9999;

function toBlock(block) {
  return typeof block === 'string' ? { kind: 'paragraph', text: block } : block;
}

function toChapter(chapter, index) {
  return {
    title: chapter.title ?? `Capítulo ${index + 1}`,
    blocks: (chapter.blocks ?? [chapter].flat()).map(toBlock),
  };
}

function freeOnlyIn(countries) {
  return { countries: Object.fromEntries(countries.map((code) => [code, 0])), elsewhere: NEVER };
}

/** What reading content needs when there is no database. */
export function contentContext(environment = {}) {
  const settings = parseSettings(contentSettingsSchema, { ...TEST_ENVIRONMENT, ...environment });
  return { settings, logger: createLogger(settings) };
}

/** A chapter is a paragraph, a list of blocks or `{ title, blocks }`. A block may be plain text. */
export function testSource(chapters) {
  return { title: 'Prueba', author: null, chapters: chapters.map(toChapter), firstStoryChapter: 0 };
}

/**
 * Stores a book through the real pipeline and resolves to its outline. With an `ownerId` it is
 * that user's own. Otherwise the catalog lists it in `countries`, or else everywhere.
 */
export async function addTestBook(
  { db, spanish },
  {
    id = randomUUID(),
    title = 'Libro de prueba',
    author = 'Anónimo',
    chapters = ['La casa es grande. El gato duerme.', 'La mesa cojea.'],
    countries = undefined,
    ownerId = null,
    firstStoryChapter = 0,
    ...entry
  } = {},
) {
  const source = { ...testSource(chapters), title, author, firstStoryChapter };
  const prepared = await prepareBook(source, await spanish);
  const outline = await saveBook(db, { id, ownerId }, prepared);
  if (ownerId === null) {
    await db.CatalogEntry.upsert({
      id,
      title,
      author,
      description: 'A book that a test made.',
      kind: 'story',
      edition: 'original',
      firstPublished: 1900,
      position: -1,
      freeFrom: countries ? freeOnlyIn(countries) : ALWAYS_FREE,
      ...entry,
    });
  }
  return outline;
}

/** Removes the catalog entries that `addTestBook` created. Only those have no `fingerprint`. */
export async function unlistTestBooks({ db }) {
  await db.CatalogEntry.destroy({ where: { fingerprint: null } });
}
