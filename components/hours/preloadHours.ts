import { AHEAD } from '@/components/ui/opening';
import { today } from '@/lib/domain/time';
import { store } from '@/store';
import { analyticsApi } from '@/store/api/analyticsApi';
import { sessionsApi } from '@/store/api/sessionsApi';

/** What Hours shows first, for `opening`. */
export const preloadHours = (): Promise<unknown>[] => [
  store.dispatch(analyticsApi.endpoints.trend.initiate({ range: 'month', today: today() }, AHEAD)),
  store.dispatch(sessionsApi.endpoints.sessions.initiate(undefined, AHEAD)),
];
