import { setClock, toLocalTimestamp } from '../../../test/clock';
import { TestClient } from '../../../test/TestClient';
import { loadStudyQueue } from './studyQueue';

let client: TestClient;

beforeEach(async () => {
  client = await TestClient.createGuest();
  for (const cardId of ['chemistry-001', 'chemistry-002']) {
    await client.reviewCard(cardId, 'knew', toLocalTimestamp('2027-01-08T15:00'));
    await client.reviewCard(cardId, 'knew', toLocalTimestamp('2027-01-08T15:10'));
  }
  await client.reviewCard('physics-001', 'knew', toLocalTimestamp('2027-01-10T09:00'));
  setClock('2027-01-10T09:30');
});

it('includes a card first reviewed today in a round of all due cards', async () => {
  expect(await loadStudyQueue(client.scope, { isDueOnly: true })).toEqual([
    'physics-001',
    'chemistry-001',
    'chemistry-002',
  ]);
});

describe('the daily plan’s round', () => {
  it('excludes a card first reviewed today', async () => {
    expect(await loadStudyQueue(client.scope, { isDueOnly: true, plannedCardCount: 2 })).toEqual([
      'chemistry-001',
      'chemistry-002',
    ]);
  });

  it('has at most the planned number of cards', async () => {
    expect(
      await loadStudyQueue(client.scope, { isDueOnly: true, plannedCardCount: 1 }),
    ).toHaveLength(1);
  });
});
