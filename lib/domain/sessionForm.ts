import { asText, FormReading, unlessBlank } from './formReading';
import { parseHours } from './numbers';
import type { Edit } from './records';

export type SessionValues = Record<'id' | 'date' | 'hours' | 'aircraftId' | 'note', string>;

export const sessionValues = ({ id, date, hours, aircraftId, note }: Edit<'workSession'>): SessionValues => ({
  id,
  date: asText(date),
  hours: asText(hours),
  aircraftId: asText(aircraftId),
  note: asText(note),
});

export function readSession(values: SessionValues): Edit<'workSession'> {
  const reading = new FormReading();
  return reading.edit('workSession', {
    id: values.id,
    date: values.date,
    hours: reading.field('hours', () => parseHours(values.hours)),
    aircraftId: unlessBlank(values.aircraftId),
    note: unlessBlank(values.note),
  });
}
