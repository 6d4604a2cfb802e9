import { describe, expect, it } from 'vitest';
import {
  createAttempt,
  createCard,
  createCardReview,
  createDeck,
  createList,
  createResponse,
  createSectionScore,
  createUserRecord,
} from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

const server = setUpTestServer();

describe('invalid rows', () => {
  it.each([
    ['cards', 'frontText', 'NUL \0', createCard],
    ['cards', 'backText', 'lone surrogate \ud83e', createCard],
    ['cards', 'frontImageUri', '../photo.jpg', createCard],
    ['cards', 'backAudioSec', 61, createCard],
    ['decks', 'name', '', createDeck],
    ['decks', 'name', 'a'.repeat(61), createDeck],
    ['decks', 'id', 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA', createDeck],
    ['decks', 'updatedAt', '2026-03-14T15:09:26Z', createDeck],
    ['decks', 'updatedAt', '2026-02-30T00:00:00.000Z', createDeck],
    ['decks', 'updatedAt', '0000-01-01T00:00:00.000Z', createDeck],
    ['attempts', 'state', 'in_progress', createAttempt],
    ['attempts', 'timeMultiplier', 3, createAttempt],
    ['sectionScores', 'scaled', 37, createSectionScore],
    ['responses', 'chosenIndex', 5, createResponse],
    ['responses', 'timeSpentMs', 2_147_483_648, createResponse],
    ['responses', 'attemptId', null, createResponse],
    ['cardReviews', 'cardId', 'Chemistry 1', createCardReview],
  ])('rejects a row of %s whose %s is %j', async (entity, field, value, createRow) => {
    const device = await server.signIn();
    const row = { ...createRow(), [field]: value };

    const { rejections } = await device.syncChanges({ [entity]: [row] });

    expect(rejections).toEqual([{ entity, id: row.id, reason: expect.stringContaining(field) }]);
  });

  it('rejects the user record with an empty id', async () => {
    const device = await server.signIn();

    const { rejections } = await device.syncChanges({ user: createUserRecord({ targetScore: 0 }) });

    expect(rejections).toMatchObject([{ entity: 'user', id: '' }]);
  });

  it('rejects a row that is not an object with an empty id', async () => {
    const device = await server.signIn();

    const { rejections } = await device.syncChanges({ cards: [null] });

    expect(rejections).toMatchObject([{ entity: 'cards', id: '' }]);
  });

  it('stores the valid rows of the same request', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const validCard = createCard();

    await phone.syncChanges({ cards: [createCard({ frontText: '\0' }), validCard] });

    expect((await tablet.syncChanges()).changes.cards).toEqual([validCard]);
  });

  it('ignores unknown fields', async () => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    const deck = createDeck();

    await phone.syncChanges({ decks: [{ ...deck, unknownField: '\0' }] });

    expect((await tablet.syncChanges()).changes.decks).toEqual([deck]);
  });
});

describe('invalid requests', () => {
  it('names a missing key of changes', async () => {
    const device = await server.signIn();

    const { body } = await device.postSync({ decks: undefined }).expect(400);

    expect(body.message).toMatch(/^changes\.decks: /);
  });

  it('names a malformed cursor', async () => {
    const device = await server.signIn();
    device.cursor = 'malformed';

    const { body } = await device.postSync().expect(400);

    expect(body.message).toBe('cursor: must be the cursor of an earlier sync response');
  });

  it('rejects malformed JSON', async () => {
    const device = await server.signIn();

    const { body } = await device.createRequest('post', '/sync').type('json').send('{').expect(400);

    expect(body.code).toBe('invalid_request');
  });

  it('accepts 500 cards with the longest JSON encoding of their text', async () => {
    const device = await server.signIn();
    const text = '\u0001'.repeat(500);
    const cards = createList(500, () => createCard({ frontText: text, backText: text }));

    expect((await device.syncChanges({ cards })).rejections).toEqual([]);
  });

  it('refuses 501 changes', async () => {
    const device = await server.signIn();

    await device
      .postSync({ user: createUserRecord(), decks: createList(500, createDeck) })
      .expect(413, {
        statusCode: 413,
        code: 'payload_too_large',
        message: 'changes: must hold at most 500 rows, got 501',
      });
  });

  it('refuses a Content-Length above 4 MiB', async () => {
    const device = await server.signIn();
    const request = device
      .createRequest('post', '/sync')
      .type('json')
      .set('Content-Length', '4194305');

    const { body } = await request.expect(413);

    expect(body.code).toBe('payload_too_large');
  });
});
