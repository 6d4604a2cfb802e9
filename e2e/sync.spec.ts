import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { takeSignInCode } from '../dev/backend/inbox';
import { deleteCard, listCards } from '../src/modules/decks/cardRepository';
import { deleteDeck, updateDeck } from '../src/modules/decks/deckRepository';
import { undoCardReview } from '../src/modules/study/reviewRepository';
import { ApiError } from '../src/services/api/ApiError';
import { createApiClient } from '../src/services/api/createApiClient';
import type { SyncRequest } from '../src/services/api/types';
import { cardReviewsTable, cardsTable, decksTable } from '../src/services/database/tables';
import { FakeDevice } from '../test/fakes/FakeDevice';
import { TestClient } from '../test/TestClient';
import { expect, test } from './support/fixtures';
import { BACKEND_URLS } from './support/urls';

/** The app's own sync code against the real server, over a link that can drop one sync request. */
async function createClient(email: string) {
  const apiClient = createApiClient(BACKEND_URLS.apiUrl);
  const link = { fault: 'none' };

  async function syncChanges(token: string, request: SyncRequest) {
    const response =
      link.fault === 'lostRequest' ? null : await apiClient.syncChanges(token, request);
    if (link.fault !== 'none') {
      throw new ApiError('unreachable');
    }
    return response;
  }

  const client = await TestClient.launchClient(new FakeDevice({ ...apiClient, syncChanges }));
  await client.signIn(email, () => takeSignInCode(BACKEND_URLS.inboxUrl, email));
  return Object.assign(client, { link });
}

async function readRecords({ scope }: TestClient) {
  const tables = [decksTable, cardsTable, cardReviewsTable];
  return {
    records: await Promise.all(tables.map(table => table.findRecords(scope, '1 ORDER BY id'))),
    schedules: await scope.database.query(
      'SELECT card_id, due_at FROM card_schedules ORDER BY card_id',
    ),
  };
}

/** Each operation keeps `expectedTexts` equal to the card texts that no device has edited or deleted. */
const OPERATIONS = {
  createDeck: ({ client, text }) => client.createDeck(text),
  renameDeck: ({ client, deck, text }) =>
    deck && updateDeck(client.scope, deck.id, { name: text, subject: '' }),
  async addCard({ client, deck, text, expectedTexts }) {
    if (deck) {
      expectedTexts.add(text);
      await client.addCard(deck.id, { frontText: text });
    }
  },
  reviewCard: ({ client, card }) => card && client.reviewCard(card.originalCardId),
  undoReview: ({ client, review }) => review && undoCardReview(client.scope, review),
  async editCard({ client, card, text, expectedTexts }) {
    if (card) {
      expectedTexts.add(text).delete(card.frontText);
      await client.editCard(card, { frontText: text });
    }
  },
  async deleteCard({ client, card, expectedTexts }) {
    if (card) {
      expectedTexts.delete(card.frontText);
      await deleteCard(client.scope, card);
    }
  },
  async deleteDeck({ client, deck, expectedTexts }) {
    if (deck) {
      (await listCards(client.scope, deck.id)).forEach(card =>
        expectedTexts.delete(card.frontText),
      );
      await deleteDeck(client.device.services, client.scope, deck.id);
    }
  },
};

const stepArbitrary = fc.record({
  clientIndex: fc.nat(1),
  operationName: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    'addCard',
    'addCard',
    'editCard',
    'editCard',
  ),
  targetIndex: fc.nat(5),
  syncFault: fc.constantFrom(null, null, 'none', 'none', 'lostRequest', 'lostResponse'),
});

async function runStep(
  client,
  { operationName, targetIndex, syncFault },
  text: string,
  expectedTexts: Set<string>,
) {
  const [deck, card, review] = await Promise.all(
    [decksTable, cardsTable, cardReviewsTable].map(async table => {
      const records = await table.findRecords(client.scope, 'deleted = 0 ORDER BY rowid');
      return records[targetIndex % records.length];
    }),
  );
  await OPERATIONS[operationName]({ client, deck, card, review, text, expectedTexts });
  if (syncFault) {
    client.link.fault = syncFault;
    await client.syncNow();
    client.link.fault = 'none';
  }
}

test('two devices converge with no lost edit, despite lost requests and responses', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' }),
    async steps => {
      const email = `${randomUUID()}@example.com`;
      const [phone, tablet] = [await createClient(email), await createClient(email)];
      const expectedTexts = new Set(['a', 'b']);
      await phone.createDeck('Shared', [...expectedTexts]);
      await phone.syncNow();
      await tablet.syncNow();

      for (const [index, step] of steps.entries()) {
        await runStep([phone, tablet][step.clientIndex], step, `step ${index}`, expectedTexts);
      }

      expect([await phone.syncNow(), await tablet.syncNow(), await phone.syncNow()]).toEqual([
        'backedUp',
        'backedUp',
        'backedUp',
      ]);
      expect(await readRecords(tablet)).toEqual(await readRecords(phone));
      expect(await phone.listFrontTexts()).toEqual([...expectedTexts].sort());
    },
  );

  await fc.assert(property, { seed: 36, numRuns: 25 });
});

for (const [description, frontText] of [
  ['a NUL character', 'Sulfate\u0000 ion'],
  ['a lone surrogate', 'Sulfate\uD83D ion'],
]) {
  test(`an edit with ${description} reaches another device without it`, async ({ email }) => {
    const phone = await createClient(email);
    await phone.createDeck('Ions', ['Sulfate']);
    await phone.syncNow();
    await phone.editCard((await phone.listAllCards())[0], { frontText });
    await phone.syncNow();

    const tablet = await createClient(email);
    await tablet.syncNow();

    expect(await tablet.listFrontTexts()).toEqual(['Sulfate ion']);
  });
}

test('a card that the server rejects does not block the others', async ({ email }) => {
  const phone = await createClient(email);
  await phone.createDeck('Ions', ['x'.repeat(501), 'Sulfate']);
  const outcome = await phone.syncNow();

  const tablet = await createClient(email);
  await tablet.syncNow();

  expect([outcome, await tablet.listFrontTexts()]).toEqual(['pending', ['Sulfate']]);
});
