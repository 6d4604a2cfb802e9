import { waitFor } from '@testing-library/react-native';
import { FakeApi, VALID_CODE } from '../../../test/fakes/FakeApi';
import { STUDENT_EMAIL, TestClient } from '../../../test/TestClient';
import { deleteDeck } from '../decks/deckRepository';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { deleteUserData, wipeLocalUser } from './deletion';
import { continueAsGuest, signOut, verifySignInCode } from './signIn';

let api: FakeApi;
let client: TestClient;

beforeEach(async () => {
  api = new FakeApi();
  client = await TestClient.createSignedIn(api);
  await client.addCard(await client.createDeck('Ions'), { frontImageUri: 'photo.jpg' });
  await client.syncNow();
});

async function listNonEmptyTables({ runtime: { database } }: TestClient) {
  const tables = await database.query(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  const rows = await database.query(
    tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name}`).join(' UNION '),
  );
  return rows.map(row => row.name);
}

async function restoreOnSecondDevice() {
  const secondClient = await TestClient.createSignedIn(api);
  await secondClient.syncNow();
  return secondClient;
}

it('leaves no row, file or address on the device', async () => {
  await client.reviewCard('chemistry-001');
  await client.submitSections([1]);
  (await client.openSection()).startClock();

  await deleteUserData(client.runtime, client.user);

  expect(await listNonEmptyTables(client)).toEqual([]);
  expect([...client.device.mediaFileNames]).toEqual([]);
  expect(Object.fromEntries(client.device.storedValues)).toEqual({
    users: '{"currentUserId":null,"users":[]}',
    settings: JSON.stringify(DEFAULT_SETTINGS),
  });
});

it('deletes a file that only the card draft references', async () => {
  const [card] = await client.listAllCards();
  await client.saveDraft(card);
  await deleteDeck(client.device.services, client.scope, card.deckId);

  await deleteUserData(client.runtime, client.user);

  expect([...client.device.mediaFileNames]).toEqual([]);
});

it('removes a card draft that was stored before the guest signed in', async () => {
  const guestClient = await TestClient.createGuest(api);
  await guestClient.createDeck('Acids', ['HCl']);
  await guestClient.saveDraft((await guestClient.listAllCards())[0]);
  await guestClient.signIn();

  await deleteUserData(guestClient.runtime, guestClient.user);

  expect([...guestClient.device.storedValues.keys()]).toEqual(['users', 'settings']);
});

it('leaves no row or file of a guest whose sign-in failed after the merge', async () => {
  const guestClient = await TestClient.createGuest(api);
  await guestClient.addCard(await guestClient.createDeck('Acids'), { frontImageUri: 'photo.jpg' });
  await guestClient.failSignInAfterMerge();

  await deleteUserData(guestClient.runtime, guestClient.user);

  expect([await listNonEmptyTables(guestClient), [...guestClient.device.mediaFileNames]]).toEqual([
    [],
    [],
  ]);
});

it('keeps the rows of a signed-out account that the guest failed to sign in to', async () => {
  await signOut(client.runtime);
  await continueAsGuest(client.runtime);
  await client.failSignInAfterMerge();
  await deleteUserData(client.runtime, client.user);
  await client.signIn();

  expect(await client.listDeckNames()).toEqual(['Ions']);
});

it('keeps the rows of another account that is signed out', async () => {
  await signOut(client.runtime);
  await continueAsGuest(client.runtime);
  await deleteUserData(client.runtime, client.user);
  await client.signIn();

  expect(await client.listDeckNames()).toEqual(['Ions']);
});

it('writes nothing from a sync response that arrives after the deletion', async () => {
  const secondClient = await TestClient.createSignedIn(api);
  const releaseResponses = api.delayResponses();
  api.syncRequestCount = 0;
  const sync = secondClient.syncNow();
  await waitFor(() => expect(api.syncRequestCount).toBe(1));

  await wipeLocalUser(secondClient.runtime, secondClient.user.id);
  releaseResponses();
  await sync;

  expect(await listNonEmptyTables(secondClient)).toEqual([]);
});

it('finishes an offline deletion before a new sign-in', async () => {
  api.failure = 'unreachable';
  await deleteUserData(client.runtime, client.user);
  api.failure = null;

  await client.signIn();
  await client.syncNow();

  expect(await client.listDeckNames()).toEqual([]);
});

it('deletes the backup at the next sign-in when the old token was refused', async () => {
  api.failure = 'unauthorized';
  await deleteUserData(client.runtime, client.user);
  api.failure = null;

  await verifySignInCode(client.runtime, STUDENT_EMAIL, VALID_CODE);

  expect(api.listRecords('decks')).toEqual([]);
});

it('wipes another signed-in device at its next sync', async () => {
  const secondClient = await restoreOnSecondDevice();
  await deleteUserData(client.runtime, client.user);

  await secondClient.syncNow();

  expect([secondClient.user, await listNonEmptyTables(secondClient)]).toEqual([null, []]);
});

it('wipes a signed-out device instead of uploading its copy again', async () => {
  const secondClient = await restoreOnSecondDevice();
  await signOut(secondClient.runtime);
  await deleteUserData(client.runtime, client.user);

  await secondClient.signIn();
  await secondClient.syncNow();

  expect([await secondClient.listDeckNames(), api.listRecords('decks')]).toEqual([[], []]);
});
