import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { validityInWords, validityOf, type Outlook, type Validity } from '@/lib/domain/expiry';
import { isBetweenPeriods, periodToJudge, type Holding } from '@/lib/domain/holdings';
import { t } from '@/lib/i18n';
import type { Hue } from '@/lib/theme';

const HUES: Record<Validity, Hue> = { valid: 'green', notYet: 'blue', expiring: 'orange', expired: 'red' };

interface ValidityPillProps {
  holding: Holding;
  outlook: Outlook;
}

export function ValidityPill({ holding, outlook }: ValidityPillProps): ReactNode {
  const period = periodToJudge(holding, outlook.today);
  return (
    <>
      {isBetweenPeriods(holding, outlook.today) && <Pill label={t('records.validity.lapsed')} hue="red" />}
      <Pill
        label={validityInWords(period, outlook)}
        hue={HUES[validityOf(period, outlook)]}
        testID="validity"
      />
    </>
  );
}
