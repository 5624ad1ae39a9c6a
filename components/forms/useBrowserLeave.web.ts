import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type * as phone from './useBrowserLeave';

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
      const listening = new AbortController();
      let asking = false;

      async function holdBack(event: PopStateEvent): Promise<void> {
        event.stopImmediatePropagation();
        history.pushState(state, '', href);
        if (asking) return;
        asking = true;
        const leaving = await mayLeave();
        asking = false;
        if (!leaving) return;
        listening.abort();
        history.back();
      }

      const { signal } = listening;
      addEventListener('popstate', (event) => void holdBack(event), { capture: true, signal });
      addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
      return () => listening.abort();
    }, [guarded, mayLeave]),
  );
