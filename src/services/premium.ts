import type { User } from '@glosa/core/account';
import { hasPremium } from '@glosa/core/limits';
import type { PremiumStatus } from '@glosa/core/premium';
import { DAY_MS } from '@glosa/core/time';
import { z } from 'zod';

import { reportEntitlement } from '@/api/account';
import { ApiError } from '@/api/client';
import { storedRecord } from '@/db/record';
import { createStore, type Store } from '@/stores/store';
import type { Entitlement } from '@/types/billing';
import { createTurns } from '@/utils/turns';

import type { AccountContext } from './context';
import { keepFresh } from './keep-fresh';

const REFUSALS = ['proof-rejected', 'proof-taken'];

/** The server has judged the proof, so sending it again would change nothing. */
export const isProofRefused = (error: unknown): error is ApiError =>
  error instanceof ApiError && REFUSALS.includes(error.code);

/** Follows the account, and turns false by itself when the paid time runs out. */
function watchPremium({ device, user, onClose }: AccountContext, onLapse: () => void) {
  const isActive = (reader: User | null) =>
    reader?.isPremium === true && hasPremium(reader, device.clock.now());
  const active = createStore(false);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(): void {
    clearTimeout(timer);
    active.set(isActive(user.get()));
    const end = user.get()?.premiumExpiresAt;
    if (!active.get() || !end) return;
    // A timer overflows after 24 days.
    const wait = Math.min(Date.parse(end) - device.clock.now(), DAY_MS);
    timer = setTimeout(() => {
      update();
      if (!active.get()) onLapse();
    }, wait);
  }

  update();
  onClose(user.subscribe(update));
  onClose(device.onResume(update));
  onClose(() => clearTimeout(timer));
  return active;
}

export function createPremium(context: AccountContext) {
  const { device, api, user } = context;
  const unreported = storedRecord(context.storage, 'unreported-proof', z.string());
  const inTurn = createTurns();

  async function receive(status: Partial<PremiumStatus>): Promise<void> {
    const current = user.get();
    if (current) await context.receiveUser({ ...current, ...status });
  }

  async function report(proof: string | null): Promise<void> {
    const settle = async () => proof && (await unreported.read()) === proof && unreported.remove();
    try {
      await inTurn(async () => receive(await reportEntitlement(api, { proof })));
    } catch (error) {
      if (isProofRefused(error)) await settle();
      throw error;
    }
    await settle();
  }

  async function currentProof(): Promise<string | null> {
    const fromStore = async () => (await device.billing?.getEntitlement())?.proof ?? null;
    // With the store down, the server still says what has been paid for.
    return (await unreported.read()) ?? fromStore().catch(() => null);
  }

  const refresh = keepFresh(context, async () => {
    await report(await currentProof()).catch((error: unknown) => {
      if (!isProofRefused(error)) throw error;
      return report(null);
    });
  });
  const active: Store<boolean> = watchPremium(context, refresh);

  return {
    active,
    refresh,

    /** Has the server verify a purchase. If it cannot be asked now, it is asked again later. */
    async claim({ proof }: Entitlement): Promise<void> {
      await unreported.write(proof).catch(device.reportError);
      await report(proof);
    },

    /** The server answered 402, which outranks what the phone believed. */
    async recheck(): Promise<void> {
      if (!active.get()) return;
      await receive({ isPremium: false }).catch(device.reportError);
      await refresh();
    },
  };
}
