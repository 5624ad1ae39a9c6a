import { createLogbook } from '@/lib/db/logbook';
import { connectToDatabase } from '@/lib/device/database';
import { newId } from '@/lib/device/newId';

/** The device's one logbook. */
export const logbook = createLogbook(connectToDatabase, { now: () => Date.now(), newId: () => newId() });
