import type { AccountContext } from '../context';

export function createTranslations(_context: AccountContext) {
  return {};
}

export type Translations = ReturnType<typeof createTranslations>;
