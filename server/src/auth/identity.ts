import type { Request, RequestHandler } from 'express';

import type { ApiContext } from '../context';
import type { UserColumns } from '../db/models/accounts';
import { HttpError } from '../http/errors';
import { authenticateToken } from './sessions';

const lookups = new WeakMap<Request, () => Promise<UserColumns | null>>();

export const tokenOf = (request: Request) =>
  request.headers.authorization?.replace(/^Bearer /, '') ?? '';

/** The session is read only when a route asks, so that word taps cost no query. */
export function identifyUser(context: ApiContext): RequestHandler {
  return (request, _response, next) => {
    const token = tokenOf(request);
    let user: Promise<UserColumns | null> | undefined;
    if (token) lookups.set(request, () => (user ??= authenticateToken(context, token)));
    next();
  };
}

/** Null for a guest. A token that is no longer good is a 401. */
export async function userOrGuest(request: Request): Promise<UserColumns | null> {
  return lookups.has(request) ? requireUser(request) : null;
}

export async function requireUser(request: Request): Promise<UserColumns> {
  const user = await lookups.get(request)?.();
  if (!user) throw new HttpError(401, 'sign-in-required', 'Sign in to go on.');
  return user;
}
