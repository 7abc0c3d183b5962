import { accountChangeSchema, deletionQuerySchema, type AccountChange } from '@glosa/core/account';
import type { IRouter } from 'express';
import { Op } from 'sequelize';

import { requireUser } from '../auth/identity';
import type { ApiContext } from '../context';
import { parseInput } from '../http/errors';
import { deleteAccount, wasDeleted } from './deletion';
import { describeUser } from './user';

async function changeAccount({ db, clock }: ApiContext, id: string, change: AccountChange) {
  const { country, reminder } = change;
  if (country !== undefined) await db.User.update({ country }, { where: { id } });
  if (!reminder) return;
  // A phone whose clock runs ahead must not win for ever.
  const changedAt = new Date(Math.min(Date.parse(reminder.updatedAt), clock.now()));
  const isOlder = [{ reminderUpdatedAt: null }, { reminderUpdatedAt: { [Op.lte]: changedAt } }];
  await db.User.update(
    { reminderTime: reminder.time, reminderUpdatedAt: changedAt },
    { where: { id, [Op.or]: isOlder } },
  );
}

export function accountRoutes(router: IRouter, context: ApiContext): void {
  const { db, clock } = context;

  router.get('/account', async (request, response) => {
    response.json(describeUser(await requireUser(request), clock));
  });

  router.patch('/account', async (request, response) => {
    const user = await requireUser(request);
    await changeAccount(context, user.id, parseInput(accountChangeSchema, request.body));
    response.json(describeUser((await db.User.findByPk(user.id)) ?? user, clock));
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(context, await requireUser(request));
    response.sendStatus(204);
  });

  router.get('/account/deleted', async (request, response) => {
    const { userId } = parseInput(deletionQuerySchema, request.query);
    response.json({ deleted: await wasDeleted(context, userId) });
  });
}
