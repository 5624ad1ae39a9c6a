import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AircraftProfile } from '@/components/aircraft/AircraftProfile';
import { LoadedScreen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { useAircraftQuery } from '@/store/api/aircraftApi';

export default function AircraftScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAircraftQuery(id);
  return (
    <LoadedScreen title={t('common.tabs.aircraft')} backTo="/aircraft" query={query}>
      {(aircraft) => <AircraftProfile aircraft={aircraft} />}
    </LoadedScreen>
  );
}
