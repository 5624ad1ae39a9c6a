import { and, desc, sql } from 'drizzle-orm';
import type { Records } from '@/lib/domain/records';
import { restoreAircraft } from './aircraft';
import { restoreCredential } from './credentials';
import type { Db } from './sql';
import { RECORD_TABLES } from './tables';
import { restoreTask } from './taskRemoval';
import type { Transaction } from './transaction';

const DELETABLE = ['aircraft', 'task', 'workSession', 'credential', 'employment', 'note'] as const;

export type Deletable = (typeof DELETABLE)[number];

export type DeletedRecord = { [E in Deletable]: { entity: E; record: Records[E] } }[Deletable];

export interface RecordKey {
  entity: Deletable;
  id: string;
}

/** The latest `limit` deletions. What went along with another record comes back with it, and is not listed. */
export async function listDeleted(db: Db, limit: number): Promise<DeletedRecord[]> {
  const found = [];
  for (const entity of DELETABLE) {
    const table = RECORD_TABLES[entity];
    const rows = await db
      .select({ record: table.data, stamp: table.updatedAt })
      .from(table)
      .where(and(sql`${table.deleted} = 1`, sql`${table.data} ->> 'deletedWith' is null`))
      .orderBy(desc(table.updatedAt))
      .limit(limit);
    found.push(...rows.map((row) => ({ entity, ...row })));
  }
  return found.sort((a, b) => b.stamp - a.stamp).slice(0, limit) as DeletedRecord[];
}

/** For a record that takes nothing along. */
export async function deleteRecord(
  tx: Transaction,
  { entity, id }: { entity: 'workSession' | 'credential' | 'employment' | 'note'; id: string },
): Promise<void> {
  await tx.save(entity, { id, deleted: true });
}

/** Entities whose deletion takes other records along bring them back here. */
const RESTORERS: { [E in Deletable]?: (tx: Transaction, id: string) => Promise<unknown> } = {
  aircraft: restoreAircraft,
  task: restoreTask,
  credential: restoreCredential,
};

export async function restoreRecord(tx: Transaction, { entity, id }: RecordKey): Promise<void> {
  await (RESTORERS[entity]?.(tx, id) ?? tx.save(entity, { id, deleted: false }));
}
