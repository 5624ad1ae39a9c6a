import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AircraftEditor } from '@/components/aircraft/AircraftEditor';
import { LoadedScreen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { useAircraftQuery } from '@/store/api/aircraftApi';

export default function EditAircraftScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAircraftQuery(id);
  return (
    <LoadedScreen title={t('aircraft.edit')} backTo="/aircraft" query={query}>
      {(aircraft) => <AircraftEditor aircraft={aircraft} />}
    </LoadedScreen>
  );
}
