import { router } from 'expo-router';
import type { PressProps } from './Touchable';

/** For `initiate`: fills the cache and leaves it to the screen to subscribe. */
export const AHEAD = { subscribe: false };

/** Past this, the screen opens anyway and shows that it is loading. */
const PATIENCE_MS = 100;

/**
 * For a button that opens a screen. Its data is read while the finger is still down, and it opens
 * once that is in the cache, so that it is drawn once and not first as a spinner.
 */
export const opening = (path: string, read: () => Promise<unknown>[] = () => []): Required<PressProps> => ({
  onPressIn: () => void read(),
  onPress() {
    const impatient = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
    void Promise.race([Promise.all(read()), impatient]).then(() => router.navigate(path));
  },
});
