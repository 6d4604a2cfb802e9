import { screen } from '@testing-library/react-native';
import { setClock, shiftClock, toLocalTimestamp } from '../../../../test/clock';
import {
  fillField,
  launchApp,
  launchAsGuest,
  openTab,
  pressButton,
  setAppState,
} from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';

it('studies the due cards of all decks, after midnight passes without a restart', async () => {
  setClock('2027-01-09T23:59');
  const client = await TestClient.createGuest();
  for (const cardId of ['chemistry-001', 'physics-001']) {
    await client.reviewCard(cardId, 'knew', toLocalTimestamp('2027-01-08T12:00'));
    await client.reviewCard(cardId, 'knew', toLocalTimestamp('2027-01-08T12:10'));
  }
  await launchApp(client.device);
  await openTab('Decks');
  await screen.findByText('Chemistry');

  shiftClock(2, 'minute');
  await setAppState('active');
  await pressButton(/2 cards across all decks/);

  expect(await screen.findByText('Card 1 of 2')).toBeOnTheScreen();
});

it('requires a name for a new deck', async () => {
  await launchAsGuest();
  await openTab('Decks');
  await pressButton('Create your first deck');
  await fillField('Deck name', '   ');
  await pressButton('Create deck');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your deck a name');
});
