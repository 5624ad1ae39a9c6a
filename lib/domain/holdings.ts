import { compareExpiry, compareText, type Period } from './expiry';
import type { Credential } from './records';
import type { CredentialKind } from './vocabulary';

/**
 * One licence, rating, course or medical with all its periods. Nothing stored says which period is current
 * or whether a rating's licence still exists, so no delete, Undo or merge can leave that wrong.
 */
export interface Holding extends Period {
  /** The id of its first period, also once that is deleted. */
  id: string;
  current: Credential;
  /** Latest first, so the first is `current`. */
  periods: Credential[];
  /** For a type rating: what it is endorsed on. Without an expiry of its own it takes this one's. */
  licence?: Holding;
}

export const isRenewable = (kind: CredentialKind): boolean => kind === 'licence' || kind === 'lwtr';

export const holdingIdOf = ({ id, renewalOf }: Credential): string => renewalOf ?? id;

// Some authorities keep the first issue date on every renewal, so the expiry breaks a tie.
const latestFirst = (a: Credential, b: Credential): number =>
  compareText(b.issueDate, a.issueDate) ||
  compareExpiry(b.expiryDate, a.expiryDate) ||
  Number(!a.renewalOf) - Number(!b.renewalOf) ||
  compareText(a.id, b.id);

/** Groups records that are not deleted, and sorts them by expiry. */
export function holdingsOf(credentials: readonly Credential[]): Holding[] {
  const byId = new Map<string, Holding>();
  for (const period of [...credentials].sort(latestFirst)) {
    const id = holdingIdOf(period);
    const { issueDate, expiryDate } = period;
    const holding = byId.get(id);
    if (holding) holding.periods.push(period);
    else byId.set(id, { id, current: period, periods: [period], issueDate, expiryDate });
  }
  for (const holding of byId.values()) {
    const licence = byId.get(holding.current.licenceId ?? '');
    if (holding.current.kind !== 'typeRating' || !licence || !isRenewable(licence.current.kind)) continue;
    holding.licence = licence;
    holding.expiryDate ??= licence.expiryDate;
  }
  return [...byId.values()].sort(
    (a, b) => compareExpiry(a.expiryDate, b.expiryDate) || compareText(a.current.title, b.current.title),
  );
}

export const holdingWith = (periodId: string, holdings: readonly Holding[]): Holding | undefined =>
  holdings.find(({ periods }) => periods.some(({ id }) => id === periodId));

/** What a type rating can be endorsed on. */
export const licencesAmong = (holdings: readonly Holding[]): Holding[] =>
  holdings.filter(({ current }) => isRenewable(current.kind));

export const ratingsOn = (licence: Holding, holdings: readonly Holding[]): Holding[] =>
  holdings.filter((holding) => holding.licence?.id === licence.id);
