import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, selectOption, toggleSwitch } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';
import { findActiveAttempt } from '../../../modules/exam/attemptRepository';

let client: TestClient;

beforeEach(async () => {
  client = await TestClient.createGuest();
});

async function openSetup() {
  await launchApp(client.device);
  await pressButton('Full Exam');
}

it('defaults to Classic', async () => {
  await openSetup();

  expect(await screen.findByRole('radio', { name: /215 questions/ })).toBeChecked();
});

it('stores the chosen options on the attempt', async () => {
  await openSetup();
  await selectOption(/Enhanced/);
  await pressButton(/Enhanced Test 1/);
  await selectOption(/Enhanced Test 3/);
  await toggleSwitch(/Include Science/);
  await selectOption('1.5×');
  await pressButton('Start exam');

  expect(await findActiveAttempt(client.scope)).toMatchObject({
    formId: 'enhanced-3',
    includesScience: false,
    timeMultiplier: 1.5,
  });
});

it('remembers the format, Science and time after a restart', async () => {
  await openSetup();
  await selectOption(/Enhanced/);
  await toggleSwitch(/Include Science/);
  await selectOption('2×');

  await openSetup();

  expect(await screen.findByRole('radio', { name: /Enhanced/, checked: true })).toHaveTextContent(
    /131 questions4 h 10 min/,
  );
});

it('defaults to the next test that is not yet taken', async () => {
  await client.submitSections([0], { formId: 'enhanced-1', subject: 'math' });
  await openSetup();
  await selectOption(/Enhanced/);

  expect(await screen.findByText('Enhanced Test 2')).toBeOnTheScreen();
});

describe('with an exam in progress', () => {
  beforeEach(async () => {
    await client.startExam({ subject: 'math' });
    await openSetup();
    await pressButton('Start exam');
  });

  it('keeps that exam when the student declines', async () => {
    await pressButton('Keep my exam');

    expect(await findActiveAttempt(client.scope)).toMatchObject({ kind: 'subject' });
  });

  it('replaces that exam when the student confirms', async () => {
    await pressButton('Discard and start');
    await screen.findByText('English directions');

    expect(await findActiveAttempt(client.scope)).toMatchObject({ kind: 'full' });
  });
});
