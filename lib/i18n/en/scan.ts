export const scan = {
  title: 'Scan workcard',
  unlock: {
    failed: 'The purchase did not go through, and nothing changed. Try again.',
  },
} as const;
