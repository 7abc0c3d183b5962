import { destination, pino, type Logger } from 'pino';

import type { ContentSettings } from './settings';

/** Database errors carry their query's values, which are readers' data, so fields are picked. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

/** Logs go to standard error, which leaves standard output to a command's result. */
export function createLogger(
  settings: Pick<ContentSettings, 'LOG_LEVEL'>,
  stream: { write(line: string): void } = destination(2),
): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, stream);
}
