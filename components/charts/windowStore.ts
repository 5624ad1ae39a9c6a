import { covers, withMargins, type ChartWindow } from '@/lib/domain/chartWindow';

export interface WindowState {
  view: ChartWindow;
  /** The window that the bars were drawn for. Under a finger they are stretched from it to `view`. */
  drawn: ChartWindow;
}

export interface WindowStore {
  read: () => WindowState;
  watch: (watcher: () => void) => () => void;
  /** Follows a finger, and has the bars drawn again only when they run out. */
  drag: (view: ChartWindow) => void;
  settle: (view: ChartWindow) => void;
}

/** Kept outside React, so that a gesture redraws only the parts that show the window. */
export function createWindowStore(first: ChartWindow): WindowStore {
  let state: WindowState = { view: first, drawn: first };
  const watchers = new Set<() => void>();

  function set(next: WindowState): void {
    state = next;
    for (const watcher of watchers) watcher();
  }

  return {
    read: () => state,
    watch(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    drag(view) {
      if (view.start === state.view.start && view.count === state.view.count) return;
      set({ view, drawn: covers(withMargins(state.drawn), view) ? state.drawn : view });
    },
    settle(view) {
      if (view !== state.drawn) set({ view, drawn: view });
    },
  };
}
