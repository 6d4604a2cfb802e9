import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../../test/fakes/FakeDevice';
import { fillField, launchApp, pressButton } from '../../../../test/screens';
import { STUDENT_EMAIL } from '../../../../test/TestClient';

let device: FakeDevice;

beforeEach(async () => {
  device = await launchApp();
  await pressButton('Sign in');
});

async function sendCode(email: string) {
  await fillField('Email', email);
  await pressButton('Send code');
}

it('rejects text that is not an address', async () => {
  await sendCode('student');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('trims the address and ignores its case', async () => {
  await sendCode(' Student@Example.com ');

  expect(await screen.findByText('student@example.com')).toBeOnTheScreen();
});

it('says how long to wait when rate-limited', async () => {
  device.api.failure = 'rate_limited';
  await sendCode(STUDENT_EMAIL);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Too many codes requested. Try again in 10 minutes.',
  );
});
