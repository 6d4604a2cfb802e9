import { takeSignInCode } from '../../dev/backend/inbox';
import { seedAccount } from '../../dev/backend/seedAccount';
import { generateHistory, SAMPLE_STUDENT_SIZE } from '../../dev/sample/generateHistory';
import { test } from '../support/fixtures';
import { BACKEND_URLS } from '../support/urls';
import { captureScreen, scrollToText } from './capture';

test('sign-in and settings', async ({ app, page, context, email }) => {
  await page.goto('/');
  await captureScreen(app, 'welcome');
  await app.pressButton('Continue as guest');
  await app.pressButton('Settings');
  await captureScreen(app, 'settings-guest');
  await app.pressButton('Privacy policy');
  await captureScreen(app, 'privacy');
  await scrollToText(app, 'Deleting your data');
  await captureScreen(app, 'privacy-deletion');
  await app.pressButton('Back');
  await app.pressButton('Sign in to back up');
  await app.fillField('Email', email);
  await captureScreen(app, 'sign-in-email');
  await context.setOffline(true);
  await app.pressButton('Send code');
  await captureScreen(app, 'sign-in-offline');
  await context.setOffline(false);
  await app.pressButton('Send code');
  const code = await takeSignInCode(BACKEND_URLS.inboxUrl, email);
  await app.fillField('Six-digit code', '4827');
  await captureScreen(app, 'sign-in-code');
  await app.fillField('Six-digit code', code === '482700' ? '482701' : '482700');
  await captureScreen(app, 'sign-in-wrong-code');
  await page.route('**/auth/verify', async route => {
    await captureScreen(app, 'sign-in-verifying');
    await route.continue();
  });
  await app.fillField('Six-digit code', code);

  await app.pressButton('Settings');
  await captureScreen(app, 'settings-synced');
  await context.setOffline(true);
  await app.toggleSwitch('Timer on by default');
  await captureScreen(app, 'settings-backup-pending');
  await app.pressButton(/^Delete my data/);
  await captureScreen(app, 'settings-delete-confirmation');
  await app.pressDialogButton('Delete my data');
  await captureScreen(app, 'welcome-deletion-pending');
});

test('sample student', async ({ app, email }) => {
  await seedAccount(BACKEND_URLS, email, await generateHistory(SAMPLE_STUDENT_SIZE));
  await app.startSignedIn(email);
  await app.waitForBackup();
  await captureScreen(app, 'sample-home');
  await app.openTab('Concepts');
  await app.selectOption('Math');
  await captureScreen(app, 'sample-concepts');
  await app.pressButton(/^Mistakes/);
  await captureScreen(app, 'sample-mistakes');
  await app.pressButton('Back');
  await app.openTab('Decks');
  await captureScreen(app, 'sample-decks');
  await app.openTab('Progress');
  await captureScreen(app, 'sample-progress');
  await scrollToText(app, 'Test history');
  await captureScreen(app, 'sample-progress-mastery');
  await app.pressButton('All 5');
  await captureScreen(app, 'sample-history');
  await app
    .getButton(/Full exam/)
    .first()
    .click();
  await captureScreen(app, 'sample-results');
  await scrollToText(app, 'Took the longest');
  await captureScreen(app, 'sample-results-pacing');
  await app.pressButton('Review answers');
  await captureScreen(app, 'sample-review-all');
  await app.selectOption('Wrong');
  await app
    .getButton(/^Wrong English/)
    .first()
    .click();
  await captureScreen(app, 'sample-review-wrong-expanded');
});

test('100 attempts', async ({ app, email }) => {
  await seedAccount(
    BACKEND_URLS,
    email,
    await generateHistory({
      ...SAMPLE_STUDENT_SIZE,
      dayCount: 300,
      fullExamCount: 20,
      subjectTestCount: 80,
    }),
  );
  await app.startSignedIn(email);
  await app.waitForBackup();
  await app.openTab('Progress');
  await app.pressButton(/^Tests shown/);
  await app.selectOption('All time');
  await captureScreen(app, 'progress-100-attempts');
});
