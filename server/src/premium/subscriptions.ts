import { setTimeout } from 'node:timers/promises';

import { HOUR_MS } from '@glosa/core/time';
import { Op } from 'sequelize';

import type { ApiContext } from '../context';
import type { UserColumns } from '../db/models/accounts';
import { HttpError } from '../http/errors';

type Context = Pick<ApiContext, 'db' | 'clock' | 'logger' | 'purchaseVerifier'>;

const STORE_TIMEOUT_MS = 5000;
const RECHECK_MS = HOUR_MS;

/** What the store says of one subscription. */
type Verdict = { id: string; proof: string; expiresAt: Date };

async function giveUpOnStore(): Promise<never> {
  await setTimeout(STORE_TIMEOUT_MS, null, { ref: false });
  throw new Error('The store did not answer in time.');
}

async function askStore({ purchaseVerifier, logger }: Context, proof: string) {
  if (!purchaseVerifier) return 'unavailable';
  try {
    const purchase = await Promise.race([purchaseVerifier.verify(proof), giveUpOnStore()]);
    if (!purchase) return 'rejected';
    return { id: purchase.subscriptionId, proof, expiresAt: purchase.expiresAt };
  } catch (error) {
    logger.warn({ err: error }, 'The store could not verify a purchase');
    return 'unavailable';
  }
}

async function verifyNew(context: Context, proof: string): Promise<Verdict> {
  const answer = await askStore(context, proof);
  if (answer === 'rejected') {
    throw new HttpError(422, 'proof-rejected', 'The store did not confirm this purchase.');
  }
  if (answer === 'unavailable') {
    throw new HttpError(503, 'store-unavailable', 'The store cannot be reached just now.');
  }
  return answer;
}

/** Finds renewals and refunds, whichever phone asks. An outage gives no verdict. */
async function verifyHeld(context: Context, userId: string, known: Verdict[]): Promise<Verdict[]> {
  const held = await context.db.Subscription.findAll({
    where: { userId, id: { [Op.notIn]: known.map(({ id }) => id) } },
  });
  const verdicts = held.map(async ({ id, proof, expiresAt }) => {
    const answer = await askStore(context, proof);
    if (answer === 'unavailable') return [];
    const endedAt = new Date(Math.min(expiresAt.getTime(), context.clock.now()));
    return [{ id, proof, expiresAt: answer === 'rejected' ? endedAt : answer.expiresAt }];
  });
  return (await Promise.all(verdicts)).flat();
}

function record({ db }: Context, userId: string, verdicts: Verdict[]): Promise<Date | null> {
  return db.sequelize.transaction(async (transaction) => {
    // The lock keeps two phones' reports from mixing.
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const user = await db.User.findByPk(userId, { transaction, lock });
    if (!user) return null;

    const rows = verdicts.map((verdict) => ({ ...verdict, userId }));
    await db.Subscription.bulkCreate(rows, { ignoreDuplicates: true, transaction });
    for (const { id, ...fields } of verdicts) {
      const [owned] = await db.Subscription.update(fields, { where: { id, userId }, transaction });
      if (!owned) {
        const message = 'This subscription belongs to another Glosa account. Sign in to that one.';
        throw new HttpError(409, 'proof-taken', message);
      }
    }

    const last = await db.Subscription.findOne({
      where: { userId },
      order: [['expiresAt', 'DESC']],
      transaction,
    });
    await user.update({ premiumExpiresAt: last?.expiresAt }, { transaction });
    return user.premiumExpiresAt;
  });
}

/** Brings the account's premium into line with the store, and says when it ends. */
export async function checkEntitlement(
  context: Context,
  user: { id: string; premiumExpiresAt: Date | null },
  proof: string | null,
): Promise<Date | null> {
  const offered = proof === null ? [] : [await verifyNew(context, proof)];
  const verdicts = [...offered, ...(await verifyHeld(context, user.id, offered))];
  return verdicts.length > 0 ? record(context, user.id, verdicts) : user.premiumExpiresAt;
}

/** The same, if the last such check is old. A refund thus counts even when no phone reports it. */
export async function checkEntitlementIfDue(context: Context, user: UserColumns) {
  const now = context.clock.now();
  const isRecent = now - (user.premiumCheckedAt?.getTime() ?? 0) < RECHECK_MS;
  if (!user.premiumExpiresAt || isRecent) return user.premiumExpiresAt;
  // Noted first, so that a store's outage slows one sync and not every one.
  await context.db.User.update({ premiumCheckedAt: new Date(now) }, { where: { id: user.id } });
  return checkEntitlement(context, user, null);
}
