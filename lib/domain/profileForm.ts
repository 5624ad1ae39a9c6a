import { asText, FormReading, unlessBlank } from './formReading';
import { parseCount } from './numbers';
import type { Edit, Profile } from './records';
import { DEFAULT_REMINDER_DAYS, PROFILE_ID } from './vocabulary';

export type ProfileValues = Record<'name' | 'role' | 'licenceNumber' | 'photoUri' | 'reminderDays', string>;

export const profileValues = (profile?: Profile): ProfileValues => ({
  name: asText(profile?.name),
  role: profile?.role ?? 'technician',
  licenceNumber: asText(profile?.licenceNumber),
  photoUri: asText(profile?.photoUri),
  reminderDays: asText(profile?.reminderDays ?? DEFAULT_REMINDER_DAYS),
});

export function readProfile(values: ProfileValues): Edit<'profile'> {
  const reading = new FormReading();
  return reading.edit('profile', {
    id: PROFILE_ID,
    name: unlessBlank(values.name),
    role: values.role,
    licenceNumber: unlessBlank(values.licenceNumber),
    photoUri: unlessBlank(values.photoUri),
    reminderDays: reading.field('reminderDays', () => parseCount(values.reminderDays)),
  });
}
