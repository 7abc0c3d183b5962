import type { Logger } from 'pino';

/** Says in one line what could not be had, if anything, and how to get it. */
export function reportMissingContent(
  logger: Logger,
  { classics = 0, reference }: { classics?: number; reference: boolean },
): void {
  const missing = [
    classics > 0 && `${classics} of the classics`,
    reference && 'the reference dictionary',
  ].filter(Boolean);
  if (missing.length === 0) return;
  logger.warn(
    `Running without ${missing.join(' and ')}. To get what is missing, start again with a network connection and CONTENT_DOWNLOADS on, or set CONTENT_MIRROR to a folder that holds the files.`,
  );
}
