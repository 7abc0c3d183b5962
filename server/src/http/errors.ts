import type { ApiErrorBody } from '@glosa/core/api-error';
import type { Logger } from 'pino';
import type { ErrorRequestHandler } from 'router';
import { ConnectionError } from 'sequelize';
import { z } from 'zod';

import { sendJson } from './send-json';

/** A refusal that a route means to give. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const notFound = (what: string) =>
  new HttpError(404, 'not-found', `There is no such ${what}.`);

/** Checks what a client sent. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new HttpError(400, 'invalid-request', z.prettifyError(result.error));
}

// Express and its body parsers mark a client's fault with a status.
const clientFaultSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const { data: fault } = clientFaultSchema.safeParse(error);
  if (fault) return new HttpError(fault.status, 'invalid-request', fault.message);
  return error instanceof ConnectionError
    ? new HttpError(503, 'unavailable', 'Glosa is briefly unavailable. Try again in a moment.')
    : new HttpError(500, 'server-error', 'Something went wrong on our side. Try again.');
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const { status, code, message } = toHttpError(error);
    if (status >= 500 && !(error instanceof HttpError))
      logger.error({ err: error }, 'A request failed');
    if (response.headersSent) return next(error);
    sendJson(response, status, JSON.stringify({ code, message } satisfies ApiErrorBody));
  };
}
