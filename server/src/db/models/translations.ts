import { DataTypes, type Sequelize } from 'sequelize';

import type { Row } from '../row';

/** A free reader's latest day. */
export type UsageCounterColumns = {
  userId: string;
  timeZone: string;
  resetsAt: Date;
  sentenceTranslations: number;
};

export type SentenceTranslationColumns = {
  /** A hash of the owner, the book and all that the translation was made from. */
  key: string;
  /** Null for a sentence of a catalog book, which all readers share. */
  ownerId: string | null;
  bookId: string | null;
  translated: string;
  createdAt: Date;
};

export function defineTranslationModels(sequelize: Sequelize) {
  return {
    UsageCounter: sequelize.define<Row<UsageCounterColumns>>('usageCounter', {
      userId: { type: DataTypes.UUID, primaryKey: true },
      timeZone: DataTypes.TEXT,
      resetsAt: DataTypes.DATE,
      sentenceTranslations: DataTypes.INTEGER,
    }),
    SentenceTranslation: sequelize.define<Row<SentenceTranslationColumns>>('sentenceTranslation', {
      key: { type: DataTypes.TEXT, primaryKey: true },
      ownerId: DataTypes.UUID,
      bookId: DataTypes.TEXT,
      translated: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    }),
  };
}
