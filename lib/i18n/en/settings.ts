export const settings = {
  title: 'Settings',
  profile: 'Profile',
  name: 'Name',
  role: 'Role',
  roleHint: 'It only sets the default filters.',
  licenceNumber: 'Licence number (optional)',
  photo: 'Photo (optional)',
  reminders: 'Expiry reminders',
  reminderDays: 'Days of warning before expiry',
  reminderDaysHint:
    'A record counts as expiring this many days ahead. Reminders come then, and 7 days before.',
  warning: 'Warning period',
  warningDays_one: '{{count}} day before expiry',
  warningDays_other: '{{count}} days before expiry',
  security: 'Security',
  about: 'About',
  version: 'Version {{version}}',
} as const;
