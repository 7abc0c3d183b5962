import { MAX_FACTS } from '@glosa/core/sync/changes';
import { factRules } from '@glosa/core/sync/fact-rules';
import { factRequestSchema, syncRequestSchema, type SyncPage } from '@glosa/core/sync/requests';
import type { IRouter } from 'express';

import { describePremium } from '../account/user';
import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { HttpError, parseInput } from '../http/errors';
import { checkEntitlementIfDue } from '../premium/subscriptions';
import { applyChange, counted } from './entries';
import { readPage } from './pull';

export function syncRoutes(router: IRouter, context: ApiContext): void {
  router.get('/sync', async (request, response) => {
    const user = await requireUser(request);
    const { since } = parseInput(syncRequestSchema, request.query);
    const premium = describePremium(await checkEntitlementIfDue(context, user), context.clock);
    const page: SyncPage = {
      ...(await readPage(context, user.id, since)),
      account: { ...premium, reminderTime: user.reminderTime },
    };
    response.json(page);
  });

  router.put('/facts/:key', async (request, response) => {
    const user = await requireUser(request);
    const fact = parseInput(factRequestSchema, { ...request.body, ...request.params });
    await applyChange(
      context,
      { userId: user.id, rules: factRules },
      { kind: 'set-fact', ...fact },
      async ({ before }, transaction) => {
        if (before && before.value !== null) return;
        const where = counted(user.id, factRules);
        if ((await context.db.ReaderEntry.count({ where, transaction })) < MAX_FACTS) return;
        throw new HttpError(422, 'too-many-facts', 'Your account has no room for more progress.');
      },
    );
    response.sendStatus(204);
  });
}
