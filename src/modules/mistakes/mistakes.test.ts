import dayjs from 'dayjs';
import { toLocalTimestamp } from '../../../test/clock';
import { TestClient } from '../../../test/TestClient';
import { countDaysUntilDue, listMistakes, selectDueMistakes } from './mistakes';

let client: TestClient;

beforeEach(async () => {
  client = await TestClient.createGuest();
});

/** Answers one question at noon on January 1, 2 and so on. */
function answerDaily(...results: boolean[]) {
  return client.addResponses(
    results.map((isCorrect, index) => ({
      isCorrect,
      answeredAt: toLocalTimestamp(`2027-01-0${index + 1}T12:00`),
    })),
  );
}

async function countDueAt(time: string) {
  return selectDueMistakes(await listMistakes(client.scope), dayjs(time).valueOf()).length;
}

it.each([
  ['a miss', [false], 1],
  ['a correct first answer', [true], 0],
  ['a miss and one correct answer', [false, true], 1],
  ['a miss and two correct answers in a row', [false, true, true], 0],
  ['two correct answers that are not in a row', [false, true, false, true], 1],
  ['a new miss after it was cleared', [false, true, true, false], 1],
])('after %s (%j) lists %i', async (_, results, expectedCount) => {
  await answerDaily(...results);

  expect(await listMistakes(client.scope)).toHaveLength(expectedCount);
});

it('lists the blanks of a submitted section', async () => {
  await client.submitSections([38], { subject: 'reading' });

  expect(await listMistakes(client.scope)).toHaveLength(2);
});

it('comes due at the midnight after a miss', async () => {
  await answerDaily(false);

  expect([await countDueAt('2027-01-01T23:59'), await countDueAt('2027-01-02T00:00')]).toEqual([
    0, 1,
  ]);
});

it('comes due again three days after a correct answer', async () => {
  await answerDaily(false, true);

  expect([await countDueAt('2027-01-04T23:59'), await countDueAt('2027-01-05T00:00')]).toEqual([
    0, 1,
  ]);
});

it('is two days from due on the day after a correct answer', async () => {
  await answerDaily(false, true);
  const [mistake] = await listMistakes(client.scope);

  expect(countDaysUntilDue(mistake, dayjs('2027-01-03T08:00').valueOf())).toBe(2);
});

it('returns the list as it stood at an earlier time', async () => {
  await answerDaily(false, true, true);

  expect(await listMistakes(client.scope, toLocalTimestamp('2027-01-03T00:00'))).toMatchObject([
    { correctCount: 1 },
  ]);
});
