import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Two embedded databases in one folder would damage it. Returns the function that frees the folder. */
export function lockFolder(folder: string): () => void {
  const file = path.join(folder, 'server.pid');
  if (existsSync(file)) {
    const holder = Number(readFileSync(file, 'utf8'));
    // A restarted container often gets the process id that it had before.
    if (holder > 0 && holder !== process.pid && isRunning(holder)) {
      throw new Error(`${folder} is in use by process ${holder}. If that is not a server, delete ${file}.`);
    }
    rmSync(file);
  }
  writeFileSync(file, String(process.pid), { flag: 'wx' });
  return () => rmSync(file, { force: true });
}
