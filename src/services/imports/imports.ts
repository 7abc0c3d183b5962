import type { AccountContext } from '../context';
import type { UserData } from '../user-data/user-data';
import { createUploads } from './uploads';

export function createImports(
  context: AccountContext,
  userData: Pick<UserData, 'library' | 'sync'>,
) {
  return createUploads(context, (item) => userData.library.receive(item));
}
