import { entitlementReportSchema } from '@glosa/core/premium';
import type { IRouter } from 'express';

import { describePremium } from '../account/user';
import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { parseInput } from '../http/errors';
import { checkEntitlement } from './subscriptions';

export function premiumRoutes(router: IRouter, context: ApiContext): void {
  router.post('/entitlement', async (request, response) => {
    const user = await requireUser(request);
    const { proof } = parseInput(entitlementReportSchema, request.body);
    response.json(describePremium(await checkEntitlement(context, user, proof), context.clock));
  });
}
