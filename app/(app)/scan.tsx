import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScanFlow } from '@/components/scan/ScanFlow';
import { Button } from '@/components/ui/Button';
import { LoadedScreen, Page, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { canRecogniseText } from '@/lib/device/canRecogniseText';
import { t } from '@/lib/i18n';
import { useFleetQuery } from '@/store/api/aircraftApi';

export default function ScanScreen(): ReactNode {
  const fleet = useFleetQuery();
  if (!canRecogniseText()) {
    return (
      <Screen title={t('scan.title')}>
        <Page>
          <EmptyState
            icon="construct"
            hue="orange"
            title={t('scan.unavailable')}
            message={t('scan.needsBuild')}
          >
            <Button label={t('scan.enterManually')} onPress={() => router.replace('/tasks/new')} />
          </EmptyState>
        </Page>
      </Screen>
    );
  }
  return (
    <LoadedScreen title={t('scan.title')} query={fleet}>
      {(aircraft) => <ScanFlow fleet={aircraft} />}
    </LoadedScreen>
  );
}
