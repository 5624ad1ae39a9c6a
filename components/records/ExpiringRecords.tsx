import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/host';
import { IconDisc } from '@/components/ui/Icon';
import { Line } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ErrorState } from '@/components/ui/States';
import { Txt } from '@/components/ui/Txt';
import type { Outlook } from '@/lib/domain/expiry';
import type { Holding } from '@/lib/domain/holdings';
import { endingPeriod, needingAttention } from '@/lib/domain/standing';
import { joinPresent } from '@/lib/domain/text';
import { formatDay } from '@/lib/domain/time';
import { t } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { usePersonalRecordsQuery } from '@/store/api/recordsApi';
import { openRecord, TAB_LOOKS } from './recordTabs';
import { useOutlook } from './useOutlook';
import { ValidityPill } from './ValidityPill';

const AT_FIRST = 3;
const EACH_TIME = 20;

/** The Dashboard's list of what has expired or soon will. */
export function ExpiringRecords(): ReactNode {
  return (
    <>
      <SectionLabel>{t('records.expiring.heading')}</SectionLabel>
      <DueList />
    </>
  );
}

function DueList(): ReactNode {
  const outlook = useOutlook();
  const { data, error, refetch } = usePersonalRecordsQuery();
  const [limit, setLimit] = useState(AT_FIRST);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return null;

  const due = needingAttention(data.holdings, outlook);
  if (due.length === 0) {
    const message = t('records.expiring.none', { count: outlook.reminderDays });
    return <Notice hue="green" icon="checkmark-circle" message={message} testID="expiring-none" />;
  }
  const hidden = due.length - limit;
  return (
    <>
      {due.slice(0, limit).map((holding) => (
        <DueCard key={holding.id} holding={holding} outlook={outlook} />
      ))}
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={t('records.expiring.more', { count: hidden })}
          onPress={() => setLimit(limit + EACH_TIME)}
        />
      )}
    </>
  );
}

interface DueCardProps {
  holding: Holding;
  outlook: Outlook;
}

function DueCard({ holding, outlook }: DueCardProps): ReactNode {
  const { current } = holding;
  const { expiryDate } = endingPeriod(holding, outlook.today);
  return (
    <Card onPress={() => openRecord(current.id)} testID={`expiring-${current.id}`} style={styles.row}>
      <IconDisc name={TAB_LOOKS[current.kind].icon} hue={TAB_LOOKS[current.kind].hue} />
      <Box style={styles.words}>
        <Txt variant="strong">{current.title}</Txt>
        <Line>
          <ValidityPill holding={holding} outlook={outlook} />
          <Txt variant="small" tone="muted">
            {joinPresent([t(`records.${current.kind}.name`), expiryDate && formatDay(expiryDate)])}
          </Txt>
        </Line>
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
});
