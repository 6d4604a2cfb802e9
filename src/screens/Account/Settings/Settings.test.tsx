import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '../../../../test/fakes/FakeDevice';
import {
  launchApp,
  launchAsGuest,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';

async function deleteData() {
  await pressButton(/^Delete my data/);
  await pressButton('Delete my data');
}

it('shows the app version', async () => {
  await launchAsGuest();
  await pressButton('Settings');

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

it('applies the timer default to exam setup after a restart', async () => {
  const device = await launchAsGuest();
  await pressButton('Settings');
  await toggleSwitch('Timer on by default');

  await launchApp(device);
  await pressButton('Full Exam');

  expect(await screen.findByRole('switch', { name: /^Timed/ })).not.toBeChecked();
});

it('switches to the dark appearance', async () => {
  await launchAsGuest();
  await pressButton('Settings');
  await pressButton(/^Appearance/);
  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2F4FC' });
});

describe('signed in and offline', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    ({ device } = await TestClient.createSignedIn());
    device.api.failure = 'unreachable';
    await launchApp(device);
    await pressButton('Settings');
  });

  it('says that the backup is pending', async () => {
    expect(await screen.findByText('Saved on this device; will back up later')).toBeOnTheScreen();
  });

  it('backs up on reconnect', async () => {
    await act(async () => device.reconnect());

    expect(await screen.findByText(/^Last backup/)).toBeOnTheScreen();
  });

  it('returns to onboarding on sign-out', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
  });

  it('shows a pending deletion until the device reconnects', async () => {
    await deleteData();
    await screen.findByText(/Deleting your backup is pending/);

    await act(async () => device.reconnect());

    await waitFor(() =>
      expect(screen.queryByText(/Deleting your backup is pending/)).not.toBeOnTheScreen(),
    );
  });
});
