import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/lib/i18n';
import type * as Plots from './plots';

type Chunk = typeof Plots | 'absent' | 'loading' | 'failed';

let chunk: Chunk = 'absent';
const watchers = new Set<() => void>();

function setChunk(next: Chunk): void {
  chunk = next;
  for (const watcher of watchers) watcher();
}

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function load(): void {
  if (chunk !== 'absent' && chunk !== 'failed') return;
  setChunk('loading');
  import('./plots').then(setChunk, () => setChunk('failed'));
}

/** The plots, once their chunk is there. It is asked for only after the caller's first frame is drawn. */
export function usePlots(): typeof Plots | undefined {
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(load));
    return () => cancelAnimationFrame(frame);
  }, []);
  return useSyncExternalStore(watch, () => (typeof chunk === 'string' ? undefined : chunk));
}

/** Draws nothing unless the chunk failed to load. */
export function PlotsFailure(): ReactNode {
  if (!useSyncExternalStore(watch, () => chunk === 'failed')) return null;
  return (
    <Notice hue="orange" message={t('charts.failed')}>
      <Button kind="quiet" label={t('common.retry')} onPress={load} />
    </Notice>
  );
}
