import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { SwipeRow } from '@/components/swipe/SwipeRow';
import { AHEAD, opening } from '@/components/ui/opening';
import { historyListing } from '@/lib/domain/taskFilter';
import type { Aircraft } from '@/lib/domain/records';
import { formatDay } from '@/lib/domain/time';
import { t } from '@/lib/i18n';
import { store } from '@/store';
import { aircraftApi } from '@/store/api/aircraftApi';
import { tasksApi } from '@/store/api/tasksApi';
import { AircraftIdentity } from './AircraftIdentity';
import { aircraftRemoval } from './aircraftRemoval';

const preloadProfile = ({ id, registration }: Aircraft): Promise<unknown>[] => [
  store.dispatch(aircraftApi.endpoints.aircraft.initiate(id, AHEAD)),
  store.dispatch(tasksApi.endpoints.tasks.initiate(historyListing(registration), AHEAD)),
];

interface AircraftRowProps {
  aircraft: Aircraft;
  lastTaskDay: string | null;
}

export const AircraftRow = memo(function AircraftRow({ aircraft, lastTaskDay }: AircraftRowProps): ReactNode {
  const { id, registration } = aircraft;
  return (
    <SwipeRow
      id={id}
      name={registration}
      {...opening(`/aircraft/${id}`, () => preloadProfile(aircraft))}
      onEdit={() => router.navigate(`/aircraft/${id}/edit`)}
      {...aircraftRemoval(aircraft)}
    >
      <AircraftIdentity
        aircraft={aircraft}
        detail={lastTaskDay ? t('aircraft.lastTask', { day: formatDay(lastTaskDay) }) : t('aircraft.noTasks')}
      />
    </SwipeRow>
  );
});
