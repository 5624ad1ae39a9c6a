import { store } from '.';

const isReading = (): boolean =>
  Object.values(store.getState().api.queries).some((query) => query?.status === 'pending');

/** Resolves once no query is under way, and screens have been told of the last one's result. */
export function queriesSettled(): Promise<void> {
  if (!isReading()) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = store.subscribe(() => {
      if (isReading()) return;
      stop();
      resolve();
    });
  });
}
