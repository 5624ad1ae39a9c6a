import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursBars } from '@/components/charts/HoursBars';
import { HoursSummary } from '@/components/charts/HoursSummary';
import { PlotsFailure } from '@/components/charts/lazyPlots';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ErrorState } from '@/components/ui/States';
import { useToday } from '@/components/ui/useToday';
import { NO_HOURS } from '@/lib/domain/buckets';
import { useTrendQuery } from '@/store/api/analyticsApi';

export function TrendCard(): ReactNode {
  const { t } = useTranslation();
  const { data: trend = NO_HOURS, error, refetch } = useTrendQuery({ range: 'month', today: useToday() });
  return (
    <>
      <SectionLabel>{t('hours.trend')}</SectionLabel>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Card
          accessibilityHint={t('hours.openHours')}
          onPress={() => router.push('/hours')}
          testID="trend-card"
        >
          <HoursSummary {...trend} />
          <HoursBars {...trend} height={80} />
        </Card>
      )}
      <PlotsFailure />
    </>
  );
}
