import { setClock } from '../../../test/clock';
import { TestClient } from '../../../test/TestClient';
import { createRange } from '../../utils/collections';
import { getMidnight } from '../../utils/time';
import { countStreakDays } from './activity';

async function countStreak(activeDaysAgo: number[]) {
  setClock('2027-03-20T08:00');
  const client = await TestClient.createGuest();
  await client.addResponses(
    activeDaysAgo.map(daysAgo => ({ answeredAt: getMidnight(Date.now(), -daysAgo) })),
  );
  return countStreakDays(client.scope, Date.now());
}

it.each([
  ['no activity', [], 0],
  ['today and the two days before', [0, 1, 2], 3],
  ['nothing yet today', [1, 2], 2],
  ['a gap', [0, 2, 3], 1],
  ['130 days across a daylight saving change', createRange(130), 130],
])('counts the streak for %s', async (_, activeDaysAgo, expectedDayCount) => {
  expect(await countStreak(activeDaysAgo)).toBe(expectedDayCount);
});

it('counts a card review as activity', async () => {
  const client = await TestClient.createGuest();
  await client.reviewCard('chemistry-001');

  expect(await countStreakDays(client.scope, Date.now())).toBe(1);
});
