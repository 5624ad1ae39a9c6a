import { runInThisContext } from 'node:vm';

/** From UTC-11 to UTC+14, with half-hour offsets and clock changes between. */
export const ZONES = [
  'Pacific/Pago_Pago',
  'America/St_Johns',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

// Jest hands tests a copy of `process`, and only the real one moves the clock's zone.
const { env } = runInThisContext('process');

export function inZone(zone, work) {
  const before = env.TZ;
  env.TZ = zone;
  try {
    return work();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}
