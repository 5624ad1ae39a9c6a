import { asText, FormReading, unlessBlank } from './formReading';
import { parseCount, parseTotalHours } from './numbers';
import type { Aircraft, Edit } from './records';

const FIELDS = [
  'registration',
  'manufacturer',
  'model',
  'serialNumber',
  'operator',
  'photoUri',
  'totalHours',
  'totalCycles',
] as const;

export type AircraftValues = Record<'id' | (typeof FIELDS)[number], string>;

export const aircraftValues = (aircraft: Edit<'aircraft'> | Aircraft): AircraftValues =>
  ({
    id: aircraft.id,
    ...Object.fromEntries(FIELDS.map((field) => [field, asText(aircraft[field])])),
  }) as AircraftValues;

export function readAircraft(values: AircraftValues): Edit<'aircraft'> {
  const reading = new FormReading();
  return reading.edit('aircraft', {
    ...Object.fromEntries(FIELDS.map((field) => [field, unlessBlank(values[field])])),
    id: values.id,
    totalHours: reading.field('totalHours', () => parseTotalHours(values.totalHours)),
    totalCycles: reading.field('totalCycles', () => parseCount(values.totalCycles)),
  });
}
