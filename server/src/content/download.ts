import type { Logger } from 'pino';

const STALL_MS = 15_000;
const PROGRESS_EVERY_MS = 3000;
const UNREACHABLE_FOR_MS = 60_000;

/** Spares a machine with no network one timeout for each of its missing files. */
const unreachableUntil = new Map<string, number>();

const kilobytes = (bytes: number) => `${Math.ceil(bytes / 1024)} KB`;

async function request(url: string, signal: AbortSignal): Promise<AsyncIterable<Uint8Array>> {
  const { origin } = new URL(url);
  if (Date.now() < (unreachableUntil.get(origin) ?? 0)) throw new Error(`${origin} is unreachable`);
  const response = await fetch(url, { signal }).catch((error: unknown) => {
    unreachableUntil.set(origin, Date.now() + UNREACHABLE_FOR_MS);
    throw error;
  });
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
  return response.body;
}

/** Logs its progress. A slow download may take as long as it needs, but a stalled one fails. */
export async function download(url: string, name: string, logger: Logger): Promise<Buffer> {
  const controller = new AbortController();
  const stall = setTimeout(() => controller.abort(), STALL_MS);
  const parts: Uint8Array[] = [];
  let received = 0;
  let reportedAt = 0;
  try {
    for await (const part of await request(url, controller.signal)) {
      stall.refresh();
      parts.push(part);
      received += part.length;
      if (Date.now() - reportedAt < PROGRESS_EVERY_MS) continue;
      reportedAt = Date.now();
      logger.info(`Downloading ${name} (${kilobytes(received)} so far)`);
    }
  } finally {
    clearTimeout(stall);
  }
  logger.info(`Downloaded ${name} (${kilobytes(received)})`);
  return Buffer.concat(parts);
}
