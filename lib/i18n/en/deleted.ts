export const deleted = {
  restore: 'Restore',
  restored: 'Restored',
  when: 'Deleted {{day}}',
  more: 'Show older',
  empty: 'Nothing has been deleted',
  emptyHint: 'Whatever you delete waits here, and can be restored at any time.',
} as const;
