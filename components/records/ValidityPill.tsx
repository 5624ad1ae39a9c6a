import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import type { Outlook, Validity } from '@/lib/domain/expiry';
import type { Holding } from '@/lib/domain/holdings';
import { standingsOf } from '@/lib/domain/standing';
import type { Hue } from '@/lib/theme';

const HUES: Record<Validity, Hue> = { valid: 'green', notYet: 'blue', expiring: 'orange', expired: 'red' };

interface ValidityPillProps {
  holding: Holding;
  outlook: Outlook;
}

export function ValidityPill({ holding, outlook }: ValidityPillProps): ReactNode {
  return standingsOf(holding, outlook).map(({ validity, words }) => (
    <Pill key={words} label={words} hue={HUES[validity]} testID="validity" />
  ));
}
