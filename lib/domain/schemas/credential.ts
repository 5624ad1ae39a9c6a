import { z } from 'zod';
import { CREDENTIAL_KINDS } from '@/lib/domain/vocabulary';
import { t } from '@/lib/i18n';
import {
  choice,
  day,
  fileReferences,
  LONG_TEXT_LIMIT,
  optional,
  orDefault,
  recordFields,
  requiredText,
  text,
} from './fields';

const credentialShape = z.object({
  ...recordFields,
  kind: choice(CREDENTIAL_KINDS),
  title: requiredText(),
  category: optional(text()),
  issuer: orDefault(text(), ''),
  reference: optional(text()),
  issueDate: day,
  expiryDate: optional(day),
  aircraftType: optional(text()),
  notes: optional(text(LONG_TEXT_LIMIT)),
  attachmentUris: orDefault(fileReferences, []),
});

export type Credential = z.output<typeof credentialShape>;

export const credentialSchema = credentialShape
  .loose()
  .refine(({ issueDate, expiryDate }) => !(expiryDate && expiryDate < issueDate), {
    path: ['expiryDate'],
    error: () => t('problems.expiryBeforeIssue'),
  });
