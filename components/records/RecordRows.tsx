import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SwipeRow } from '@/components/swipe/SwipeRow';
import { Box } from '@/components/ui/host';
import { Line } from '@/components/ui/Line';
import { Pill } from '@/components/ui/Pill';
import { Txt } from '@/components/ui/Txt';
import { periodInWords, validityOf, type Outlook } from '@/lib/domain/expiry';
import { isRenewable, type Holding } from '@/lib/domain/holdings';
import type { Credential, Employment } from '@/lib/domain/records';
import { joinPresent } from '@/lib/domain/text';
import { formatDay, formatDaySpan } from '@/lib/domain/time';
import { t } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { breakAtSlashes } from './breakAtSlashes';
import { RatingExperience } from './RatingExperience';
import { openRecord, renewalPath } from './recordTabs';
import { employmentRemoval, holdingRemoval, nameOf, periodLabel, periodRemoval } from './removal';
import { ValidityPill } from './ValidityPill';

interface DetailsProps {
  lines: (string | false | undefined)[];
}

/** One text for all the lines, since every view counts when a list opens. */
const Details = ({ lines }: DetailsProps): ReactNode => (
  <Txt variant="small" tone="muted">
    {joinPresent(lines, '\n')}
  </Txt>
);

interface HoldingRowProps {
  holding: Holding;
  holdings: readonly Holding[];
  outlook: Outlook;
}

export function HoldingRow({ holding, holdings, outlook }: HoldingRowProps): ReactNode {
  const { current, licence, expiryDate } = holding;
  const { id, kind, category, limitations, coveredModels, attachmentUris } = current;
  const licenceIsGone = !!current.licenceId && !licence;
  const outlivesLicence = !!current.expiryDate && !!licence && validityOf(licence, outlook) === 'expired';
  const renew = () => router.navigate(renewalPath(id));
  return (
    <SwipeRow
      id={holding.id}
      onPress={() => openRecord(id)}
      extra={isRenewable(kind) ? { label: t('records.renew'), icon: 'refresh', onPress: renew } : undefined}
      {...holdingRemoval(holding, holdings)}
    >
      <Box style={styles.lines}>
        <Txt variant="strong">{breakAtSlashes(current.title)}</Txt>
        <Line>
          {/* With neither a licence nor an expiry of its own, nothing says that a rating is valid. */}
          {(!licenceIsGone || !!expiryDate) && <ValidityPill holding={holding} outlook={outlook} />}
          {licenceIsGone && <Pill label={t('records.card.licenceDeleted')} hue="grey" />}
          {outlivesLicence && <Pill label={t('records.card.licenceExpired')} hue="red" />}
          {!!category && <Pill label={category} hue="blue" />}
        </Line>
        <Details
          lines={[
            expiryDate && !current.expiryDate
              ? t('records.card.withLicence', { date: formatDay(expiryDate) })
              : licenceIsGone && !expiryDate
                ? t('records.card.issued', { date: formatDay(current.issueDate) })
                : periodInWords(current),
            joinPresent([
              current.issuer,
              current.reference,
              current.aircraftType,
              attachmentUris.length > 0 && t('records.card.attachments', { count: attachmentUris.length }),
            ]),
            licence && t('records.card.endorsedOn', { licence: nameOf(licence.current) }),
          ]}
        />
        {!!limitations && (
          <Txt variant="small" hue="orange" numberOfLines={3}>
            {t('records.card.limitations', { text: limitations })}
          </Txt>
        )}
        {!!coveredModels?.length && <RatingExperience models={coveredModels} today={outlook.today} />}
      </Box>
    </SwipeRow>
  );
}

interface PeriodRowProps {
  period: Credential;
  holding: Holding;
}

/** The licence's own row has the first period's id. */
export const periodRowId = ({ id, renewalOf }: Credential): string => (renewalOf ? id : `${id}.first`);

export function PeriodRow({ period, holding }: PeriodRowProps): ReactNode {
  const isCurrent = period === holding.current;
  return (
    <Box style={styles.history}>
      <SwipeRow
        id={periodRowId(period)}
        onPress={() => openRecord(period.id)}
        {...periodRemoval(period, holding)}
      >
        <Box style={styles.lines}>
          <Line>
            <Txt variant="label">{periodLabel(period)}</Txt>
            <Pill
              label={t(isCurrent ? 'records.card.current' : 'records.renewed')}
              hue={isCurrent ? 'blue' : 'grey'}
            />
          </Line>
          <Details lines={[periodInWords(period)]} />
        </Box>
      </SwipeRow>
    </Box>
  );
}

interface EmploymentRowProps {
  job: Employment;
  today: string;
}

export function EmploymentRow({ job, today }: EmploymentRowProps): ReactNode {
  const { id, startDate, endDate } = job;
  const state = endDate && endDate < today ? 'ended' : startDate > today ? 'upcoming' : 'current';
  return (
    <SwipeRow id={id} onPress={() => openRecord(id)} {...employmentRemoval(job)}>
      <Box style={styles.lines}>
        <Txt variant="strong">{job.employer}</Txt>
        <Line>
          <Pill label={t(`records.card.${state}`)} hue={state === 'current' ? 'green' : 'grey'} />
        </Line>
        <Details
          lines={[
            endDate
              ? formatDaySpan(startDate, endDate)
              : t('records.card.since', { date: formatDay(startDate) }),
            joinPresent([job.position, job.location]),
          ]}
        />
      </Box>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  history: { paddingStart: space.xl },
});
