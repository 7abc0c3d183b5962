import type { AccountContext } from './context';

/** The account's country and reminder. */
export function createProfile(_context: AccountContext) {
  return {};
}
