import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../../test/fakes/FakeDevice';
import { launchApp, pressButton, selectOption } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';
import { loadConceptDrill } from '../../../modules/concepts/drillRepository';
import type { Question } from '../../../types/content';

let device: FakeDevice;
let firstQuestion: Question;

beforeEach(async () => {
  const client = await TestClient.createGuest();
  firstQuestion = (await loadConceptDrill(client.scope, 'commas'))[0].question;
  device = await launchApp(client.device);
  await pressButton(/Drill Commas/);
});

async function checkChoice(choiceIndex: number) {
  await selectOption(new RegExp(`^${'ABCD'[choiceIndex % 4]}\\.`));
  await pressButton('Check answer');
}

it('hides the explanation until the answer is checked', async () => {
  await selectOption(/^A\./);

  expect(screen.queryByText('How to solve it')).not.toBeOnTheScreen();
});

it('confirms a correct answer', async () => {
  await checkChoice(firstQuestion.correctIndex);

  expect(await screen.findByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
});

it('says why a wrong answer fails', async () => {
  await checkChoice(firstQuestion.correctIndex + 1);

  expect(await screen.findByRole('heading', { name: /^Why [A-D] fails$/ })).toBeOnTheScreen();
});

it('shows the counts when the drill is ended early', async () => {
  await checkChoice(firstQuestion.correctIndex + 1);
  await pressButton('End drill');

  expect(
    (await screen.findAllByLabelText(/^(Right|Wrong):/)).map(tally => tally.props['aria-label']),
  ).toEqual(['Right: 0', 'Wrong: 1']);
});

it('opens the lesson during the drill', async () => {
  await pressButton('Lesson');

  expect(await screen.findByRole('heading', { name: 'The rule' })).toBeOnTheScreen();
});

it('saves the answer on a retry after storage was full', async () => {
  device.isStorageFull = true;
  await checkChoice(firstQuestion.correctIndex);
  device.isStorageFull = false;

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
});
