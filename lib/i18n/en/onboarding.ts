export const onboarding = {
  title: 'Welcome',
  intro:
    'Your maintenance logbook lives on this device and works offline. Only your name is needed to begin.',
  offers: 'Optional, now or later in Settings',
  start: 'Get started',
} as const;
