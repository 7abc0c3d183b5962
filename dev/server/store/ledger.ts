import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { DAY_MS } from '@glosa/core/time';
import type { PurchaseVerifier } from '@glosa/server/services';
import { z } from 'zod';

import { PLAN_DAYS, plansIn, type Period } from './prices';

const TRIAL_DAYS = 7;

export const switchesSchema = z.object({
  /** What becomes of a purchase. In an outage, every other call fails too. */
  behaviour: z.enum(['approve', 'cancel', 'decline', 'outage']),
  /** Empty leaves each device its own. */
  region: z.string(),
});

const subscriptionSchema = z.object({
  id: z.string(),
  customer: z.string(),
  proof: z.string(),
  period: z.enum(['month', 'year']),
  expiresAt: z.number(),
  refunded: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const stateSchema = z.object({
  switches: switchesSchema,
  subscriptions: z.array(subscriptionSchema),
});
export type StoreState = z.infer<typeof stateSchema>;

const daysFromNow = (days: number) => Date.now() + days * DAY_MS;

export const eventSchema = z.enum(['renew', 'expire', 'refund']);
const EVENTS = {
  renew: ({ period }: Subscription) => ({
    expiresAt: daysFromNow(PLAN_DAYS[period]),
    refunded: false,
  }),
  expire: () => ({ expiresAt: Date.now() }),
  refund: () => ({ refunded: true }),
};

export const isActive = ({ expiresAt, refunded }: Subscription) =>
  !refunded && expiresAt > Date.now();

/** The dev store's books. They are kept in `file`, or only in memory without one. */
export function openLedger(file?: string) {
  const state: StoreState =
    file && existsSync(file)
      ? stateSchema.parse(JSON.parse(readFileSync(file, 'utf8')))
      : { switches: { behaviour: 'approve', region: '' }, subscriptions: [] };
  const { switches, subscriptions } = state;

  function save(): void {
    if (!file) return;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify(state));
  }

  /** Every question to the store passes through here. */
  function search(matches: (subscription: Subscription) => boolean): Subscription | undefined {
    if (switches.behaviour === 'outage') throw new Error('The dev store is having an outage.');
    return subscriptions.find(matches);
  }
  const activeOf = (customer: string) =>
    search((one) => one.customer === customer && isActive(one));
  const trialDaysOf = (customer: string) =>
    search((one) => one.customer === customer) ? null : TRIAL_DAYS;

  function entitlement(customer: string) {
    const subscription = activeOf(customer);
    return subscription ? { proof: subscription.proof } : null;
  }

  const verifier: PurchaseVerifier = {
    async verify(proof) {
      const found = search((one) => one.proof === proof && !one.refunded);
      return found ? { subscriptionId: found.id, expiresAt: new Date(found.expiresAt) } : null;
    },
  };

  return {
    state,
    verifier,
    entitlement,
    plans: (customer: string, region: string | null) =>
      plansIn(switches.region || region, trialDaysOf(customer)),

    purchase(customer: string, period: Period) {
      if (switches.behaviour === 'cancel') return null;
      if (switches.behaviour === 'decline') throw new Error('The dev store declined the payment.');
      if (!activeOf(customer)) {
        const expiresAt = daysFromNow(trialDaysOf(customer) ?? PLAN_DAYS[period]);
        const [id, proof] = [randomUUID(), randomUUID()];
        subscriptions.unshift({ id, proof, customer, period, expiresAt, refunded: false });
        save();
      }
      return entitlement(customer);
    },

    set(changes: Partial<StoreState['switches']>): void {
      Object.assign(switches, changes);
      save();
    },

    apply(event: z.infer<typeof eventSchema>, id: string): void {
      const subscription = subscriptions.find((one) => one.id === id);
      if (subscription) Object.assign(subscription, EVENTS[event](subscription));
      save();
    },
  };
}

export type Ledger = ReturnType<typeof openLedger>;
