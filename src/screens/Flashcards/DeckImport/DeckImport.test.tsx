import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pressAndroidBack,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';

let client: TestClient;

beforeEach(async () => {
  client = await TestClient.createGuest();
  await launchApp(client.device);
  await openTab('Decks');
  await pressButton('Import');
});

async function previewText(text: string) {
  await fillField('Cards to import', text);
  await pressButton('Preview cards');
}

it('imports a file as a deck with the file’s name', async () => {
  client.device.pickedDocument = {
    fileName: 'Ions.csv',
    sizeBytes: 7,
    readText: async () => 'a,1\nb,2',
  };
  await pressButton('Choose a file');
  await pressButton('Import 2 cards');

  expect([await client.listDeckNames(), await client.listFrontTexts()]).toEqual([
    ['Ions'],
    ['a', 'b'],
  ]);
});

it('refuses a file over 5 MB without reading it', async () => {
  client.device.pickedDocument = {
    fileName: 'Large.csv',
    sizeBytes: 6_000_000,
    readText: () => new Promise(() => {}),
  };
  await pressButton('Choose a file');

  expect(await screen.findByRole('alert')).toHaveTextContent(/5 MB limit/);
});

it('lists a skipped row with its reason', async () => {
  await previewText('a,1\nb,');
  await selectOption(/^Skipped/);

  expect(screen.getByText('The back is empty')).toBeOnTheScreen();
});

it('says that extra columns are ignored', async () => {
  await previewText('a,1,tag');

  expect(screen.getByRole('alert')).toHaveTextContent(/The rest are ignored/);
});

it('applies a custom separator', async () => {
  await previewText('a - 1\nb - 2');
  await pressButton('Separator: Automatic');
  await selectOption('Custom');
  await fillField('Between front and back', ' - ');

  expect(screen.getByRole('button', { name: 'Import 2 cards' })).toBeEnabled();
});

it('drops the first row when it is marked as a header', async () => {
  await previewText('Ion,Charge\na,1');
  await toggleSwitch('First row is a header');

  expect(screen.getByRole('button', { name: 'Import 1 card' })).toBeEnabled();
});

it('returns from the preview to the pasted text on the header’s back button', async () => {
  await previewText('a,1');
  await pressButton('Back');

  expect(screen.getByLabelText('Cards to import')).toHaveDisplayValue('a,1');
});

it('returns from the preview to the pasted text on Android’s back button', async () => {
  await previewText('a,1');
  await pressAndroidBack();

  expect(screen.getByLabelText('Cards to import')).toHaveDisplayValue('a,1');
});

it('asks before Android’s back button discards the pasted text', async () => {
  await fillField('Cards to import', 'a,1');
  await pressAndroidBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
