import { MEGABYTE } from '../lib/sync/protocol';
import type { Database, Queries } from './db/database';
import { notSignedIn, Refusal } from './refusal';

/** What a write may change about its account. */
export interface Ledger {
  lastReceipt: number;
  usedBytes: number;
}

export interface Writer {
  database: Database;
  accountId: string;
  quotaMb: number;
}

/** Charged for each record and file beside its bytes, so that empty ones cannot fill the disk. */
export const ROW_BYTES = 200;

/**
 * Runs a write with the account's row locked. Its writes therefore commit one at a time, on any
 * number of instances, which keeps receipts in commit order and the quota exact.
 */
export function writeToAccount<Result>(
  { database, accountId, quotaMb }: Writer,
  work: (tx: Queries, ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (tx) => {
    const [before] = await tx.query<Ledger>(
      `SELECT last_receipt AS "lastReceipt", used_bytes AS "usedBytes" FROM accounts WHERE id = $1 FOR UPDATE`,
      [accountId],
    );
    if (!before) throw notSignedIn();

    const ledger = { ...before };
    const result = await work(tx, ledger);
    if (ledger.usedBytes > Math.max(before.usedBytes, quotaMb * MEGABYTE)) {
      throw new Refusal(413, 'quota_exceeded', `This account's ${quotaMb} MB of storage is full.`);
    }
    await tx.query('UPDATE accounts SET last_receipt = $2, used_bytes = $3 WHERE id = $1', [
      accountId,
      ledger.lastReceipt,
      ledger.usedBytes,
    ]);
    return result;
  });
}
