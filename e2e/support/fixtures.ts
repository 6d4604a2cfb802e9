import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** The browser logs each failed request, including those that a test provokes and the app handles. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

function collectErrors(page: Page, errors: string[]) {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

/** Any console error on a device fails its test. */
export const test = baseTest.extend<{ app: AppDriver; secondApp: AppDriver; email: string }>({
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    collectErrors(page, errors);
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },
  secondApp: async ({ browser }, provide) => {
    const errors: string[] = [];
    const page = await browser.newPage();
    collectErrors(page, errors);
    await provide(new AppDriver(page));
    await page.close();
    expect(errors).toEqual([]);
  },
  email: ({}, provide) => provide(`student-${randomUUID().slice(0, 8)}@example.com`),
});
