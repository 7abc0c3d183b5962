import { signInGrantSchema, type NewSession } from '@glosa/core/auth';
import type { IRouter } from 'express';

import { describeUser } from '../account/user';
import type { ApiContext } from '../context';
import { HttpError, parseInput } from '../http/errors';
import { redeemGrant } from './attempts';
import { requireUser, tokenOf } from './identity';
import { signInPageRoutes } from './page-routes';
import { closeSession, openSession } from './sessions';

export function authRoutes(router: IRouter, context: ApiContext): void {
  const { db, clock } = context;
  signInPageRoutes(router, context);

  router.post('/auth/session', async (request, response) => {
    const email = await redeemGrant(context, parseInput(signInGrantSchema, request.body));
    if (!email) throw new HttpError(400, 'invalid-grant', 'That sign-in has expired. Try again.');
    const [user] = await db.User.findCreateFind({
      where: { authSubject: email },
      defaults: { authSubject: email, createdAt: new Date(clock.now()) },
    });
    const token = await openSession(context, user.id);
    response.json({ token, user: describeUser(user, clock) } satisfies NewSession);
  });

  router.delete('/auth/session', async (request, response) => {
    await requireUser(request);
    await closeSession(context, tokenOf(request));
    response.sendStatus(204);
  });
}
