import { createHash } from 'node:crypto';

import { indexAtPlace } from '@glosa/core/book';
import type { PackedChunk } from '@glosa/core/chunk-codec';
import { collapseSpaces } from '@glosa/core/text';
import { HOUR_MS } from '@glosa/core/time';
import {
  TRANSLATION_LIFETIME_MS,
  type Passage,
  type SentenceRequest,
} from '@glosa/core/translate-api';
import { Op } from 'sequelize';

import { gunzipJson } from '../books/gzip-json';
import type { WorkerContext } from '../context';
import type { Database } from '../db/database';
import type { BookColumns } from '../db/models/books';
import type { SentenceTranslationColumns } from '../db/models/translations';
import { repeat } from '../jobs/repeat';
import type { Running } from '../lifecycle';

type Lookup = {
  userId: string;
  engine: string;
  passage: Passage;
  source: SentenceRequest['source'];
};
type Scope = Pick<SentenceTranslationColumns, 'ownerId' | 'bookId'>;

async function standsInBook(db: Database, book: BookColumns, place: number, passage: Passage) {
  const index = indexAtPlace(book.outline.chunks, place);
  const chunk = await db.BookChunk.findOne({ where: { bookId: book.id, index }, raw: true });
  if (!chunk) return false;
  const { texts } = await gunzipJson<PackedChunk>(chunk.data);
  const whole = collapseSpaces([passage.before, passage.text].join(' '));
  return collapseSpaces(texts.join(' ')).includes(whole);
}

/** Only what is found in a catalog book is shared. Any other text is its sender's own. */
async function scopeOf(db: Database, { userId, passage, source }: Lookup): Promise<Scope> {
  const book = source && (await db.Book.findByPk(source.bookId, { raw: true }));
  if (!book || ![null, userId].includes(book.ownerId)) return { ownerId: userId, bookId: null };
  const isPublic = book.ownerId === null && (await standsInBook(db, book, source.place, passage));
  return { ownerId: isPublic ? null : userId, bookId: book.id };
}

/** Answers from the database, or else from `translate`, whose answer is then kept. */
export async function cachedTranslation(
  { db, clock, logger, spanish }: WorkerContext,
  lookup: Lookup,
  translate: () => Promise<string>,
): Promise<string> {
  const scope = await scopeOf(db, lookup);
  // A sentence of a deleted book could outlive it, since no deletion would reach it.
  if (lookup.source && scope.bookId === null) return translate();

  const madeBy = [lookup.engine, (await spanish).version];
  const key = createHash('sha256')
    .update(JSON.stringify([scope, madeBy, lookup.passage]))
    .digest('base64url');
  const cached = await db.SentenceTranslation.findByPk(key, { raw: true });
  if (cached) return cached.translated;

  const translated = await translate();
  const row = { ...scope, key, translated, createdAt: new Date(clock.now()) };
  await db.SentenceTranslation.upsert(row, { returning: false }).catch((error: unknown) =>
    logger.warn({ err: error }, 'A translation was not cached'),
  );
  return translated;
}

/** Deletes translations older than TRANSLATION_LIFETIME_MS, at once and then every hour. */
export function startTranslationSweep({ db, clock, logger }: WorkerContext): Running {
  async function deleteExpiredTranslations() {
    const cutoff = new Date(clock.now() - TRANSLATION_LIFETIME_MS);
    await db.SentenceTranslation.destroy({ where: { createdAt: { [Op.lt]: cutoff } } });
  }
  return repeat(logger, {
    name: 'Sweeping translations',
    everyMs: HOUR_MS,
    run: deleteExpiredTranslations,
  });
}
