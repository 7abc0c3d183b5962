import type { Account } from '@/services/compose';
import type { PaywallReason, SignInReason } from '@/types/navigation';

import { useServices } from './use-services';

/**
 * Each resolves at once when the reader already qualifies. Otherwise it opens a screen over the
 * current one, and resolves when that closes: to the account to go on with, or to null.
 */
export type Gate = {
  requireAccount(reason: SignInReason): Promise<Account | null>;
  requirePremium(reason: PaywallReason): Promise<Account | null>;
};

export function useGate(): Gate {
  const { currentAccount } = useServices();
  return { requireAccount: currentAccount, requirePremium: currentAccount };
}
