import { describe, expect, it } from 'vitest';
import { countChanges } from '../src/sync/change-set.util.js';
import {
  createAttempt,
  createCard,
  createCardReview,
  createDeck,
  createFullChangeSet,
  createList,
  createResponse,
} from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

const server = setUpTestServer();

describe('round trip', () => {
  it('returns a row of every entity unchanged to another device', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const changes = createFullChangeSet();
    await phone.syncChanges(changes);

    expect(await tablet.syncChanges()).toEqual({
      cursor: expect.any(String),
      hasMore: false,
      isEpochChanged: false,
      changes,
      rejections: [],
      token: null,
    });
  });

  it.each([
    ['quotes and control characters', `'"\\u0000 {NULL} \t\n\u0001`],
    ['500 three-byte characters', '語'.repeat(500)],
    ['500 surrogate pairs', '🧪'.repeat(500)],
  ])('preserves text with %s', async (_description, frontText) => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ cards: [createCard({ frontText })] });

    expect((await tablet.syncChanges()).changes.cards).toMatchObject([{ frontText }]);
  });

  it.each([
    { sectionStartedAt: [], sectionSubmittedAt: [] },
    { startedAt: '0001-01-01T00:00:00.000Z', completedAt: '9999-12-31T23:59:59.999Z' },
  ])('preserves an attempt with %j', async fields => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ attempts: [createAttempt(fields)] });

    expect((await tablet.syncChanges()).changes.attempts).toMatchObject([fields]);
  });
});

describe('cursor', () => {
  it('omits pushed rows from the response to their push', async () => {
    const device = await server.signIn();

    const { changes } = await device.syncChanges(createFullChangeSet());

    expect(countChanges(changes)).toBe(0);
  });

  it('omits pushed rows from the next pull of the same device', async () => {
    const device = await server.signIn();
    await device.syncChanges(createFullChangeSet());

    const { changes } = await device.syncChanges();

    expect(countChanges(changes)).toBe(0);
  });

  it('returns only the changes after the cursor', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ decks: [createDeck({ name: 'First' })] });
    await tablet.syncChanges();
    await phone.syncChanges({ decks: [createDeck({ name: 'Second' })] });

    const { changes } = await tablet.syncChanges({ decks: [createDeck({ name: 'Third' })] });

    expect(changes.decks).toMatchObject([{ name: 'Second' }]);
  });

  it('stores one copy when a push is repeated after a lost response', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const changes = createFullChangeSet();
    await phone.postSync(changes).expect(200);

    await phone.syncChanges(changes);

    expect((await tablet.syncChanges()).changes).toEqual(changes);
  });

  it('delivers each row once while 40 pushes run concurrently', async () => {
    const [writer, reader] = await server.signInOnTwoDevices();
    let pendingPushCount = 40;
    const pushes = createList(pendingPushCount, async () => {
      await writer.postSync({ cardReviews: createList(5, createCardReview) });
      pendingPushCount--;
    });

    const pulledReviews = [];
    while (pendingPushCount > 0) {
      pulledReviews.push(...(await reader.syncChanges()).changes.cardReviews);
    }
    await Promise.all(pushes);
    pulledReviews.push(...(await reader.syncChanges()).changes.cardReviews);

    expect(pulledReviews).toHaveLength(200);
    expect(new Set(pulledReviews.map(review => review.id)).size).toBe(200);
  });
});

describe('pagination of 1,200 changes', () => {
  async function signInWithBacklog() {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.syncChanges({ responses: createList(400, createResponse) });
    await phone.syncChanges({ cards: createList(400, createCard) });
    await phone.syncChanges({ cardReviews: createList(400, createCardReview) });
    return tablet;
  }

  it('returns pages of 1,000 and 200', async () => {
    const device = await signInWithBacklog();

    const pages = [await device.syncChanges(), await device.syncChanges()];

    expect(pages.map(page => countChanges(page.changes))).toEqual([1000, 200]);
    expect(pages.map(page => page.hasMore)).toEqual([true, false]);
  });

  it('skips no change when the first request also pushes', async () => {
    const device = await signInWithBacklog();
    await device.syncChanges({ decks: [createDeck()] });

    expect((await device.syncChanges()).changes.cardReviews).toHaveLength(200);
  });

  it('returns a tombstone that overrides a pushed row on the last page', async () => {
    const device = await signInWithBacklog();
    const deck = createDeck();
    await device.postSync({ tombstones: [{ entity: 'decks', id: deck.id }] }).expect(200);

    await device.syncChanges({ decks: [deck] });

    expect((await device.syncChanges()).changes.tombstones).toHaveLength(1);
  });
});

describe('epoch', () => {
  async function signInBeforeEpochChange() {
    const device = await server.signIn();
    await device.syncChanges({ decks: [createDeck({ name: 'Before' })] });
    await server.query('UPDATE database_epoch SET epoch = gen_random_uuid()');
    return device;
  }

  it('pulls from the start when the epoch of the cursor differs', async () => {
    const device = await signInBeforeEpochChange();

    expect(await device.syncChanges()).toMatchObject({
      isEpochChanged: true,
      changes: { decks: [{ name: 'Before' }] },
    });
  });

  it('applies the push of a request with an old epoch', async () => {
    const phone = await signInBeforeEpochChange();
    await phone.syncChanges({ cards: [createCard({ frontText: 'After' })] });

    const tablet = await server.signIn(phone.email);

    expect((await tablet.syncChanges()).changes.cards).toMatchObject([{ frontText: 'After' }]);
  });

  it('reports an epoch change once', async () => {
    const device = await signInBeforeEpochChange();
    await device.syncChanges();

    expect((await device.syncChanges()).isEpochChanged).toBe(false);
  });

  it('reports an epoch change for a cursor past the last change of the account', async () => {
    const device = await server.signIn();
    await device.syncChanges({ decks: [createDeck()] });
    await server.query('UPDATE accounts SET last_change_number = 0 WHERE id = $1', [
      device.accountId,
    ]);

    expect((await device.syncChanges()).isEpochChanged).toBe(true);
  });
});
