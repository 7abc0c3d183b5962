import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

/** A folder of public books and test sets that may sit beside the checkout. */
export function sharedPath(relative: string): string | undefined {
  const path = fileURLToPath(new URL(`../../../shared/${relative}`, import.meta.url));
  return existsSync(path) ? path : undefined;
}

/** Homebrew and Postgres.app make a role for the user. Other installers make "postgres". */
const role = process.platform === 'darwin' ? userInfo().username : 'postgres';

export const LOCAL_DATABASE_URL = `postgres://${role}@127.0.0.1:5432/glosa_dev`;
