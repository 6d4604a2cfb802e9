import { TestClient } from '../../../test/TestClient';
import { createRange, sumBy } from '../../utils/collections';
import { toTimestamp } from '../../utils/time';
import { getMasteryLevel, getMasteryPercent, loadMastery } from './mastery';

let client: TestClient;

beforeEach(async () => {
  client = await TestClient.createGuest();
});

async function loadCommaMastery() {
  return (await loadMastery(client.scope)).find(mastery => mastery.concept.id === 'commas');
}

async function countAllAnswers() {
  await client.waitForWrites();
  return sumBy(await loadMastery(client.scope), mastery => mastery.answeredCount);
}

it('drops the oldest answer at the 21st', async () => {
  await client.addResponses(
    createRange(21).map(index => ({ isCorrect: index > 0, answeredAt: toTimestamp(index) })),
  );

  expect(await loadCommaMastery()).toMatchObject({ answeredCount: 20, correctCount: 20 });
});

it('counts drill and exam answers together', async () => {
  await client.addResponses([
    { isCorrect: true },
    { isCorrect: true },
    { attemptId: 'attempt', isCorrect: false },
  ]);

  expect(getMasteryPercent(await loadCommaMastery())).toBe(67);
});

it('does not count the blanks of a submitted section', async () => {
  await client.submitSections([3], { subject: 'english' });

  expect(await countAllAnswers()).toBe(3);
});

it('does not count the answers of an open section', async () => {
  (await client.startExam()).selectChoice(0);

  expect(await countAllAnswers()).toBe(0);
});

it.each([
  [4, 4, null],
  [0, 4, null],
  [2, 5, 'needsWork'],
  [10, 20, null],
  [17, 20, 'strong'],
])('labels %i of %i as %s', (correctCount, answeredCount, expectedLevel) => {
  expect(getMasteryLevel({ correctCount, answeredCount })).toBe(expectedLevel);
});
