import { randomUUID } from 'node:crypto';
import { shiftDay, today } from '@/lib/domain/time';

export const inDays = (days) => shiftDay(today(), days);

export const aCredential = (kind, fields = {}) => ({
  id: randomUUID(),
  kind,
  title: `Test ${kind}`,
  issuer: 'CAA',
  issueDate: '2020-01-15',
  attachmentUris: [],
  ...fields,
});
