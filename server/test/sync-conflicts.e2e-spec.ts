import { describe, expect, it } from 'vitest';
import {
  createCard,
  createCardReview,
  createDeck,
  createDrillSession,
  createList,
  createUserRecord,
} from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

const server = setUpTestServer();

describe('later arrival', () => {
  it('replaces a deck whose updatedAt is a year ahead', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const deck = createDeck({ updatedAt: '2027-03-01T00:00:00.000Z' });
    await phone.syncChanges({ decks: [deck] });

    await tablet.syncChanges({
      decks: [{ ...deck, name: 'Renamed', updatedAt: '2026-03-01T00:00:00.000Z' }],
    });

    expect((await phone.syncChanges()).changes.decks).toMatchObject([{ name: 'Renamed' }]);
  });

  it('replaces the user record', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ user: createUserRecord({ targetScore: 30 }) });

    await tablet.syncChanges({ user: createUserRecord({ targetScore: 34, testDate: null }) });

    expect((await phone.syncChanges()).changes.user).toMatchObject({
      targetScore: 34,
      testDate: null,
    });
  });

  it('does not return the version that the same request replaced', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const deck = createDeck();
    await phone.syncChanges({ decks: [deck] });

    const { changes } = await tablet.syncChanges({ decks: [{ ...deck, name: 'Renamed' }] });

    expect(changes.decks).toEqual([]);
  });

  it('keeps the last row when a request repeats an id', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const deck = createDeck();

    await phone.syncChanges({ decks: [deck, { ...deck, name: 'Renamed' }] });

    expect((await tablet.syncChanges()).changes.decks).toMatchObject([{ name: 'Renamed' }]);
  });
});

describe.each([
  ['decks', createDeck()],
  ['cards', createCard()],
  ['cardReviews', createCardReview()],
])('a tombstone for %s', (entity, row) => {
  const tombstones = [{ entity, id: row.id }];

  it('deletes the stored row', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ [entity]: [row] });

    await phone.syncChanges({ tombstones });

    expect((await tablet.syncChanges()).changes).toMatchObject({ [entity]: [], tombstones });
  });

  it('overrides a row in the same request', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();

    await phone.syncChanges({ [entity]: [row], tombstones });

    expect((await tablet.syncChanges()).changes).toMatchObject({ [entity]: [], tombstones });
  });

  it('overrides a row that arrives later', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ tombstones });

    await phone.syncChanges({ [entity]: [row] });

    expect((await tablet.syncChanges()).changes).toMatchObject({ [entity]: [], tombstones });
  });

  it('is returned to a device that pushes the row with a cursor past the tombstone', async () => {
    const device = await server.signIn();
    await device.syncChanges({ tombstones });

    const response = await device.syncChanges({ [entity]: [row] });

    expect(response).toMatchObject({ changes: { tombstones }, rejections: [] });
  });
});

describe('tombstones', () => {
  it('returns a tombstone after the cursor once when it overrides a pushed row', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const deck = createDeck();
    await phone.syncChanges({ tombstones: [{ entity: 'decks', id: deck.id }] });

    expect((await tablet.syncChanges({ decks: [deck] })).changes.tombstones).toHaveLength(1);
  });

  it('deletes 20 rows that arrive concurrently with their tombstones', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();

    await Promise.all(
      createList(20, createDeck).flatMap(deck => [
        phone.postSync({ tombstones: [{ entity: 'decks', id: deck.id }] }).expect(200),
        tablet.postSync({ decks: [deck] }).expect(200),
      ]),
    );

    expect((await phone.syncChanges()).changes.decks).toEqual([]);
  });

  it('does not cascade from a deck to its cards', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const deck = createDeck();
    await phone.syncChanges({ decks: [deck], cards: [createCard({ deckId: deck.id })] });

    await phone.syncChanges({ tombstones: [{ entity: 'decks', id: deck.id }] });

    expect((await tablet.syncChanges()).changes.cards).toHaveLength(1);
  });

  it('does not override a row of another entity with the same id', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const card = createCard();
    await phone.syncChanges({ tombstones: [{ entity: 'decks', id: card.id }] });

    await phone.syncChanges({ cards: [card] });

    expect((await tablet.syncChanges()).changes.cards).toEqual([card]);
  });
});

describe('drill sessions', () => {
  const endedSession = createDrillSession({ endedAt: '2026-03-14T16:00:00.000Z' });

  it('replaces a null endedAt', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ drillSessions: [{ ...endedSession, endedAt: null }] });

    await tablet.syncChanges({ drillSessions: [endedSession] });

    expect((await phone.syncChanges()).changes.drillSessions).toEqual([endedSession]);
  });

  it.each([null, '2026-03-14T17:00:00.000Z'])('keeps a stored endedAt over %s', async endedAt => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ drillSessions: [endedSession] });

    await phone.syncChanges({ drillSessions: [{ ...endedSession, endedAt }] });

    expect((await tablet.syncChanges()).changes.drillSessions).toEqual([endedSession]);
  });

  it('returns the ended session to a device that pushes it with a null endedAt', async () => {
    const device = await server.signIn();
    await device.syncChanges({ drillSessions: [endedSession] });

    const { changes } = await device.syncChanges({
      drillSessions: [{ ...endedSession, endedAt: null }],
    });

    expect(changes.drillSessions).toEqual([endedSession]);
  });
});
