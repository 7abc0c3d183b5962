import type { BookOutline } from '@glosa/core/book';
import type { CatalogBook } from '@glosa/core/catalog';
import { DataTypes, type Sequelize } from 'sequelize';

import type { Row } from '../row';

export type BookColumns = {
  id: string;
  /** Null for a catalog book. */
  ownerId: string | null;
  contentVersion: number;
  analysisVersion: string;
  /** Whether the reference dictionary took part in the analysis. */
  hasReference: boolean;
  wordCount: number;
  sentenceCount: number;
  chapterCount: number;
  bandCounts: number[];
  outline: Omit<BookOutline, 'id' | 'contentVersion'>;
  /** Gzipped JSON, as are `lookupKeys` and a chunk's `data`. */
  source: Buffer;
  lookupKeys: Buffer;
};

type ChunkColumns = {
  bookId: string;
  index: number;
  contentVersion: number;
  chapter: number;
  data: Buffer;
};

/** The first year in which a book is out of copyright, by country. */
export type FreeFrom = { countries: Record<string, number>; elsewhere: number };

export type CatalogEntryColumns = Pick<
  CatalogBook,
  'id' | 'title' | 'author' | 'description' | 'kind' | 'edition' | 'firstPublished'
> & {
  freeFrom: FreeFrom;
  position: number;
  /** A hash of all that the book's text was made from. Null when the manifest did not make it. */
  fingerprint: string | null;
};

export function defineBookModels(sequelize: Sequelize) {
  return {
    Book: sequelize.define<Row<BookColumns>>(
      'book',
      {
        id: { type: DataTypes.TEXT, primaryKey: true },
        ownerId: DataTypes.UUID,
        contentVersion: DataTypes.INTEGER,
        analysisVersion: DataTypes.TEXT,
        hasReference: DataTypes.BOOLEAN,
        wordCount: DataTypes.INTEGER,
        sentenceCount: DataTypes.INTEGER,
        chapterCount: DataTypes.INTEGER,
        bandCounts: DataTypes.ARRAY(DataTypes.INTEGER),
        outline: DataTypes.JSON,
        source: DataTypes.BLOB,
        lookupKeys: DataTypes.BLOB,
      },
      { defaultScope: { attributes: { exclude: ['source', 'lookupKeys'] } } },
    ),
    BookChunk: sequelize.define<Row<ChunkColumns>>('bookChunk', {
      bookId: { type: DataTypes.TEXT, primaryKey: true },
      index: { type: DataTypes.INTEGER, primaryKey: true },
      contentVersion: DataTypes.INTEGER,
      chapter: DataTypes.INTEGER,
      data: DataTypes.BLOB,
    }),
    CatalogEntry: sequelize.define<Row<CatalogEntryColumns, 'fingerprint'>>('catalogEntry', {
      id: { type: DataTypes.TEXT, primaryKey: true },
      title: DataTypes.TEXT,
      author: DataTypes.TEXT,
      description: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      edition: DataTypes.TEXT,
      firstPublished: DataTypes.INTEGER,
      freeFrom: DataTypes.JSONB,
      position: DataTypes.INTEGER,
      fingerprint: DataTypes.TEXT,
    }),
  };
}
