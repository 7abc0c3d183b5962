import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { use } from 'react';

import type { Account } from '@/services/compose';
import type { PaywallReason, RootParams, SignInReason } from '@/types/navigation';

import { useServices } from './use-services';

/**
 * Each resolves at once when the reader already qualifies. Otherwise it opens a screen over the
 * current one, and resolves when that closes: to the account to go on with, or to null.
 */
export type Gate = {
  requireAccount(reason: SignInReason): Promise<Account | null>;
  /** Pass `refused` after a 402, when the phone may be wrong to think that it is premium. */
  requirePremium(reason: PaywallReason, options?: { refused: boolean }): Promise<Account | null>;
};

const SIGN_IN_REASONS: Record<PaywallReason, SignInReason> = {
  words: 'save-word',
  sentences: 'sentence',
  import: 'import',
  settings: 'premium',
};

/** Resolves when the screen closes. False if it was open already, so a double tap acts once. */
function visit<Name extends 'SignInPrompt' | 'Paywall'>(
  root: NavigationContainerRef<ParamListBase>,
  name: Name,
  params: RootParams[Name],
): Promise<boolean> {
  const isOpen = () => root.getRootState()?.routes.some((route) => route.name === name);
  if (isOpen()) return Promise.resolve(false);
  root.navigate<string>(name, params);
  return new Promise((resolve) => {
    const stop = root.addListener('state', () => {
      if (isOpen()) return;
      stop();
      resolve(true);
    });
  });
}

export function useGate(): Gate {
  const { currentAccount } = useServices();
  const root = use(NavigationContainerRefContext);
  if (!root) throw new Error('useGate was called outside the navigator.');

  const requireAccount: Gate['requireAccount'] = async (reason) => {
    const signedIn = (await currentAccount()).mode === 'signed-in';
    if (!signedIn && !(await visit(root, 'SignInPrompt', { reason }))) return null;
    const account = await currentAccount();
    return account.mode === 'signed-in' ? account : null;
  };

  const requirePremium: Gate['requirePremium'] = async (reason, options) => {
    const account = await requireAccount(SIGN_IN_REASONS[reason]);
    if (!account) return null;
    const { active, recheck } = account.premium;
    if (options?.refused) await recheck();
    if (!active.get() && !(await visit(root, 'Paywall', { reason }))) return null;
    return active.get() ? account : null;
  };

  return { requireAccount, requirePremium };
}
