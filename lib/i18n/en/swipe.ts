export const swipe = {
  menu: 'Actions for {{name}}',
  hint: 'Swipe a card right to edit it, or left to delete it.',
  gotIt: 'Got it',
} as const;
