import { buffer } from 'node:stream/consumers';
import { loadPackCards } from '../src/modules/content/contentPack';
import { createRange } from '../src/utils/collections';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createPhoto } from './support/photos';
test('a new guest sees an empty "My decks" and the ready-made decks', async ({ app }) => {
  await app.startAsGuest();
  await app.openTab('Decks');

  await expect(app.getButton('Create your first deck')).toBeVisible();
  await expect(app.getButton(/ \d+ cards$/)).toHaveCount(11);
});

test.describe('in a new card', () => {
  async function openNewCard(app: AppDriver, path?: string) {
    await app.startAsGuest(path);
    await app.createDeck('Ions');
    await app.pressButton('Add card');
  }

  test('a back photo is saved, and Study shows it after a flip', async ({ app }) => {
    await openNewCard(app);
    await app.fillField('Front text', 'Copper(II)');
    await app.addPhoto('Back', await createPhoto());
    await app.pressButton('Save');
    await expect(app.getText(/^1 card$/)).toBeVisible();

    await app.pressButton('Study');
    await app.pressButton('Front: Copper(II)');

    await expect(app.getButton('Back: Photo').locator('img')).toHaveJSProperty('naturalWidth', 800);
  });

  test('a 4000×3000 photo with orientation 6 is stored upright at 1200×1600', async ({ app }) => {
    await openNewCard(app);
    await app.addPhoto('Front', await createPhoto(4000, 3000, 6));

    const photo = app.getCardSide('Front').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 1200);
    await expect(photo).toHaveJSProperty('naturalHeight', 1600);
  });

  test('saving two empty sides is blocked', async ({ app }) => {
    await openNewCard(app);
    await app.pressButton('Save');

    await expect(app.getText('Add text, image or audio to each side')).toHaveCount(2);
  });

  test('a denied microphone offers Settings, and a text card still saves', async ({ app }) => {
    await openNewCard(app, '/?deny=microphone');
    await app.startRecording('Front');
    await expect(
      app.getCardSide('Front').getByRole('button', { name: 'Allow access in Settings' }),
    ).toBeVisible();

    await app.fillField('Front text', 'Sulfate');
    await app.fillField('Back text', 'SO₄');
    await app.pressButton('Save');

    await expect(app.getText(/^1 card$/)).toBeVisible();
  });

  test('a recording stops at 60 s', async ({ app, page }) => {
    await page.clock.install();
    await openNewCard(app);
    await app.startRecording('Front');
    await app.getText(/^0:(?!00)/).waitFor();

    await page.clock.runFor('01:05');

    await expect(app.getText(/^60 s$/)).toBeVisible();
    await expect(app.getButton('Stop recording')).toBeHidden();
  });
});

test.describe('a ready-made deck', () => {
  test.beforeEach(async ({ app }) => {
    await app.startAsGuest();
    await app.openTab('Decks');
    await app.pressButton(/^Physics/);
  });

  test('has no edit or delete control', async ({ app }) => {
    await app.getButton('Copy to my decks').waitFor();

    await expect(app.getButton(/^(Edit|Delete|Add) /)).toHaveCount(0);
  });

  test('is copied as an editable deck', async ({ app }) => {
    await app.pressButton('Copy to my decks');
    await app.addTextCard('Mine', 'Added');

    await expect(app.getButton('Edit deck')).toBeVisible();
    await expect(app.getText(/^61 cards/)).toBeVisible();
  });

  for (const [description, distance, expectedText] of [
    ['a right swipe grades "Knew it"', 200, '1 knew it'],
    ['a left swipe grades "Still learning"', -200, '1 still learning'],
  ]) {
    test(description, async ({ app, page }) => {
      await app.pressButton('Study');
      await app.dragCard(distance);
      await page.mouse.up();

      await expect(app.getText(expectedText)).toBeVisible();
    });
  }

  test('a short drag neither grades nor flips', async ({ app, page }) => {
    await app.pressButton('Study');
    await app.dragCard(50);
    await page.mouse.up();
    await app.pressButton(/^Front:/);

    await expect(app.getButton(/^Back:/)).toBeVisible();
    await expect(app.getText('Card 1 of 60')).toBeVisible();
  });

  test('the stack keeps its top card when the device rotates', async ({ app, page }) => {
    await app.pressButton('Study');
    await app.getButton(/^Front:/).waitFor();
    await app.pressButton('Knew it');
    await app.getText('1 knew it').waitFor();
    await app.pressButton(/^Front:/);

    await page.setViewportSize({ width: 844, height: 390 });

    await expect(app.getButton(/^Back:/)).toBeInViewport({ ratio: 1 });
  });

  test('the stack follows ten grades and an undo', async ({ app }) => {
    await app.pressButton('Study');
    for (const cardNumber of createRange(10).map(index => index + 1)) {
      await app.getButton(/^Front:/).waitFor();
      await app.pressButton('Knew it');
      await app.getText(`${cardNumber} knew it`).waitFor();
    }
    await app.pressButton('Undo');
    await app.getText('9 knew it').waitFor();
    await app.pressButton(/^Front:/);

    const { back } = (await loadPackCards('physics'))[9];
    await expect(app.page.getByRole('button', { name: back.plainText })).toBeInViewport({
      ratio: 1,
    });
  });
});

test('an exported deck imports as the same cards', async ({ app, page }) => {
  await app.startAsGuest();
  await app.createDeck('Formulas');
  await app.addTextCard('=x+1', 'é, "quoted"');
  await app.pressButton('Edit deck');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(/^Export as CSV/),
  ]);
  await app.pressButton('Back');

  await app.pressButton('Import');
  await app.chooseFile(
    () => app.pressButton('Choose a file'),
    'Copy.csv',
    await buffer(await download.createReadStream()),
  );
  await app.pressButton('Import 1 card');

  await expect(app.getButton('=x+1 é, "quoted"')).toBeVisible();
});
