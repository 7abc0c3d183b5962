import { randomInt } from 'node:crypto';

import type { SignInGrant } from '@glosa/core/auth';
import { HOUR_MS, MINUTE_MS } from '@glosa/core/time';
import { literal, Op } from 'sequelize';

import type { WorkerContext } from '../context';
import { removeExpiredCounts } from './rate-limits';
import { hashOf, randomSecret } from './secrets';

type Context = Pick<WorkerContext, 'db' | 'clock'>;

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const GRANT_LIFETIME_MS = 2 * MINUTE_MS;

/** What ties an attempt to the app that asked for it. */
export type Client = { codeChallenge: string; redirectUri: string };

// Only the browser holds the key, so a copy of the database cannot be searched for a short code.
const codeHashOf = (key: string, code: string) => hashOf(`${key}:${code}`);

async function removeExpired({ db, clock }: Context): Promise<void> {
  // For an hour, a late reader can still be offered a new code without retyping the address.
  const where = { expiresAt: { [Op.lt]: new Date(clock.now() - HOUR_MS) } };
  await db.SignInAttempt.destroy({ where });
  await db.Session.destroy({ where });
  await removeExpiredCounts(db);
}

export async function startAttempt(
  context: Context,
  client: Client,
  { email, codeLength }: { email: string; codeLength: number },
) {
  await removeExpired(context);
  const key = randomSecret();
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  await context.db.SignInAttempt.create({
    ...client,
    email,
    codeLength,
    keyHash: hashOf(key),
    codeHash: codeHashOf(key, code),
    expiresAt: new Date(context.clock.now() + CODE_MINUTES * MINUTE_MS),
  });
  return { key, code };
}

export async function findAttempt({ db }: Context, client: Client, key: string) {
  const attempt = await db.SignInAttempt.findOne({ where: { ...client, keyHash: hashOf(key) } });
  return attempt && { email: attempt.email, codeLength: attempt.codeLength };
}

/** Each step is one conditional update, so tries at the same moment cannot get round a limit. */
export async function tryCode({ db, clock }: Context, key: string, code: string) {
  const unused = { keyHash: hashOf(key), grantHash: null };
  const [, [attempt]] = await db.SignInAttempt.update(
    { tries: literal('tries + 1') },
    {
      where: {
        ...unused,
        tries: { [Op.lt]: MAX_TRIES },
        expiresAt: { [Op.gt]: new Date(clock.now()) },
      },
      returning: true,
    },
  );
  if (!attempt) return { triesLeft: 0 };
  if (attempt.codeHash !== codeHashOf(key, code)) return { triesLeft: MAX_TRIES - attempt.tries };

  const grant = randomSecret();
  const [granted] = await db.SignInAttempt.update(
    { grantHash: hashOf(grant), expiresAt: new Date(clock.now() + GRANT_LIFETIME_MS) },
    { where: unused },
  );
  return granted ? { grant } : { triesLeft: 0 };
}

/** The address that the grant proves, or null. A wrong verifier uses the grant up too. */
export async function redeemGrant({ db, clock }: Context, grant: SignInGrant) {
  const where = { grantHash: hashOf(grant.code) };
  const attempt = await db.SignInAttempt.findOne({ where });
  if (!attempt || (await db.SignInAttempt.destroy({ where })) === 0) return null;
  const isGood =
    attempt.expiresAt.getTime() > clock.now() &&
    attempt.codeChallenge === hashOf(grant.codeVerifier) &&
    attempt.redirectUri === grant.redirectUri;
  return isGood ? attempt.email : null;
}
