import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export const FREE_SCAN_SAVES = 14;

const KEY = 'entitlement';

const entitlementSchema = z.object({
  scanUnlocked: z.boolean().default(false),
  scanSavesUsed: z.int().min(0).default(0),
  lastVerifiedAt: z.string().nullish(),
});

/** Belongs to the device: export, import and sync never carry it. */
export type Entitlement = z.infer<typeof entitlementSchema>;

export async function readEntitlement(): Promise<Entitlement> {
  return entitlementSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
}

export const freeSavesLeft = ({ scanSavesUsed }: Entitlement): number =>
  Math.max(0, FREE_SCAN_SAVES - scanSavesUsed);

let lastTurn: Promise<unknown> = Promise.resolve();

/** One change at a time, so that two saves cannot both take the last free one. */
function inTurn<Result>(change: (current: Entitlement) => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(readEntitlement).then(change);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

const write = (entitlement: Entitlement): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(entitlement));

export function recordUnlock(): Promise<void> {
  return inTurn((current) =>
    write({ ...current, scanUnlocked: true, lastVerifiedAt: new Date().toISOString() }),
  );
}

/** Runs the first save of a scanned task and counts it, unless the free saves are used up. A failed save is free. */
export function withinScanLimit<Saved>(save: () => Promise<Saved>): Promise<Saved | 'blocked'> {
  return inTurn(async (current) => {
    if (!current.scanUnlocked && freeSavesLeft(current) === 0) return 'blocked';
    const saved = await save();
    // The task is committed, so a failure to count it must not read as a failure to save it.
    await write({ ...current, scanSavesUsed: current.scanSavesUsed + 1 }).catch(() => undefined);
    return saved;
  });
}
