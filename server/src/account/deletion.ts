import { resetAddressQuotas } from '../auth/rate-limits';
import type { ApiContext } from '../context';
import type { UserColumns } from '../db/models/accounts';

// A job's key is its task and the id of its book or upload.
const REMOVE_JOBS = `
  SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs
  WHERE split_part(key, ':', 2) IN (
    SELECT id FROM books WHERE owner_id = $1 UNION SELECT id FROM imports WHERE user_id = $1
  )`;

const ID_HASH = 'sha256(uuid_send($1::uuid))';
const NOTE_DELETION = `INSERT INTO deleted_accounts VALUES (${ID_HASH}) ON CONFLICT DO NOTHING`;
const FIND_DELETION = `SELECT 1 FROM deleted_accounts WHERE id_hash = ${ID_HASH}`;

/** Rows that name the user go by cascade. The rest know only the address, or a book. */
export async function deleteAccount({ db }: ApiContext, user: UserColumns): Promise<void> {
  await resetAddressQuotas(db, user.authSubject);
  await db.sequelize.transaction(async (transaction) => {
    await db.sequelize.query(REMOVE_JOBS, { bind: [user.id], transaction });
    await db.SignInAttempt.destroy({ where: { email: user.authSubject }, transaction });
    await db.User.destroy({ where: { id: user.id }, transaction });
    await db.sequelize.query(NOTE_DELETION, { bind: [user.id], transaction });
  });
}

/** An account that is merely missing, as after a restore, is not one that phones should erase. */
export async function wasDeleted({ db }: ApiContext, userId: string): Promise<boolean> {
  return (await db.sequelize.query(FIND_DELETION, { bind: [userId], plain: true })) !== null;
}
