/** On a phone every way out of a screen goes through the navigator. */
export function useBrowserLeave(_guarded: boolean, _mayLeave: () => Promise<boolean>): void {}

export function watchBrowserBack(): void {}
