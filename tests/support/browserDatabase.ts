import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openLogbook } from './logbook';
import { fillLogbook } from './sampleLogbook';

/** Writes records to a database file, runs `script` on it, lends it to `work`, and removes it. */
export async function withDatabaseFile(records, work, script = '') {
  const folder = mkdtempSync(path.join(tmpdir(), 'logbook-'));
  try {
    const file = path.join(folder, 'logbook.db');
    const logbook = openLogbook({ file });
    await fillLogbook(logbook, records);
    await logbook.connection.exec(script);
    logbook.connection.close();
    return await work(file);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Leaves the app for a blank page of its origin, once the app has let go of its database. */
export async function leaveApp(page) {
  await page.route(
    '**/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: '<input type="file">' }),
    { times: 1 },
  );
  await page.goto('/blank');
}

/**
 * Swaps the app's database in the browser for a file. The app must have run once in this profile.
 * expo-sqlite keeps each file in a pool, behind a 4 KB header that starts with its name.
 */
export async function installDatabase(page, file) {
  await leaveApp(page);
  await page.locator('input').setInputFiles(file);
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
      const [name] = new TextDecoder().decode(header).split('\0');
      if (!name.includes('logbook.db')) continue;
      let writer;
      for (let tries = 0; !writer; tries += 1) {
        writer = await handle.createWritable().catch(async (error) => {
          if (tries > 100) throw error;
          await new Promise((resolve) => setTimeout(resolve, 50));
        });
      }
      await writer.write(header);
      if (name.endsWith('logbook.db')) await writer.write(document.querySelector('input').files[0]);
      await writer.close();
    }
  });
}
