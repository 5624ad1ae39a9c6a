import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { Modal } from 'react-native';
import { AircraftProfile } from '@/components/aircraft/AircraftProfile';
import { CredentialEditor } from '@/components/records/CredentialEditor';
import { TaskEditor } from '@/components/tasks/editor/TaskEditor';
import { TaskView } from '@/components/tasks/view/TaskView';
import { prepareSchema } from '@/lib/domain/records';
import { SILENT } from '@/store/api/logbookApi';
import { useRecentWorkQuery } from '@/store/api/taskEditorApi';

const AFTER_LAUNCH_MS = 400;
const BETWEEN_STEPS_MS = 50;

/**
 * Once the first screen is up, does in idle moments what the first tap on each thing would otherwise wait for.
 * Naming a module is enough to run it, since Metro's inline requires put that off until then.
 */
export function useWarmUp(navigation: BottomTabBarProps['navigation']): void {
  // Held for good, so that a new task never waits for it.
  useRecentWorkQuery(undefined, SILENT);

  useEffect(() => {
    const preload = (route: string) => (): void => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== route) navigation.preload(route);
    };
    const steps: (() => unknown)[] = [
      preload('tasks/index'),
      () => [TaskEditor, TaskView, Modal],
      () => prepareSchema('task'),
      preload('aircraft/index'),
      preload('records/index'),
      () => [CredentialEditor, AircraftProfile],
      () => prepareSchema('credential'),
    ];
    let cancelled = false;
    let timer = setTimeout(next, AFTER_LAUNCH_MS);

    function next(): void {
      const step = steps.shift();
      if (cancelled || !step) return;
      step();
      timer = setTimeout(() => whenIdle(next), BETWEEN_STEPS_MS);
    }
    return () => {
      cancelled = true;
      clearTimeout(timer);
    };
  }, [navigation]);
}

/** Safari has no idle callback. */
const whenIdle = (work: () => void): unknown => (globalThis.requestIdleCallback ?? setTimeout)(work);
