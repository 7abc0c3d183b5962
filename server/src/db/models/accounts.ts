import { DataTypes, type Sequelize } from 'sequelize';

import type { Row } from '../row';

export type UserColumns = {
  id: string;
  authSubject: string;
  createdAt: Date;
  country: string | null;
  premiumExpiresAt: Date | null;
  premiumCheckedAt: Date | null;
  reminderTime: string | null;
  reminderUpdatedAt: Date | null;
};
type UserRow = Row<UserColumns, Exclude<keyof UserColumns, 'authSubject' | 'createdAt'>>;

type SessionRow = Row<{ tokenHash: string; userId: string; expiresAt: Date }> & { user?: UserRow };

type SignInAttemptRow = Row<
  {
    keyHash: string;
    email: string;
    codeHash: string;
    codeLength: number;
    tries: number;
    codeChallenge: string;
    redirectUri: string;
    /** Set once the mailed code has been entered. */
    grantHash: string | null;
    expiresAt: Date;
  },
  'tries' | 'grantHash'
>;

/** `id` is the store's, which is what ties a purchase to one account. */
type SubscriptionRow = Row<{ id: string; userId: string; proof: string; expiresAt: Date }>;

export function defineAccountModels(sequelize: Sequelize) {
  const User = sequelize.define<UserRow>('user', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    authSubject: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    country: DataTypes.TEXT,
    premiumExpiresAt: DataTypes.DATE,
    premiumCheckedAt: DataTypes.DATE,
    reminderTime: DataTypes.TEXT,
    reminderUpdatedAt: DataTypes.DATE,
  });
  const Session = sequelize.define<SessionRow>('session', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
  });
  Session.belongsTo(User);

  return {
    User,
    Session,
    SignInAttempt: sequelize.define<SignInAttemptRow>('signInAttempt', {
      keyHash: { type: DataTypes.TEXT, primaryKey: true },
      email: DataTypes.TEXT,
      codeHash: DataTypes.TEXT,
      codeLength: DataTypes.INTEGER,
      tries: { type: DataTypes.INTEGER, defaultValue: 0 },
      codeChallenge: DataTypes.TEXT,
      redirectUri: DataTypes.TEXT,
      grantHash: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    }),
    Subscription: sequelize.define<SubscriptionRow>('subscription', {
      id: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      proof: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    }),
  };
}
