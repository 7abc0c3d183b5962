import type { AccountContext } from './context';

export function createCatalog(_context: AccountContext) {
  return {};
}
