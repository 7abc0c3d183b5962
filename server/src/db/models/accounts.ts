import { DataTypes, type Sequelize } from 'sequelize';

import type { Row } from '../row';

export type UserColumns = {
  id: string;
  authSubject: string;
  createdAt: Date;
  country: string | null;
  premiumExpiresAt: Date | null;
  reminderTime: string | null;
};
type UserRow = Row<UserColumns, 'id' | 'country' | 'premiumExpiresAt' | 'reminderTime'>;
type SessionRow = Row<{ tokenHash: string; userId: string; expiresAt: Date }>;

export function defineAccountModels(sequelize: Sequelize) {
  return {
    User: sequelize.define<UserRow>('user', {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      authSubject: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      country: DataTypes.TEXT,
      premiumExpiresAt: DataTypes.DATE,
      reminderTime: DataTypes.TEXT,
    }),
    Session: sequelize.define<SessionRow>('session', {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      expiresAt: DataTypes.DATE,
    }),
  };
}
