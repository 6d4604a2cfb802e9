import { FakeApi, VALID_CODE } from '../../../test/fakes/FakeApi';
import { STUDENT_EMAIL, TestClient } from '../../../test/TestClient';
import { findActiveAttempt } from '../exam/attemptRepository';
import { completeSignIn, continueAsGuest, signOut, verifySignInCode } from './signIn';
import { updateUserGoals } from './users';

let api: FakeApi;
let accountClient: TestClient;

beforeEach(async () => {
  api = new FakeApi();
  accountClient = await TestClient.createSignedIn(api);
});

async function createDecks(client: TestClient, names: string) {
  for (const name of names) {
    await client.createDeck(name, [`${name} card`]);
  }
}

it('merges 2 guest decks with 5 in the account although the first response is lost', async () => {
  await createDecks(accountClient, 'abcde');
  await accountClient.syncNow();
  const guestClient = await TestClient.createGuest(api);
  await createDecks(guestClient, 'fg');

  await guestClient.signIn();
  api.losesResponses = true;
  await guestClient.syncNow();
  api.losesResponses = false;
  await guestClient.syncNow();
  await accountClient.syncNow();

  expect([
    (await guestClient.listDeckNames()).join(''),
    (await accountClient.listDeckNames()).join(''),
  ]).toEqual(['abcdefg', 'abcdefg']);
});

describe('the guest’s target score', () => {
  let guestClient: TestClient;

  beforeEach(async () => {
    guestClient = await TestClient.createGuest(api);
    await updateUserGoals(guestClient.runtime.userStore, guestClient.user.id, () => ({
      targetScore: 25,
    }));
  });

  it('becomes that of a new account', async () => {
    await guestClient.signIn('new@example.com');

    expect(guestClient.user.targetScore).toBe(25);
  });

  it('is replaced by that of an existing account', async () => {
    await updateUserGoals(accountClient.runtime.userStore, accountClient.user.id, () => ({
      targetScore: 30,
    }));
    await accountClient.syncNow();
    await guestClient.signIn();

    expect(guestClient.user.targetScore).toBe(30);
  });
});

it('uploads everything again after the server’s database is emptied', async () => {
  await accountClient.addCard(await accountClient.createDeck('Ions'), {
    frontImageUri: 'photo.jpg',
  });
  await accountClient.syncNow();
  api.emptyDatabase();

  await accountClient.signIn();
  await accountClient.syncNow();

  expect([
    api.listRecords('decks').length,
    api.listRecords('cards').length,
    api.mediaIds.size,
  ]).toEqual([1, 1, 1]);
});

describe('after signing out with an unsynced card', () => {
  beforeEach(async () => {
    await createDecks(accountClient, 'a');
    await signOut(accountClient.runtime);
  });

  it('another account neither sees nor uploads it', async () => {
    await accountClient.signIn('other@example.com');
    await accountClient.syncNow();

    expect([await accountClient.listFrontTexts(), api.listRecords('cards')]).toEqual([[], []]);
  });

  it('a new guest does not see it', async () => {
    await continueAsGuest(accountClient.runtime);

    expect(await accountClient.listFrontTexts()).toEqual([]);
  });

  it('it uploads when its owner returns', async () => {
    await accountClient.signIn();
    await accountClient.syncNow();

    expect(api.listRecords('cards')).toMatchObject([{ frontText: 'a card' }]);
  });
});

it.each([
  ['guest', 'math'],
  ['account', 'reading'],
])(
  'discarding the %s’s exam in progress keeps the %s exam',
  async (discardedExam, expectedSubject) => {
    await accountClient.startExam({ subject: 'math' });
    await signOut(accountClient.runtime);
    await continueAsGuest(accountClient.runtime);
    await accountClient.startExam({ subject: 'reading' });

    await completeSignIn(
      accountClient.runtime,
      await verifySignInCode(accountClient.runtime, STUDENT_EMAIL, VALID_CODE),
      discardedExam,
    );

    expect(await findActiveAttempt(accountClient.scope)).toMatchObject({
      subject: expectedSubject,
    });
  },
);

it('keeps the guest’s records when a sign-in fails after the merge and is retried', async () => {
  const guestClient = await TestClient.createGuest(api);
  await createDecks(guestClient, 'a');
  await guestClient.failSignInAfterMerge();

  await guestClient.signIn();

  expect(await guestClient.listDeckNames()).toEqual(['a']);
});

it('resets extended time when another account signs in', async () => {
  await accountClient.runtime.settingsStore.updateState(() => ({ timeMultiplier: 2 }));
  await accountClient.signIn('other@example.com');

  expect(accountClient.runtime.settingsStore.getState().timeMultiplier).toBe(1);
});

it('derives one schedule from the guest’s and the account’s reviews of a card', async () => {
  await accountClient.reviewCard('chemistry-001', 'knew', '2027-01-01T12:00:00.000Z');
  await signOut(accountClient.runtime);
  await continueAsGuest(accountClient.runtime);
  await accountClient.reviewCard('chemistry-001', 'knew', '2027-01-01T12:10:00.000Z');

  await accountClient.signIn();

  expect(
    await accountClient.scope.database.query('SELECT interval_days FROM card_schedules'),
  ).toEqual([{ interval_days: 2 }]);
});
