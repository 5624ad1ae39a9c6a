import { useEffect } from 'react';
import { onReminderOpened } from '@/lib/device/reminders';
import { keepRemindersFresh } from '@/store/reminders';
import { openRecord } from './recordTabs';

/** Mounted once, behind the gate. */
export function useReminders(): void {
  useEffect(() => keepRemindersFresh(), []);
  useEffect(() => onReminderOpened(openRecord), []);
}
