import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { StartupError } from '../startup-error';

type Address = { host: string; port: number; setting: string };

/** Resolves to the port in use, which the system picks when `port` is 0. */
export async function listen(server: Server, { host, port, setting }: Address): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartupError(
      `Port ${port} is taken: stop the program that uses it, or set ${setting} to a free port.`,
    );
  }
  return (server.address() as AddressInfo).port;
}
