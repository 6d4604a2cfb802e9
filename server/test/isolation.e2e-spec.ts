import { beforeEach, describe, expect, it } from 'vitest';
import type { ChangeSet } from '../src/sync/sync.dto.js';
import {
  createDeck,
  createDrillSession,
  createFullChangeSet,
  createImageFile,
  createUserRecord,
} from './support/factories.js';
import type { TestDevice } from './support/test-device.js';
import { setUpTestServer } from './support/test-server.js';

const server = setUpTestServer();
let firstAccount: TestDevice;
let secondAccount: TestDevice;

beforeEach(async () => {
  [firstAccount, secondAccount] = await Promise.all([server.signIn(), server.signIn()]);
});

async function pullFromStart(device: TestDevice): Promise<ChangeSet> {
  device.cursor = null;
  return (await device.syncChanges()).changes;
}

/** Returns the rows of `changes` with the same ids and one changed field each. */
function modifyRows(changes: ChangeSet): ChangeSet {
  return {
    user: createUserRecord({ targetScore: 1 }),
    attempts: changes.attempts.map(row => ({ ...row, formId: 'modified' })),
    sectionScores: changes.sectionScores.map(row => ({ ...row, scaled: 1 })),
    responses: changes.responses.map(row => ({ ...row, questionId: 'modified' })),
    drillSessions: changes.drillSessions.map(row => ({ ...row, conceptId: 'modified' })),
    decks: changes.decks.map(row => ({ ...row, name: 'modified' })),
    cards: changes.cards.map(row => ({ ...row, frontText: 'modified' })),
    cardReviews: changes.cardReviews.map(row => ({ ...row, cardId: 'modified' })),
    tombstones: changes.tombstones,
  };
}

describe('rows of two accounts', () => {
  it('returns only the own rows when both accounts use the same change numbers', async () => {
    const ownChanges = createFullChangeSet();
    await firstAccount.syncChanges(createFullChangeSet());
    await secondAccount.syncChanges(ownChanges);

    expect(await pullFromStart(secondAccount)).toEqual(ownChanges);
  });

  it('stores rows with the same ids separately', async () => {
    const firstChanges = createFullChangeSet();
    const secondChanges = modifyRows(firstChanges);

    await firstAccount.syncChanges(firstChanges);
    await secondAccount.syncChanges(secondChanges);

    expect(await pullFromStart(firstAccount)).toEqual(firstChanges);
    expect(await pullFromStart(secondAccount)).toEqual(secondChanges);
  });

  it('keeps a row when the other account pushes a tombstone with its id', async () => {
    const deck = createDeck();
    await firstAccount.syncChanges({ decks: [deck] });

    await secondAccount.syncChanges({ tombstones: [{ entity: 'decks', id: deck.id }] });

    expect(await pullFromStart(firstAccount)).toMatchObject({ decks: [deck], tombstones: [] });
  });

  it('accepts a row for whose id the other account has a tombstone', async () => {
    const deck = createDeck();
    await firstAccount.syncChanges({ tombstones: [{ entity: 'decks', id: deck.id }] });

    await secondAccount.syncChanges({ decks: [deck] });

    expect((await pullFromStart(secondAccount)).decks).toEqual([deck]);
  });

  it('does not return the ended drill session of the other account for the same id', async () => {
    const session = createDrillSession({ endedAt: '2026-03-14T16:00:00.000Z' });
    await firstAccount.syncChanges({ drillSessions: [session] });

    const { changes } = await secondAccount.syncChanges({
      drillSessions: [{ ...session, endedAt: null }],
    });

    expect(changes.drillSessions).toEqual([]);
  });

  it('keeps the rows of one account when the other is deleted', async () => {
    const changes = createFullChangeSet();
    await firstAccount.syncChanges(changes);
    await secondAccount.syncChanges(changes);

    await secondAccount.deleteAccount().expect(204);

    expect(await pullFromStart(firstAccount)).toEqual(changes);
  });
});

describe('media of two accounts', () => {
  it('returns 404 for the media of the other account', async () => {
    const file = createImageFile();
    await firstAccount.uploadMedia(file).expect(200);

    await secondAccount.downloadMedia(file.id).expect(404);
  });

  it('stores media with the same id separately', async () => {
    const file = createImageFile(100);

    await firstAccount.uploadMedia(file).expect(200);
    await secondAccount.uploadMedia({ ...createImageFile(200), id: file.id }).expect(200);

    expect((await firstAccount.downloadMedia(file.id)).body).toHaveLength(100);
    expect((await secondAccount.downloadMedia(file.id)).body).toHaveLength(200);
  });
});
