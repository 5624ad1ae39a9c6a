import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type * as phone from './useBrowserLeave';

let onStep: ((event: PopStateEvent) => Promise<void>) | undefined;

/** Call before the router mounts: a window's listeners run in the order in which they were added. */
export const watchBrowserBack: typeof phone.watchBrowserBack = () =>
  addEventListener('popstate', (event) => void onStep?.(event));

const askBeforeUnload = (event: Event): void => event.preventDefault();

/**
 * The browser's Back resets the whole navigator, which never asks a nested screen. So its event is held
 * back from the router, the editor's address is put back, and the step is taken again once allowed.
 */
export const useBrowserLeave: typeof phone.useBrowserLeave = (guarded, mayLeave) =>
  useFocusEffect(
    useCallback(() => {
      if (!guarded) return undefined;
      const { state } = history;
      const { href } = location;
      let asking = false;

      async function holdBack(event: PopStateEvent): Promise<void> {
        event.stopImmediatePropagation();
        history.pushState(state, '', href);
        if (asking) return;
        asking = true;
        const leaving = await mayLeave();
        asking = false;
        if (!leaving) return;
        release();
        history.back();
      }

      function release(): void {
        if (onStep !== holdBack) return;
        onStep = undefined;
        removeEventListener('beforeunload', askBeforeUnload);
      }

      onStep = holdBack;
      addEventListener('beforeunload', askBeforeUnload);
      return release;
    }, [guarded, mayLeave]),
  );
