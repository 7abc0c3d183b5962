import { DAY_MS } from '@glosa/core/time';

import type { WorkerContext } from '../context';
import type { UserColumns } from '../db/models/accounts';
import { hashOf, randomSecret } from './secrets';

type Context = Pick<WorkerContext, 'db' | 'clock'>;

/** Counted from the last day on which the session was used. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomSecret();
  const expiresAt = new Date(clock.now() + SESSION_LIFETIME_MS);
  await db.Session.create({ tokenHash: hashOf(token), userId, expiresAt });
  return token;
}

/** Every authenticated request runs this, and a model query with `include` costs far more CPU time. */
const RENEW_SESSION_AND_SELECT_USER = `
  WITH renewal AS (
    UPDATE sessions SET expires_at = $renewedExpiry
    WHERE token_hash = $tokenHash AND expires_at > $now AND expires_at < $renewalThreshold
  )
  SELECT users.* FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE token_hash = $tokenHash AND expires_at > $now`;

/** Resolves to null for an unknown or expired token. Renews the session at most once a day. */
export async function authenticateToken(
  { db, clock }: Context,
  token: string,
): Promise<UserColumns | null> {
  const now = clock.now();
  const user = await db.sequelize.query(RENEW_SESSION_AND_SELECT_USER, {
    bind: {
      tokenHash: hashOf(token),
      now: new Date(now),
      renewedExpiry: new Date(now + SESSION_LIFETIME_MS),
      renewalThreshold: new Date(now + SESSION_LIFETIME_MS - DAY_MS),
    },
    model: db.User,
    mapToModel: true,
    plain: true,
  });
  return user?.get() ?? null;
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.Session.destroy({ where: { tokenHash: hashOf(token) } });
}
