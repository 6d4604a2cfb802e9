import { screen, within } from '@testing-library/react-native';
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
  [0, ['Commas', 'Not started']],
  [4, ['Commas', '4 of 4 correct', '100%']],
  [5, ['Commas', '5 of 5 correct', 'Strong', '100%']],
])('after %i correct answers shows %j', async (answerCount, expectedTexts) => {
  const row = await findCommasRow(Array(answerCount).fill(true));

  expect(
    within(row)
      .getAllByText(/./)
      .map(text => text.props.children),
  ).toEqual(expectedTexts);
});

it('opens a lesson with one press', async () => {
  await findCommasRow([]);
  await pressButton('Commas lesson');

  expect(await screen.findByRole('heading', { name: 'The usual trap' })).toBeOnTheScreen();
});
