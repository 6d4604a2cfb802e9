import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openDeck, pressButton } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';

let client: TestClient;

beforeEach(async () => {
  client = await TestClient.createGuest();
  await client.createDeck('Ions', ['Sulfate', 'Nitrate']);
  await openDeck(client.device, 'Ions');
});

it('filters the cards by search text', async () => {
  await screen.findByText('Sulfate');
  await fillField('Search cards', 'nitr');

  await waitFor(() =>
    expect(screen.getAllByText(/ate$/).map(title => title.props.children)).toEqual(['Nitrate']),
  );
});

it('shows a new name after it is saved', async () => {
  await pressButton('Edit deck');
  await pressButton('Name and subject');
  await fillField('Deck name', 'Anions');
  await pressButton('Save deck');

  expect(await screen.findByRole('heading', { name: 'Anions' })).toBeOnTheScreen();
});

it('exports the deck as CSV', async () => {
  await pressButton('Edit deck');
  await pressButton(/Export as CSV/);
  await screen.findByText('Deck exported');

  expect(client.device.savedFile).toEqual({
    fileName: 'Ions.csv',
    text: '\uFEFF"Front","Back"\r\n"Sulfate","Sulfate answer"\r\n"Nitrate","Nitrate answer"',
  });
});

it('deletes the deck after a confirmation', async () => {
  await pressButton('Edit deck');
  await pressButton('Delete deck');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Create your first deck' })).toBeOnTheScreen();
});
