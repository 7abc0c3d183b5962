import type { AccountContext } from './context';

export function createPremium(_context: AccountContext) {
  return {};
}
