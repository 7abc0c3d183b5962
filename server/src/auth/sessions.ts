import { createHash, randomBytes } from 'node:crypto';

import { DAY_MS } from '@glosa/core/time';

import type { WorkerContext } from '../context';
import type { UserColumns } from '../db/models/accounts';

type Context = Pick<WorkerContext, 'db' | 'clock'>;

const SESSION_LIFETIME_MS = 180 * DAY_MS;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(clock.now() + SESSION_LIFETIME_MS);
  await db.Session.create({ tokenHash: hashOf(token), userId, expiresAt });
  return token;
}

export async function userOfToken(
  { db, clock }: Context,
  token: string,
): Promise<UserColumns | null> {
  const session = await db.Session.findByPk(hashOf(token));
  if (!session || session.expiresAt.getTime() <= clock.now()) return null;
  return db.User.findByPk(session.userId, { raw: true });
}
