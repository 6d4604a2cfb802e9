import { seedAccount } from '../dev/backend/seedAccount';
import { generateHistory, SAMPLE_STUDENT_SIZE } from '../dev/sample/generateHistory';
import { expect, test } from './support/fixtures';
import { BACKEND_URLS } from './support/urls';

test('without attempts, Progress shows a message instead of a chart', async ({ app, page }) => {
  await app.startAsGuest();
  await app.openTab('Progress');

  await expect(app.getHeading('Take a test to see progress')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
});

test('tapping the chart shows the details of that test', async ({ app, page, email }) => {
  await seedAccount(BACKEND_URLS, email, await generateHistory(SAMPLE_STUDENT_SIZE));
  await app.startSignedIn(email);
  await app.waitForBackup();
  await app.openTab('Progress');
  const chart = page.getByRole('slider');

  await chart.click({ position: { x: 45, y: 100 } });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Test 1 of 5: .*Classic Test 1/);
});
