import { router } from 'expo-router';

/** For `initiate`: fills the cache and leaves it to the screen to subscribe. */
export const AHEAD = { subscribe: false };

/** Past this, the screen opens anyway and shows that it is loading. */
const PATIENCE_MS = 100;

/** Opens a screen once its data is in the cache, so that it is drawn once and not first as a spinner. */
export function openLoaded(path: string, ...loading: Promise<unknown>[]): void {
  const impatient = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  void Promise.race([Promise.all(loading), impatient]).then(() => router.navigate(path));
}
