import type { Queries } from './db/database';
import { ROW_BYTES, writeToAccount, type Writer } from './ledger';

// Files live in the database, so instances share them and one backup holds everything.
// They cross as base64, which the embedded driver converts far faster than bytea.

export function saveMedia(writer: Writer, id: string, bytes: Buffer): Promise<void> {
  return writeToAccount(writer, async (tx, ledger) => {
    const [replaced] = await tx.query<{ size: number }>(
      'DELETE FROM media WHERE account_id = $1 AND id = $2 RETURNING octet_length(bytes) AS size',
      [writer.accountId, id],
    );
    await tx.query(`INSERT INTO media VALUES ($1, $2, decode($3, 'base64'))`, [
      writer.accountId,
      id,
      bytes.toString('base64'),
    ]);
    ledger.usedBytes += bytes.length - (replaced?.size ?? -ROW_BYTES);
  });
}

export async function loadMedia(
  db: Queries,
  accountId: string,
  id: string,
): Promise<Buffer<ArrayBuffer> | null> {
  const [row] = await db.query<{ base64: string }>(
    `SELECT encode(bytes, 'base64') AS base64 FROM media WHERE account_id = $1 AND id = $2`,
    [accountId, id],
  );
  return row ? Buffer.from(row.base64, 'base64') : null;
}
