import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, selectOption } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';
import { getMidnight } from '../../../utils/time';

async function openMistakes(daysSinceMiss: number) {
  const client = await TestClient.createGuest();
  await client.addResponses([
    { isCorrect: false, answeredAt: getMidnight(Date.now(), -daysSinceMiss) },
  ]);
  await launchApp(client.device);
  await openTab('Concepts');
  await pressButton(/^Mistakes/);
}

it('says that nothing is due on the day of the miss', async () => {
  await openMistakes(0);

  expect(await screen.findByText('Nothing is due today.')).toBeOnTheScreen();
});

it('retries a due mistake on the drill screen', async () => {
  await openMistakes(1);
  await pressButton('Retry 1 mistake');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

it('filters by subject', async () => {
  await openMistakes(1);
  await pressButton('Subject: English');
  await selectOption('Math');

  expect(screen.getByRole('heading', { name: 'No Math mistakes' })).toBeOnTheScreen();
});
