import { runInThisContext } from 'node:vm';
import { screen } from '@testing-library/react-native';
import { setClock } from '../../../test/clock';
import { launchApp, openTab, pressButton, setAppState } from '../../../test/screens';
import { TestClient } from '../../../test/TestClient';

/** Jest gives each test file a copy of `process.env`, and only the original sets the time zone. */
function setTimeZone(timeZone: string) {
  runInThisContext('process').env.TZ = timeZone;
}

afterEach(() => setTimeZone(process.env.TZ));

it('counts and queues the cards that come due with a time zone change, without a restart', async () => {
  // It is January 9 in Chicago and January 10 in Tokyo; the cards are due on January 10 in both.
  setTimeZone('America/Chicago');
  setClock('2027-01-09T18:00:00Z');
  const client = await TestClient.createGuest();
  for (const cardId of ['chemistry-001', 'physics-001']) {
    await client.reviewCard(cardId, 'knew', '2027-01-08T12:00:00.000Z');
    await client.reviewCard(cardId, 'knew', '2027-01-08T12:10:00.000Z');
  }
  await launchApp(client.device);
  await openTab('Decks');
  await screen.findByText('Chemistry');
  expect(screen.queryByText(/across all decks/)).not.toBeOnTheScreen();

  setTimeZone('Asia/Tokyo');
  await setAppState('active');
  await pressButton(/2 cards across all decks/);

  expect(await screen.findByText('Card 1 of 2')).toBeOnTheScreen();
});
