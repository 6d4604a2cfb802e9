import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';

async function findCommasRow(results: boolean[]) {
  const client = await TestClient.createGuest();
  await client.addResponses(results.map(isCorrect => ({ isCorrect })));
  await launchApp(client.device);
  await openTab('Concepts');
  return screen.findByRole('button', { name: 'Commas' });
}

it.each([
  [[], 'CommasNot started'],
  [[true, true, true, true], 'Commas4 of 4 answers100%'],
  [[true, true, true, true, true], 'Commas5 of 5 answersStrong100%'],
])('after the answers %j shows "%s"', async (results, expectedText) => {
  expect(await findCommasRow(results)).toHaveTextContent(expectedText);
});

it('opens a lesson with one press', async () => {
  await findCommasRow([]);
  await pressButton('Commas lesson');

  expect(await screen.findByRole('heading', { name: 'The usual trap' })).toBeOnTheScreen();
});
