import type { User } from '@glosa/core/account';
import { hasPremium } from '@glosa/core/limits';
import { DAY_MS } from '@glosa/core/time';
import { z } from 'zod';

import { reportEntitlement } from '@/api/account';
import { ApiError } from '@/api/client';
import { createMirroredRecord, storedRecord } from '@/db/record';
import { createStore, type Store } from '@/stores/store';
import type { Entitlement } from '@/types/billing';
import { createTurns } from '@/utils/turns';

import type { AccountContext } from './context';
import { keepFresh } from './keep-fresh';
import type { UserData } from './user-data/user-data';

/** After one of these, sending the proof again would change nothing. */
const REFUSALS = ['proof-rejected', 'proof-taken'] as const;

const refusalOf = (error: unknown) =>
  REFUSALS.find((code) => error instanceof ApiError && error.code === code);

/** "unconfirmed" is paid for, and waits for the server. */
export type PurchaseOutcome =
  'active' | 'cancelled' | 'nothing' | 'store-failed' | 'unconfirmed' | (typeof REFUSALS)[number];

/** Follows the account, and turns false by itself when the paid time runs out. */
function watchPremium(
  { device, user, onClose }: AccountContext,
  sync: UserData['sync'],
  onLapse: () => void,
) {
  const isActive = (reader: User | null) =>
    reader?.isPremium === true && hasPremium(reader, sync.clock.now());
  const active = createStore(false);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(): void {
    clearTimeout(timer);
    active.set(isActive(user.get()));
    const end = user.get()?.premiumExpiresAt;
    if (!active.get() || !end) return;
    // A timer overflows after 24 days.
    const wait = Math.min(Date.parse(end) - sync.clock.now(), DAY_MS);
    timer = setTimeout(() => {
      update();
      if (!active.get()) onLapse();
    }, wait);
  }

  update();
  onClose(user.subscribe(update));
  onClose(device.onResume(update));
  // A sync corrects the phone's clock.
  onClose(sync.status.subscribe(update));
  onClose(() => clearTimeout(timer));
  return active;
}

export function createPremium(context: AccountContext, { sync }: UserData) {
  const { device, api, updateUser } = context;
  const unreported = createMirroredRecord(context.storage, 'unreported-proof', z.string());
  const reported = storedRecord(context.storage, 'reported-proof', z.string().nullable());
  const inTurn = createTurns();

  async function report(proof: string | null): Promise<void> {
    const settle = async () => proof && (await unreported.read()) === proof && unreported.remove();
    try {
      await inTurn(async () => updateUser(await reportEntitlement(api, { proof })));
    } catch (error) {
      if (refusalOf(error)) await settle();
      throw error;
    }
    await settle();
  }

  /** The store is asked each time, and the server only when the store's answer is news. */
  async function exchange(inDoubt: boolean): Promise<void> {
    const fromStore = async () => (await device.billing?.getEntitlement())?.proof ?? null;
    const [waiting, known] = await Promise.all([unreported.read(), reported.read()]);
    // With the store down, the server still says what has been paid for.
    const proof = waiting ?? (await fromStore().catch(() => undefined));
    if (proof === undefined) return inDoubt ? report(null) : undefined;
    // A renewal can keep its proof.
    const isNews = waiting !== null || proof !== known || (proof !== null && !active.get());
    if (!inDoubt && !isNews) return;

    await report(proof).catch((error: unknown) => {
      if (!refusalOf(error)) throw error;
      return report(null);
    });
    if (proof !== known) await reported.write(proof);
  }

  const refresh = keepFresh(context, sync, { fields: ['isPremium', 'premiumExpiresAt'], exchange });
  const active: Store<boolean> = watchPremium(context, sync, refresh);

  async function claim({ proof }: Entitlement): Promise<PurchaseOutcome> {
    await unreported.write(proof).catch(device.reportError);
    try {
      await report(proof);
      await reported.write(proof).catch(device.reportError);
      return active.get() ? 'active' : 'nothing';
    } catch (error) {
      void refresh();
      return refusalOf(error) ?? 'unconfirmed';
    }
  }

  async function obtain(
    fromStore: Promise<Entitlement | null> | undefined,
    withNone: PurchaseOutcome,
  ): Promise<PurchaseOutcome> {
    const entitlement = await fromStore?.catch(() => undefined);
    if (entitlement === undefined) return 'store-failed';
    return entitlement ? claim(entitlement) : withNone;
  }

  return {
    active,
    refresh,
    purchase: (planId: string) => obtain(device.billing?.purchase(planId), 'cancelled'),
    restore: () => obtain(device.billing?.restore(), 'nothing'),

    /** The server answered 402, which outranks what the phone believed. */
    async recheck(): Promise<void> {
      if (!active.get()) return;
      await updateUser({ isPremium: false }).catch(device.reportError);
      await refresh();
    },
  };
}
