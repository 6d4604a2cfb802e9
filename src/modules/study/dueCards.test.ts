import dayjs from 'dayjs';
import { setClock, shiftClock } from '../../../test/clock';
import { TestClient } from '../../../test/TestClient';
import type { Card } from '../../types/records';
import { deleteCard } from '../decks/cardRepository';
import { countDueCardsByDeck, listDueCardIds } from './dueCards';
import { createCardReview, saveCardReview, undoCardReview } from './reviewRepository';

let client: TestClient;

beforeEach(async () => {
  setClock('2027-01-08T15:00');
  client = await TestClient.createGuest();
});

function listDueAt(time: string) {
  return listDueCardIds(client.scope, dayjs(time).valueOf());
}

it('makes a card in its learning steps due at its exact time', async () => {
  await client.reviewCard('chemistry-001');

  expect([await listDueAt('2027-01-08T15:09'), await listDueAt('2027-01-08T15:10')]).toEqual([
    [],
    ['chemistry-001'],
  ]);
});

describe('a card with an interval of two days', () => {
  beforeEach(async () => {
    await client.reviewCard('chemistry-001');
    shiftClock(10, 'minute');
    await client.reviewCard('chemistry-001');
  });

  it('is due from local midnight', async () => {
    expect([await listDueAt('2027-01-09T23:59'), await listDueAt('2027-01-10T00:00')]).toEqual([
      [],
      ['chemistry-001'],
    ]);
  });

  it('is counted from the same moment that it is queued', async () => {
    expect(await countDueCardsByDeck(client.scope, dayjs('2027-01-10T00:00').valueOf())).toEqual(
      new Map([['chemistry', 1]]),
    );
  });
});

it('deletes the schedule when the only review is undone', async () => {
  const review = createCardReview('chemistry-001', 'learning');
  await saveCardReview(client.scope, review);
  await undoCardReview(client.scope, review);

  expect(await listDueAt('2027-02-01')).toEqual([]);
});

describe('an own card', () => {
  let card: Card;

  beforeEach(async () => {
    await client.createDeck('Ions', ['Sulfate']);
    [card] = await client.listAllCards();
    await client.reviewCard(card.originalCardId);
  });

  it('keeps its schedule after an edit', async () => {
    await client.editCard(card, { frontText: 'Sulfate ion' });
    const [editedCard] = await client.listAllCards();

    expect(await listDueAt('2027-02-01')).toEqual([editedCard.id]);
  });

  it('is not due once it is deleted', async () => {
    await deleteCard(client.scope, card);

    expect(await listDueAt('2027-02-01')).toEqual([]);
  });
});
