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

export async function userOfToken(
  { db, clock }: Context,
  token: string,
): Promise<UserColumns | null> {
  const session = await db.Session.findByPk(hashOf(token), { include: db.User });
  if (!session?.user) return null;
  const remaining = session.expiresAt.getTime() - clock.now();
  if (remaining <= 0) return null;
  if (remaining < SESSION_LIFETIME_MS - DAY_MS) {
    await session.update({ expiresAt: new Date(clock.now() + SESSION_LIFETIME_MS) });
  }
  return session.user.get();
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.Session.destroy({ where: { tokenHash: hashOf(token) } });
}
