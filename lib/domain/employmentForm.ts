import { asText, FormReading, unlessBlank } from './formReading';
import type { Edit } from './records';

const FIELDS = ['id', 'employer', 'position', 'startDate', 'endDate', 'location'] as const;

export type EmploymentValues = Record<(typeof FIELDS)[number], string>;

export const employmentValues = (job: Edit<'employment'>): EmploymentValues =>
  Object.fromEntries(FIELDS.map((field) => [field, asText(job[field])])) as EmploymentValues;

export const readEmployment = (values: EmploymentValues): Edit<'employment'> =>
  new FormReading().edit('employment', {
    ...Object.fromEntries(FIELDS.map((field) => [field, unlessBlank(values[field])])),
    id: values.id,
  });
