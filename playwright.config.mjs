import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './tests/support/browserOptions.mjs';

// Workers inherit the variable, so all of them agree on the port. It differs between runs on one machine.
const port = (process.env.TEST_PORT ??= String(20_000 + (process.pid % 10_000)));
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: '.output/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '100%',
  reporter: 'list',
  use: { baseURL, launchOptions, ...phoneOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: {
    command: 'node scripts/server.mjs',
    url: `http://127.0.0.1:${port}/health`,
    timeout: 120_000,
    env: {
      PORT: port,
      DATA_DIR: (process.env.TEST_DATA_DIR ??= mkdtempSync(path.join(tmpdir(), 'logbook-server-'))),
    },
  },
});
