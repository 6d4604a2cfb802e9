import { screen } from '@testing-library/react-native';
import { setClock, shiftClock } from '../../../../test/clock';
import { launchApp, launchAsGuest, pressButton, selectOption } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';
import { updateUserGoals } from '../../../modules/account/users';

it('keeps a lowered target after a restart', async () => {
  const device = await launchAsGuest();
  await pressButton('Lower target');
  await pressButton('Lower target');

  await launchApp(device);

  expect(await screen.findByLabelText('Target 34')).toBeOnTheScreen();
});

it('cannot raise the target above 36', async () => {
  await launchAsGuest();

  expect(await screen.findByRole('button', { name: 'Raise target' })).toBeDisabled();
});

it.each([
  ['2027-02-27', '50 days to test day'],
  ['2027-01-09', 'Test day is tomorrow'],
  ['2027-01-07', 'Add your next test date'],
])('for a test on %s shows "%s"', async (testDate, expectedText) => {
  setClock('2027-01-08T23:00');
  const client = await TestClient.createGuest();
  await updateUserGoals(client.runtime.userStore, client.user.id, () => ({ testDate }));

  await launchApp(client.device);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('the day after a full exam', () => {
  beforeEach(async () => {
    setClock('2027-01-08T09:00');
    const client = await TestClient.createGuest();
    await client.submitSections([75, 60, 40, 39]);
    shiftClock(1, 'day');
    await launchApp(client.device);
  });

  it('shows the last composite', async () => {
    expect(await screen.findByLabelText('Score 36 of 36, target 36')).toBeOnTheScreen();
  });

  it('shows the streak', async () => {
    expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
  });

  it('marks the mistakes task done after its retry', async () => {
    await pressButton(/Retry 1 mistake/);
    await selectOption(/^A\./);
    await pressButton('Check answer');
    await pressButton('Next');
    await pressButton('Done');

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  });
});

it('starts the planned exam with one press', async () => {
  const client = await TestClient.createGuest();
  await client.addResponses([{}]);
  await launchApp(client.device);

  await pressButton(/Take Enhanced Test 1/);

  expect(await screen.findByRole('heading', { name: 'English directions' })).toBeOnTheScreen();
});
