import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressButton, selectOption, setAppState } from '../../test/screens';
import { TestClient } from '../../test/TestClient';
import { deleteUserData } from '../modules/account/deletion';

it('offers a retry when the database cannot be opened, and keeps the data', async () => {
  const client = await TestClient.createGuest();
  await client.startExam();
  client.device.isDatabaseLocked = true;
  await launchApp(client.device);
  expect(screen.getByRole('heading', { name: 'Aim36 couldn’t open your data' })).toBeOnTheScreen();

  client.device.isDatabaseLocked = false;
  await pressButton('Try again');

  expect(await screen.findByText('Resume exam')).toBeOnTheScreen();
});

it('skips onboarding after a guest has continued once', async () => {
  const device = await launchApp();
  await pressButton('Continue as guest');

  await launchApp(device);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('tags crash reports with the local user id alone', async () => {
  const client = await TestClient.createSignedIn();
  const setUserId = jest.spyOn(client.device.services.reporter, 'setUserId');

  await launchApp(client.device);

  expect(setUserId.mock.calls).toEqual([[client.user.id]]);
});

it('deletes the account on the server when the app restarts online', async () => {
  const client = await TestClient.createSignedIn();
  client.device.api.failure = 'unreachable';
  await deleteUserData(client.runtime, client.user);
  client.device.api.failure = null;

  await launchApp(client.device);

  expect(client.device.api.accountIdsByEmail.size).toBe(0);
});

it('finishes a sign-in that was interrupted before the guest’s records were merged', async () => {
  const client = await TestClient.createGuest();
  await client.createDeck('Ions');
  client.device.isStorageFull = true;
  await expect(client.signIn()).rejects.toThrow('disk is full');
  client.device.isStorageFull = false;

  await launchApp(client.device);

  await waitFor(() =>
    expect(client.device.api.listRecords('decks')).toMatchObject([{ name: 'Ions' }]),
  );
});

describe('with the dark appearance saved', () => {
  let client: TestClient;

  beforeEach(async () => {
    client = await TestClient.createGuest();
    await client.runtime.settingsStore.updateState(() => ({ appearance: 'dark' }));
    await launchApp(client.device);
  });

  it('applies it to native UI at launch', () => {
    expect(client.device.nativeAppearance).toBe('dark');
  });

  it('resets native UI when System is selected', async () => {
    await pressButton('Settings');
    await pressButton(/^Appearance/);
    await selectOption('System');

    expect(client.device.nativeAppearance).toBe('system');
  });
});

describe('after a 401', () => {
  let client: TestClient;

  beforeEach(async () => {
    client = await TestClient.createSignedIn();
  });

  it('opens sign-in, and lets the student go back to studying', async () => {
    client.device.api.failure = 'unauthorized';
    await launchApp(client.device);
    await screen.findByRole('heading', { name: 'Sign in again' });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Take your first exam' })).toBeOnTheScreen();
  });

  it('does not interrupt an open section', async () => {
    await client.startExam();
    await launchApp(client.device);
    await pressButton(/Resume exam/);

    client.device.api.failure = 'unauthorized';
    await setAppState('active');

    expect(await screen.findByLabelText('Choices')).toBeOnTheScreen();
  });
});
