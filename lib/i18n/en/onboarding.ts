export const onboarding = {
  title: 'Welcome',
  name: 'Name',
  start: 'Get started',
} as const;
