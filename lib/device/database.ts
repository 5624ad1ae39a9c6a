import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';
import type { Connection } from '@/lib/db/logbook';
import { claimStorage } from './storageClaim';

const MOST_KEPT_STATEMENTS = 200;

export async function connectToDatabase(): Promise<Connection> {
  await claimStorage();
  const database = await openDatabaseAsync('logbook.db');
  // Each call crosses to another thread, and preparing and finalising would be half of them.
  const kept = new Map<string, SQLiteStatement>();

  async function release(source: string): Promise<void> {
    const statement = kept.get(source);
    kept.delete(source);
    // Finalising repeats the statement's last error, in vaguer words.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  return {
    exec: (script) => database.execAsync(script),
    async rows(source, parameters) {
      const [oldest] = kept.keys();
      if (oldest && kept.size >= MOST_KEPT_STATEMENTS) await release(oldest);
      const statement = kept.get(source) ?? (await database.prepareAsync(source));
      kept.set(source, statement);
      try {
        const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
        return await result.getAllAsync();
      } catch (error) {
        await release(source);
        throw error;
      }
    },
  };
}
