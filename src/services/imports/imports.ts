import type { AccountContext } from '../context';
import type { UserData } from '../user-data/user-data';

export function createImports(
  _context: AccountContext,
  _userData: Pick<UserData, 'library' | 'sync'>,
) {
  return {};
}
