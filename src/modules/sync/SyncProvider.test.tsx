import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '../../../test/fakes/FakeDevice';
import { launchApp, pressButton, setAppState } from '../../../test/screens';
import { TestClient } from '../../../test/TestClient';

let device: FakeDevice;

beforeEach(async () => {
  const client = await TestClient.createSignedIn();
  ({ device } = client);
  await client.addCard(await client.createDeck('Ions'), { backImageUri: 'photo.jpg' });
  device.api.mediaFailure = 'media_quota_exceeded';
  await launchApp(device);
  await pressButton('Settings');
  await screen.findByText(/^Your backup is full/);
  device.api.mediaFailure = null;
});

it.each([
  ['foreground', () => setAppState('active')],
  ['reconnect', () => act(async () => device.reconnect())],
  ['Retry', () => pressButton('Retry')],
])('retries an upload that exceeded the quota on %s', async (_, triggerSync) => {
  await triggerSync();

  await waitFor(() => expect([...device.api.mediaIds]).toEqual(['photo.jpg']));
});
