import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { today } from '@/lib/domain/time';

// Looking every half minute also follows a change of clock or zone, which one timer set for midnight would miss.
const LOOK_EVERY_MS = 30_000;

function watchClock(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const resumed = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    resumed.remove();
  };
}

/** The device's date. Draws again after midnight, and when the app resumes on a later day. */
export const useToday = (): string => useSyncExternalStore(watchClock, today);
