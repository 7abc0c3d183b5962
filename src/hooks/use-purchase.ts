import { useState } from 'react';

import type { Account } from '@/services/compose';
import type { PurchaseOutcome } from '@/services/premium';

import { useGate } from './use-gate';
import { useAccount } from './use-services';

type Action = 'purchase' | 'restore';

export function usePurchase() {
  const { requireAccount } = useGate();
  const { mode } = useAccount();
  const [state, setState] = useState<{ busy?: Action; outcome?: PurchaseOutcome }>({});

  async function run(busy: Action, act: (premium: Account['premium']) => Promise<PurchaseOutcome>) {
    if (state.busy) return;
    setState({ busy });
    const premium = (await requireAccount('premium'))?.premium;
    // A guest may have signed in to an account that has paid already.
    if (mode !== 'signed-in') await premium?.refresh();
    setState(premium && !premium.active.get() ? { outcome: await act(premium) } : {});
  }

  return {
    ...state,
    purchase: (planId: string) => run('purchase', (premium) => premium.purchase(planId)),
    restore: () => run('restore', (premium) => premium.restore()),
  };
}
