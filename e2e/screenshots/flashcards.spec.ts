import { test } from '../support/fixtures';
import { createPhoto } from '../support/photos';
import { captureScreen } from './capture';

test('own deck', async ({ app, page }) => {
  await app.startAsGuest('/?deny=microphone');
  await app.openTab('Decks');
  await captureScreen(app, 'decks-empty');
  await app.pressButton('Create your first deck');
  await app.pressButton('Create deck');
  await captureScreen(app, 'deck-invalid-name');
  await app.fillField('Deck name', 'Ions');
  await app.selectOption('Science');
  await app.pressButton('Create deck');
  await captureScreen(app, 'deck-empty');
  await app.pressButton('Add card');
  await app.startRecording('Front');
  await app.pressButton('Save');
  await captureScreen(app, 'card-invalid-and-denied');
  await app.getButton('Allow access in Settings').first().click();
  await app.fillField('Front text', 'Which ion makes a solution basic?');
  await app.fillField('Back text', 'Hydroxide');
  await app.addPhoto('Back', await createPhoto());
  await app.startRecording('Back');
  await app.getText(/^0:(?!0[0-2])/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'card-recording');
  await app.pressButton('Stop recording');
  await app.pressButton('Play audio');
  await captureScreen(app, 'card-playback');
  await app.pressButton('Close');
  await captureScreen(app, 'card-discard-confirmation');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');
  await captureScreen(app, 'deck-cards');

  await app.pressButton('Study');
  await app.pressButton(/^Front:/);
  await captureScreen(app, 'study-photo-and-audio');
  await app.pressButton('Knew it');
  await captureScreen(app, 'study-none-missed');

  await page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.open('keyval-store').onsuccess = event => {
          const store = event.target.result
            .transaction('keyval', 'readwrite')
            .objectStore('keyval');
          store.delete(IDBKeyRange.bound('media/', 'media0'));
          store.transaction.oncomplete = () => resolve(null);
        };
      }),
  );
  await page.reload();
  await app.openTab('Decks');
  await app.pressButton(/^Ions/);
  await app.pressButton('Study');
  await app.pressButton(/^Front:/);
  await captureScreen(app, 'study-media-unavailable');
  await app.pressButton('End round');
  await app.pressButton('Edit deck');
  await captureScreen(app, 'deck-menu');
  await app.pressButton('Delete deck');
  await captureScreen(app, 'deck-delete-confirmation');
});

test('ready-made deck', async ({ app, page }) => {
  await app.startAsGuest();
  await app.openTab('Decks');
  await app.pressButton(/^Trigonometry/);
  await captureScreen(app, 'deck-ready-made');
  await app.pressButton('Study');
  for (const [index, label] of ['Knew it', 'Still learning'].entries()) {
    await app.getButton(/^Front:/).waitFor();
    await app.pressButton(label);
    await app.getText(`Card ${index + 2} of`).waitFor();
  }
  await captureScreen(app, 'study-front');
  await app.pressButton(/^Front:/);
  await captureScreen(app, 'study-back');
  await app.dragCard(70);
  await captureScreen(app, 'study-swiping', { auditsLayout: false });
  await page.mouse.up();
  await app.pressButton('End round');
  await captureScreen(app, 'study-summary');
});

test('import', async ({ app }) => {
  await app.startAsGuest();
  await app.openTab('Decks');
  await app.pressButton('Import');
  await app.chooseFile(
    () => app.pressButton('Choose a file'),
    'deck.xlsx',
    Buffer.from('PK\x03\x04'),
  );
  await app.fillField(
    'Cards to import',
    'Term,Definition\ncation,a positive ion,chapter 2\nanion,a negative ion\nisotope,',
  );
  await captureScreen(app, 'import-source');
  await app.pressButton('Preview cards');
  await captureScreen(app, 'import-preview');
});
