import { DataTypes, type Sequelize } from 'sequelize';

import type { Row } from '../row';

type RevisionColumns = { userId: string; revision: number; lastChangeAt: Date };

/** A library item, position, saved word or fact, in the shape that its rules in core give it. */
type EntryColumns = {
  userId: string;
  collection: string;
  key: string;
  /** The user's revision when it last changed. */
  revision: number;
  entry: unknown;
  /** Set while it counts against a limit. */
  countedSince: Date | null;
  /** Set while a book's removal can be undone. */
  undoUntil: Date | null;
};

export function defineReaderDataModels(sequelize: Sequelize) {
  return {
    ReaderRevision: sequelize.define<Row<RevisionColumns>>('readerRevision', {
      userId: { type: DataTypes.UUID, primaryKey: true },
      revision: DataTypes.INTEGER,
      lastChangeAt: DataTypes.DATE,
    }),
    ReaderEntry: sequelize.define<Row<EntryColumns>>('readerEntry', {
      userId: { type: DataTypes.UUID, primaryKey: true },
      collection: { type: DataTypes.TEXT, primaryKey: true },
      key: { type: DataTypes.TEXT, primaryKey: true },
      revision: DataTypes.INTEGER,
      entry: DataTypes.JSON,
      countedSince: DataTypes.DATE,
      undoUntil: DataTypes.DATE,
    }),
  };
}
