import { useAccount } from './use-services';
import { useStore } from './use-store';

export function usePremium(): boolean {
  return useStore(useAccount().premium.active);
}
