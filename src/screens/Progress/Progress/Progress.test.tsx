import { fireEvent, screen } from '@testing-library/react-native';
import { setClock, shiftClock } from '../../../../test/clock';
import { launchApp, openTab, pressButton } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';

beforeEach(async () => {
  setClock('2027-01-04T09:00');
  const client = await TestClient.createGuest();
  for (const correctCount of [26, 30, 33, 37]) {
    shiftClock(1, 'day');
    await client.submitSections([correctCount], { subject: 'math', timed: correctCount < 37 });
  }
  await launchApp(client.device);
  await openTab('Progress');
});

it('describes the latest test, and its conditions, to a screen reader', async () => {
  expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Test 4 of 4: Jan 8, Classic Test 1, Untimed · Retake, Math 24',
  });
});

it('steps through the chart without a gesture', async () => {
  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('button', { name: 'Math 22' })).toBeOnTheScreen();
});

it('gives each mastery bar a text equivalent', async () => {
  expect(await screen.findAllByLabelText(/, \d+% of \d+ answers?$/)).toHaveLength(6);
});

it('reopens the oldest attempt from the history', async () => {
  await pressButton('All 4');
  await pressButton(/Jan 5/);

  expect(await screen.findByRole('heading', { name: 'Math 18' })).toBeOnTheScreen();
});
