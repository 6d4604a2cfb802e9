import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createPhoto } from './support/photos';

test('a card that is saved offline shows the backup notice, and syncs on reconnect', async ({
  app,
  secondApp,
  context,
  page,
  email,
}) => {
  await app.startSignedIn(email);
  await app.createDeck('Ions');
  await context.setOffline(true);

  await app.addTextCard('Sulfate', 'SO₄');
  await expect(app.getText('Saved on this device; will back up later')).toBeVisible();
  await expect(app.getButton('Sulfate SO₄')).toBeVisible();

  await Promise.all([
    page.waitForResponse(response => Boolean(response.request().postData()?.includes('Sulfate'))),
    context.setOffline(false),
  ]);

  await secondApp.startSignedIn(email);
  await secondApp.openTab('Decks');
  await expect(secondApp.getButton('Ions 1 card')).toBeVisible();
});

test('a second device restores scores, cards, photos and clips', async ({
  app,
  secondApp,
  email,
}) => {
  await app.startAsGuest();
  await app.startSubjectTest('Math');
  await app.submitSection();
  await app.pressButton('Home');
  await app.createDeck('Ions');
  await app.pressButton('Add card');
  await app.addPhoto('Front', await createPhoto());
  await app.startRecording('Back');
  await app.getText(/^0:(?!0[0-2])/).waitFor();
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.pressButton('Settings');
  await app.pressButton('Sign in to back up');
  await app.enterCredentials(email);
  await app.waitForBackup();

  await secondApp.startSignedIn(email);
  await secondApp.openTab('Progress');
  await expect(secondApp.getButton('Math 1')).toBeVisible();
  await secondApp.openTab('Decks');
  await secondApp.pressButton(/^Ions/);
  await secondApp.pressButton('Photo Audio');
  await expect(secondApp.getCardSide('Front').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await secondApp.pressButton('Play audio');
  await expect(secondApp.getButton('Stop audio')).toBeVisible();
});

test.describe('"Delete my data" returns to onboarding with no decks or attempts', () => {
  async function createAndDeleteData(app: AppDriver) {
    await app.startSubjectTest('Math');
    await app.submitSection();
    await app.pressButton('Home');
    await app.createDeck('Ions');
    await app.pressButton('Back');
    await app.openTab('Home');
    await app.pressButton('Settings');
    await app.pressButton(/^Delete my data/);
    await app.pressDialogButton('Delete my data');
  }

  async function expectNoData(app: AppDriver) {
    await app.openTab('Decks');
    await expect(app.getButton('Create your first deck')).toBeVisible();
    await app.openTab('Progress');
    await expect(app.getHeading('Take a test to see progress')).toBeVisible();
  }

  test('for a guest', async ({ app }) => {
    await app.startAsGuest();
    await createAndDeleteData(app);
    await app.pressButton('Continue as guest');

    await expectNoData(app);
  });

  test('for an account, whose backup is gone too', async ({ app, email }) => {
    await app.startSignedIn(email);
    await createAndDeleteData(app);
    await app.pressButton('Sign in');
    await app.enterCredentials(email);
    await app.waitForBackup();

    await expectNoData(app);
  });
});
