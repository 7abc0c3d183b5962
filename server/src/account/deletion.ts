import { forgetAddress } from '../auth/rate-limits';
import type { ApiContext } from '../context';
import type { UserColumns } from '../db/models/accounts';

// A job's key is its task and the id of its book.
const REMOVE_JOBS = `
  SELECT graphile_worker.remove_job(jobs.key)
  FROM graphile_worker.jobs JOIN books ON split_part(jobs.key, ':', 2) = books.id::text
  WHERE books.owner_id = $1`;

/** Rows that name the user go by cascade. The rest know only the address, or a book. */
export async function deleteAccount({ db }: ApiContext, user: UserColumns): Promise<void> {
  await forgetAddress(db, user.authSubject);
  await db.sequelize.transaction(async (transaction) => {
    await db.sequelize.query(REMOVE_JOBS, { bind: [user.id], transaction });
    await db.SignInAttempt.destroy({ where: { email: user.authSubject }, transaction });
    await db.User.destroy({ where: { id: user.id }, transaction });
  });
}
