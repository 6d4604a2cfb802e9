import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '../../../../test/fakes/FakeDevice';
import {
  fillField,
  launchApp,
  openDeck,
  pressAndroidBack,
  pressButton,
  setAppState,
} from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';
import { readCardDraft } from '../../../modules/decks/cardDraft';

let client: TestClient;
let device: FakeDevice;

beforeEach(async () => {
  client = await TestClient.createGuest();
  ({ device } = client);
  await client.addCard(await client.createDeck('Ions'), {
    frontText: 'Sulfate',
    backImageUri: 'original.jpg',
  });
  await openDeck(device, 'Ions');
});

async function recordBack(positionMs: number) {
  await pressButton('Record');
  await act(async () => device.emitRecordingProgress({ positionMs, level: 0.5 }));
}

async function replacePhoto() {
  await pressButton('Replace photo');
  await pressButton('Choose from library');
  await waitFor(() => expect(device.mediaFileNames.size).toBe(2));
}

describe('a new card', () => {
  beforeEach(async () => {
    await pressButton('Add card');
    await fillField('Front text', 'Nitrate');
  });

  it('is refused with one empty side', async () => {
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add text, image or audio to each side');
  });

  it('is refused with a side over 500 characters', async () => {
    await fillField('Back text', 'x'.repeat(501));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer');
  });

  it('is followed by an empty form after "Save and add another"', async () => {
    await fillField('Back text', 'NO₃');
    await pressButton('Save and add another');

    await waitFor(() => expect(screen.getByLabelText('Front text')).toHaveDisplayValue(''));
    expect(await client.listFrontTexts()).toEqual(['Nitrate', 'Sulfate']);
  });

  it('is saved once when Save is pressed twice', async () => {
    await fillField('Back text', 'NO₃');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton)));

    expect(await client.listFrontTexts()).toEqual(['Nitrate', 'Sulfate']);
  });

  it('asks before its text is discarded', async () => {
    await pressAndroidBack();

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('is restored when the process is killed while the camera is open', async () => {
    const pickImage = jest
      .spyOn(device.services.imageSource, 'pickImage')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await waitFor(() => expect(pickImage).toHaveBeenCalled());

    await launchApp(device);

    expect(await screen.findByLabelText('Front text')).toHaveDisplayValue('Nitrate');
  });

  it('is not restored after it was discarded', async () => {
    await pressButton('Close');
    await pressButton('Discard changes');
    await screen.findByLabelText('Search cards');

    expect(await readCardDraft(device.services.keyValueStore, client.user.id)).toBeNull();
  });

  it('offers Settings when the camera is denied, until access is granted there', async () => {
    device.deniedPermissions.add('camera');
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await pressButton('Allow access in Settings');
    await setAppState('active');

    expect(screen.queryByText('Allow access in Settings')).not.toBeOnTheScreen();
  });

  describe('keeps its clip when the recording is ended by', () => {
    beforeEach(() => recordBack(4000));

    it('Save', async () => {
      await pressButton('Save');

      expect((await client.listAllCards())[0]).toMatchObject({
        frontText: 'Nitrate',
        backAudioSec: 4,
      });
    });

    it('the app going to the background', async () => {
      await setAppState('background');

      expect(await screen.findByText('4 s')).toBeOnTheScreen();
    });

    it('a call, which stops the progress events', async () => {
      expect(await screen.findByText('4 s')).toBeOnTheScreen();
    });
  });

  it('records again after an interrupted recording', async () => {
    await recordBack(4000);
    await setAppState('background');
    await pressButton('Remove audio');
    await recordBack(7000);
    await setAppState('background');

    expect(await screen.findByText('7 s')).toBeOnTheScreen();
  });
});

describe('a saved card', () => {
  beforeEach(() => pressButton(/Sulfate/));

  it('keeps its original photo when a replacement is discarded', async () => {
    await replacePhoto();
    await pressButton('Close');
    await pressButton('Discard changes');

    await waitFor(() => expect([...device.mediaFileNames]).toEqual(['original.jpg']));
  });

  it('loses its original photo when a replacement is saved', async () => {
    await replacePhoto();
    await pressButton('Save');

    expect([...device.mediaFileNames]).toEqual([(await client.listAllCards())[0].backImageUri]);
  });

  it('is deleted with its photo after a confirmation', async () => {
    await pressButton('Delete card');
    await pressButton('Delete');
    await screen.findByText('No cards yet');

    expect([...device.mediaFileNames]).toEqual([]);
  });
});
