import fs from 'node:fs';
import { register } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { defineConfig } from '@playwright/test';
import { getInboxCommand } from './dev/backend/inbox';
import { BACKEND_URLS, PREVIEW_URL, SMTP_URL } from './e2e/support/urls';

// Tests read answer keys through the app's own content module.
register('./e2e/support/jsonImportHook.mjs', pathToFileURL(__filename));

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel warn';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: path.join(__dirname, 'build/test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  webServer: [
    { command: getInboxCommand(SMTP_URL, BACKEND_URLS.inboxUrl), url: BACKEND_URLS.inboxUrl },
    { command: 'tsx e2e/support/startServer.ts', url: `${BACKEND_URLS.apiUrl}/health` },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${new URL(PREVIEW_URL).port}`,
      env: { VITE_API_URL: BACKEND_URLS.apiUrl },
      url: PREVIEW_URL,
    },
  ].map(server => ({
    ...server,
    cwd: __dirname,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
  })),
});
