import { screen } from '@testing-library/react-native';
import { setClock, shiftClock } from '../../../../test/clock';
import { VALID_CODE } from '../../../../test/fakes/FakeApi';
import { FakeDevice } from '../../../../test/fakes/FakeDevice';
import { fillField, launchApp, pressButton } from '../../../../test/screens';
import { STUDENT_EMAIL } from '../../../../test/TestClient';

let device: FakeDevice;

beforeEach(async () => {
  setClock('2027-01-08T09:00');
  device = await launchApp();
  await pressButton('Sign in');
  await fillField('Email', STUDENT_EMAIL);
  await pressButton('Send code');
});

it('signs in from a pasted code with spaces', async () => {
  await fillField('Six-digit code', ' 123 456 ');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it.each([
  ['invalid_code', /That code isn’t right/],
  ['expired_code', /That code has expired/],
  ['unreachable', /Check your connection/],
])('explains %s', async (failure, expectedMessage) => {
  device.api.failure = failure;
  await fillField('Six-digit code', VALID_CODE);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('starts a new code when a digit is typed after a wrong one', async () => {
  await fillField('Six-digit code', '000000');
  await fillField('Six-digit code', '0000001');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('1');
});

it('offers a new code only after the countdown', async () => {
  expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();

  shiftClock(30, 'second');

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
