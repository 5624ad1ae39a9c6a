import type * as phone from './reminders';

// A closed page cannot raise a notification without a push server, so the browser has no reminders.

export const reminderPermission: typeof phone.reminderPermission = async () => 'unsupported';

export const requestReminderPermission: typeof phone.requestReminderPermission = async () => undefined;

export const setReminders: typeof phone.setReminders = async () => undefined;

export const onReminderOpened: typeof phone.onReminderOpened = () => () => undefined;
