import { FakeApi, VALID_CODE } from '../../../test/fakes/FakeApi';
import { STUDENT_EMAIL, TestClient } from '../../../test/TestClient';
import { findActiveAttempt } from '../exam/attemptRepository';
import { completeSignIn, continueAsGuest, signOut, verifySignInCode } from './signIn';
import { updateUserGoals } from './users';

let api: FakeApi;
let account: TestClient;

beforeEach(async () => {
  api = new FakeApi();
  account = await TestClient.createSignedIn(api);
});

async function createDecks(client: TestClient, names: string) {
  for (const name of names) {
    await client.createDeck(name, [`${name} card`]);
  }
}

it('merges 2 guest decks with 5 in the account although the first response is lost', async () => {
  await createDecks(account, 'abcde');
  await account.syncNow();
  const guest = await TestClient.createGuest(api);
  await createDecks(guest, 'fg');

  await guest.signIn();
  api.losesResponses = true;
  await guest.syncNow();
  api.losesResponses = false;
  await guest.syncNow();
  await account.syncNow();

  expect([
    (await guest.listDeckNames()).join(''),
    (await account.listDeckNames()).join(''),
  ]).toEqual(['abcdefg', 'abcdefg']);
});

describe('the guest’s target score', () => {
  let guest: TestClient;

  beforeEach(async () => {
    guest = await TestClient.createGuest(api);
    await updateUserGoals(guest.runtime.userStore, guest.user.id, () => ({ targetScore: 25 }));
  });

  it('becomes that of a new account', async () => {
    await guest.signIn('new@example.com');

    expect(guest.user.targetScore).toBe(25);
  });

  it('yields to that of an existing account', async () => {
    await account.syncNow();
    await guest.signIn();

    expect(guest.user.targetScore).toBe(36);
  });
});

it('uploads everything again after the server’s database is emptied', async () => {
  await account.addCard(await account.createDeck('Ions'), { frontImageUri: 'photo.jpg' });
  await account.syncNow();
  api.emptyDatabase();

  await account.signIn();
  await account.syncNow();

  expect([
    api.listRecords('decks').length,
    api.listRecords('cards').length,
    api.mediaIds.size,
  ]).toEqual([1, 1, 1]);
});

describe('after signing out with an unsynced card', () => {
  beforeEach(async () => {
    await createDecks(account, 'a');
    await signOut(account.runtime);
  });

  it('another account neither sees nor uploads it', async () => {
    await account.signIn('other@example.com');
    await account.syncNow();

    expect([await account.listFrontTexts(), api.listRecords('cards')]).toEqual([[], []]);
  });

  it('a new guest does not see it', async () => {
    await continueAsGuest(account.runtime);

    expect(await account.listFrontTexts()).toEqual([]);
  });

  it('it uploads when its owner returns', async () => {
    await account.signIn();
    await account.syncNow();

    expect(api.listRecords('cards')).toMatchObject([{ frontText: 'a card' }]);
  });
});

it.each([
  ['guest', 'math'],
  ['account', 'reading'],
])(
  'discarding the %s’s exam in progress keeps the %s exam',
  async (discardedExam, expectedSubject) => {
    await account.startExam({ subject: 'math' });
    await signOut(account.runtime);
    await continueAsGuest(account.runtime);
    await account.startExam({ subject: 'reading' });

    await completeSignIn(
      account.runtime,
      await verifySignInCode(account.runtime, STUDENT_EMAIL, VALID_CODE),
      discardedExam,
    );

    expect(await findActiveAttempt(account.scope)).toMatchObject({ subject: expectedSubject });
  },
);

it('keeps the guest’s records when a sign-in fails after the merge and is retried', async () => {
  const guest = await TestClient.createGuest(api);
  await createDecks(guest, 'a');
  jest
    .spyOn(guest.device.services.keyValueStore, 'setItem')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('write failed'));
  await expect(guest.signIn()).rejects.toThrow('write failed');

  await guest.signIn();

  expect(await guest.listDeckNames()).toEqual(['a']);
});

it('resets extended time when another account signs in', async () => {
  await account.runtime.settingsStore.updateState(() => ({ timeMultiplier: 2 }));
  await account.signIn('other@example.com');

  expect(account.runtime.settingsStore.getState().timeMultiplier).toBe(1);
});

it('derives one schedule from the guest’s and the account’s reviews of a card', async () => {
  await account.reviewCard('chemistry-001', 'knew', '2027-01-01T12:00:00.000Z');
  await signOut(account.runtime);
  await continueAsGuest(account.runtime);
  await account.reviewCard('chemistry-001', 'knew', '2027-01-01T12:10:00.000Z');

  await account.signIn();

  expect(await account.scope.database.query('SELECT interval_days FROM card_schedules')).toEqual([
    { interval_days: 2 },
  ]);
});
