import type { Running } from '@glosa/server/lifecycle';
import type { PurchaseVerifier } from '@glosa/server/services';

type ToolsOptions = { host: string; port: number; print(line: string): void };

export type Tools = Running & { port: number; smtpUrl: string; purchaseVerifier: PurchaseVerifier };

/** The SMTP inbox and the dev store, with their pages at /inbox and /store. */
export async function startTools({ port }: ToolsOptions): Promise<Tools> {
  return {
    port,
    smtpUrl: 'smtp://127.0.0.1:2525',
    purchaseVerifier: { verify: async () => null },
    stop: async () => {},
  };
}
