import { DAY_MS, HOUR_MS, MINUTE_MS } from '@glosa/core/time';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database } from '../db/database';
import { hashOf } from './secrets';

type CodeRequest = { email: string; network: string };

type RateLimit = { keyFields: (keyof CodeRequest)[]; points: number; windowMs: number };

const RATE_LIMITS = {
  codesPerClient: { keyFields: ['network'], points: 60, windowMs: HOUR_MS },
  codesPerAddressAndClient: {
    keyFields: ['email', 'network'],
    points: 5,
    windowMs: 15 * MINUTE_MS,
  },
  // Protects the mailbox from flooding. One client can consume only a tenth of it.
  codesPerAddress: { keyFields: ['email'], points: 50, windowMs: 15 * MINUTE_MS },
  shortCodesPerAddress: { keyFields: ['email'], points: 5, windowMs: DAY_MS },
} satisfies Record<string, RateLimit>;
type LimitName = keyof typeof RATE_LIMITS;

/** One IPv6 subscriber controls a whole prefix, commonly a /56. */
export function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/56`).toString();
}

/** The counters are in PostgreSQL, so that they hold across processes. */
function createLimiter(db: Database, name: LimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.sequelize,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: RATE_LIMITS[name].points,
    duration: RATE_LIMITS[name].windowMs / 1000,
  });
}

function getCounterKey(name: LimitName, request: CodeRequest): string {
  return RATE_LIMITS[name].keyFields.map((field) => hashOf(request[field])).join(':');
}

/** Returns the retry delay in milliseconds, which is 0 while `request` is within the limit. */
export async function consumeQuota(
  db: Database,
  name: LimitName,
  request: CodeRequest,
): Promise<number> {
  const counter = await createLimiter(db, name).penalty(getCounterKey(name, request));
  return counter.consumedPoints > RATE_LIMITS[name].points ? counter.msBeforeNext : 0;
}

/** Reverts one `consumeQuota` call on each limit that is keyed by the address. */
export async function refundAddressQuotas(db: Database, request: CodeRequest): Promise<void> {
  const names: LimitName[] = [
    'codesPerAddressAndClient',
    'codesPerAddress',
    'shortCodesPerAddress',
  ];
  for (const name of names) await createLimiter(db, name).reward(getCounterKey(name, request));
}

/** A stored key is `name:emailHash` or `name:emailHash:networkHash`. */
export async function resetAddressQuotas(db: Database, email: string): Promise<void> {
  await db.sequelize.query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = $1", {
    bind: [hashOf(email)],
  });
}

/** The limits share one table, and the library keeps time by the system's clock. */
export async function removeExpiredCounts(db: Database): Promise<void> {
  await db.sequelize.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] });
}
