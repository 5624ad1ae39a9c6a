import { eq } from 'drizzle-orm';
import type { Db } from './sql';
import { deviceState } from './tables';

export async function readDeviceState<Value>(db: Db, key: string): Promise<Value | undefined> {
  const [row] = await db
    .select({ value: deviceState.value })
    .from(deviceState)
    .where(eq(deviceState.key, key));
  return row?.value as Value | undefined;
}

/** `undefined` removes the value. */
export async function writeDeviceState(db: Db, key: string, value: unknown): Promise<void> {
  if (value === undefined) await db.delete(deviceState).where(eq(deviceState.key, key));
  else
    await db
      .insert(deviceState)
      .values({ key, value })
      .onConflictDoUpdate({ target: deviceState.key, set: { value } });
}
