import { randomUUID } from 'node:crypto';
import { createLogbook } from '@/lib/db/logbook';
import { openConnection } from './sqlite';

/** The real write path over real SQLite, in memory unless a file is given. */
export function openLogbook({ file = ':memory:', now = () => Date.now(), newId = () => randomUUID() } = {}) {
  const connection = openConnection(file);
  const logbook = createLogbook(async () => connection, { now, newId });
  return {
    ...logbook,
    connection,
    save: (entity, edit) => logbook.write((tx) => tx.save(entity, { id: newId(), ...edit })),
  };
}

export const aTask = (aircraftId, fields = {}) => ({
  id: randomUUID(),
  aircraftId,
  category: 'Line',
  ataChapter: '32',
  description: 'No. 2 main wheel worn to limits',
  actionTaken: 'Wheel replaced',
  startAt: '2027-01-05T08:00:00+00:00',
  manHours: 2.5,
  status: 'completed',
  signedBy: 'Test Engineer',
  ...fields,
});
