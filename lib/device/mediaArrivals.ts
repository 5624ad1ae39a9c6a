const listeners = new Set<(id: string) => void>();

/** A record can arrive by sync or import before its file does. Returns the way to stop listening. */
export function onMediaArrival(listener: (id: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function mediaArrived(id: string): void {
  for (const listener of listeners) listener(id);
}
