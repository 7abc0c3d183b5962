import { DataTypes, type Sequelize } from 'sequelize';

import type { Row } from '../row';

export type ImportColumns = {
  /** Also the id of its book and library item. */
  id: string;
  userId: string;
  /** When it times out. Null once it is ready or has failed. */
  deadline: Date | null;
};
type PartRow = Row<{ importId: string; index: number; data: Buffer }>;
type CoverRow = Row<{ importId: string; mimeType: string; data: Buffer }>;

export function defineImportModels(sequelize: Sequelize) {
  return {
    Import: sequelize.define<Row<ImportColumns>>('import', {
      id: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      deadline: DataTypes.DATE,
    }),
    ImportPart: sequelize.define<PartRow>('importPart', {
      importId: { type: DataTypes.TEXT, primaryKey: true },
      index: { type: DataTypes.INTEGER, primaryKey: true },
      data: DataTypes.BLOB,
    }),
    ImportCover: sequelize.define<CoverRow>('importCover', {
      importId: { type: DataTypes.TEXT, primaryKey: true },
      mimeType: DataTypes.TEXT,
      data: DataTypes.BLOB,
    }),
  };
}
