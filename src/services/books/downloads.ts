import type { AccountContext } from '../context';
import type { Translations } from '../translations/translations';
import type { UserData } from '../user-data/user-data';
import type { Books } from './books';

type Parts = Pick<UserData, 'library'> & { books: Books; translations: Translations };

export function createDownloads(_context: AccountContext, _parts: Parts) {
  return {};
}
