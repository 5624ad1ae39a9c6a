import { chromium } from '@playwright/test';
import { driver } from './app';
import { browserProcesses } from './backup';
import { launchOptions, phoneOptions } from './browserOptions.mjs';

/** A browser of its own whose storage is on disk, and so outlives it. */
export async function launchWithProfile(folder, baseURL) {
  const context = await chromium.launchPersistentContext(folder, {
    ...launchOptions,
    ...phoneOptions,
    baseURL,
  });
  return driver(context.pages()[0]);
}

/** Looks the browser up now, so that the returned function kills it without delay. */
export async function killerOf(page) {
  const { id } = (await browserProcesses(page)).find(({ type }) => type === 'browser');
  const closed = page.context().waitForEvent('close', { timeout: 0 });
  return () => {
    // Playwright starts each browser as a process group of its own.
    process.kill(-id, 'SIGKILL');
    return closed;
  };
}
