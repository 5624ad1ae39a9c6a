/** Logs the kind of a fault and where it arose. Messages are left out: a driver's may quote stored values. */
export function logFault(error: Error): void {
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
  const kind = [error.name, (error as NodeJS.ErrnoException).code].filter(Boolean).join(' ');
  console.error([`${new Date().toISOString()} ${kind}`, ...frames].join('\n'));
}
