import type { Transaction } from 'sequelize';

import type { Database } from '../db/database';

/** Small enough that no single query holds up the process. */
const PART_BYTES = 1024 * 1024;

export async function storeUpload(
  db: Database,
  importId: string,
  bytes: Buffer,
  transaction: Transaction,
): Promise<void> {
  for (let index = 0; index * PART_BYTES < bytes.length; index++) {
    const data = bytes.subarray(index * PART_BYTES, (index + 1) * PART_BYTES);
    await db.ImportPart.create({ importId, index, data }, { transaction, returning: false });
  }
}

export async function loadUpload(db: Database, importId: string): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (;;) {
    const part = await db.ImportPart.findOne({
      where: { importId, index: parts.length },
      raw: true,
    });
    if (!part) return Buffer.concat(parts);
    parts.push(part.data);
  }
}
