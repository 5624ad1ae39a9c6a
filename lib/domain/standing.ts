import { t } from '@/lib/i18n';
import {
  compareExpiry,
  validityInWords,
  validityOf,
  type Outlook,
  type Period,
  type Validity,
} from './expiry';
import { isRenewable, type Holding } from './holdings';
import { shiftDay } from './time';

export interface Standing {
  validity: Validity;
  words: string;
}

/** The period that has run out, or will, before a renewal dated ahead starts. */
function periodBeforeGap({ periods }: Holding, today: string): Period | undefined {
  const next = periods.findLast(({ issueDate }) => issueDate > today);
  const last = periods
    .filter(({ issueDate }) => issueDate <= today)
    .sort((a, b) => compareExpiry(a.expiryDate, b.expiryDate))
    .at(-1);
  return next && last?.expiryDate && shiftDay(last.expiryDate, 1) < next.issueDate ? last : undefined;
}

/** The period whose expiry the holder must mind. */
export const endingPeriod = (holding: Holding, today: string): Period =>
  periodBeforeGap(holding, today) ?? holding.current;

/** A rating does not start before a licence that is not in force. */
function startOf({ issueDate, licence }: Holding, { today }: Outlook): string {
  const coversToday = ({ issueDate: from, expiryDate: until = today }: Period): boolean =>
    from <= today && today <= until;
  const waits = licence && licence.issueDate > today && !licence.periods.some(coversToday);
  return waits && licence.issueDate > issueDate ? licence.issueDate : issueDate;
}

/** All that a card says of a holding's validity. The last is that of its current period. */
export function standingsOf(holding: Holding, outlook: Outlook): Standing[] {
  const of = (period: Period): Standing => ({
    validity: validityOf(period, outlook),
    words: validityInWords(period, outlook),
  });
  const issueDate = startOf(holding, outlook);
  const current = of({ issueDate, expiryDate: holding.expiryDate });
  const beforeGap = periodBeforeGap(holding, outlook.today);
  const ending = beforeGap && of(beforeGap);
  return [
    ...(ending?.validity === 'expired' ? [{ ...ending, words: t('records.validity.lapsed') }] : []),
    ...(ending?.validity === 'expiring' ? [ending] : []),
    ...(current.validity === 'expiring' && issueDate > outlook.today ? [of({ issueDate })] : []),
    current,
  ];
}

/**
 * What expires soon and then what has expired, each nearest to today first, so that courses that lapsed years
 * ago never push a licence out of view. A rating that only follows its licence is not listed beside it.
 */
export function needingAttention(holdings: readonly Holding[], outlook: Outlook): Holding[] {
  const ending = holdings.map((holding) => ({ holding, period: endingPeriod(holding, outlook.today) }));
  const that = (validity: Validity): Holding[] =>
    ending
      .filter(({ period }) => validityOf(period, outlook) === validity)
      .sort((a, b) => compareExpiry(a.period.expiryDate, b.period.expiryDate))
      .map(({ holding }) => holding);
  const expired = that('expired').reverse();
  // A lapsed licence stops all work, so it outranks the rest.
  const stopsWork = ({ current }: Holding): boolean => isRenewable(current.kind);
  return [
    ...expired.filter(stopsWork),
    ...that('expiring'),
    ...expired.filter((holding) => !stopsWork(holding)),
  ];
}
