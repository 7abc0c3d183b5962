import { ApiError } from '@/api/client';

export type Problem = 'offline' | 'not-in-your-country' | 'missing' | 'failed';

/** Any error but the API's is a fault in Glosa, and is reported. */
export function problemOf(error: unknown, report: (error: unknown) => void): Problem {
  if (!(error instanceof ApiError)) {
    report(error);
    return 'failed';
  }
  if (error.code === 'offline' || error.code === 'not-in-your-country') return error.code;
  return error.status === 404 ? 'missing' : 'failed';
}

export function isStale(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'stale-version';
}
