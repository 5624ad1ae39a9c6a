import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { validityInWords, validityOf, type Outlook, type Period, type Validity } from '@/lib/domain/expiry';
import type { Hue } from '@/lib/theme';

const HUES: Record<Validity, Hue> = { valid: 'green', notYet: 'blue', expiring: 'orange', expired: 'red' };

interface ValidityPillProps {
  period: Period;
  outlook: Outlook;
}

export function ValidityPill({ period, outlook }: ValidityPillProps): ReactNode {
  return (
    <Pill
      label={validityInWords(period, outlook)}
      hue={HUES[validityOf(period, outlook)]}
      testID="validity"
    />
  );
}
