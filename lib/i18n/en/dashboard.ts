export const dashboard = {
  greeting: 'Hello, {{name}}',
  recentTasks: 'Tasks in the last {{days}} days',
  quickActions: 'Quick actions',
  newTask: 'New task',
  scan: 'Scan workcard',
  newAircraft: 'New aircraft',
  emptyTitle: 'Add your first aircraft',
  emptyMessage: 'Its tasks and hours will show here.',
  addAircraft: 'Add aircraft',
} as const;
