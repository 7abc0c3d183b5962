import { forgetAddress } from '../auth/rate-limits';
import type { ApiContext } from '../context';
import type { UserColumns } from '../db/models/accounts';

// A job's key is its task and the id of its book or upload.
const REMOVE_JOBS = `
  SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
  WHERE split_part(key, ':', 2) IN (
    SELECT id FROM books WHERE owner_id = $1 UNION SELECT id FROM imports WHERE user_id = $1
  )`;

/** Rows that name the user go by cascade. The rest know only the address, or a book. */
export async function deleteAccount({ db }: ApiContext, user: UserColumns): Promise<void> {
  await forgetAddress(db, user.authSubject);
  await db.sequelize.transaction(async (transaction) => {
    await db.sequelize.query(REMOVE_JOBS, { bind: [user.id], transaction });
    await db.SignInAttempt.destroy({ where: { email: user.authSubject }, transaction });
    await db.User.destroy({ where: { id: user.id }, transaction });
  });
}
