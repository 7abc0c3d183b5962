import type { User } from '@glosa/core/account';
import { hasPremium } from '@glosa/core/limits';
import type { PremiumStatus } from '@glosa/core/premium';
import type { Clock } from '@glosa/core/time';

import type { UserColumns } from '../db/models/accounts';

export function describePremium(premiumExpiresAt: Date | null, clock: Clock): PremiumStatus {
  return {
    isPremium: hasPremium({ premiumExpiresAt }, clock.now()),
    premiumExpiresAt: premiumExpiresAt?.toISOString() ?? null,
  };
}

export function describeUser(user: UserColumns, clock: Clock): User {
  const { id, authSubject, country, reminderTime } = user;
  return {
    id,
    authSubject,
    country,
    reminderTime,
    createdAt: user.createdAt.toISOString(),
    ...describePremium(user.premiumExpiresAt, clock),
  };
}
