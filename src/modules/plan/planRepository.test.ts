import { createRandom } from '../../../dev/sample/random';
import { setClock, shiftClock } from '../../../test/clock';
import { TestClient } from '../../../test/TestClient';
import type { Question } from '../../types/content';
import { createDrillSession, loadConceptDrill, saveDrillAnswer } from '../concepts/drillRepository';
import { findActiveAttempt } from '../exam/attemptRepository';
import { loadMistakeDrill } from '../mistakes/mistakes';
import { buildDailyPlan } from './dailyPlan';
import { loadPlanInput } from './planRepository';

let client: TestClient;

beforeEach(async () => {
  setClock('2027-01-08T12:00');
  client = await TestClient.createGuest();
});

async function loadPlan() {
  return buildDailyPlan({
    ...(await loadPlanInput(client.scope, Date.now())),
    targetScore: 36,
    testDate: null,
  });
}

async function answerDrill(conceptId: string | null, chooseAnswer: (question: Question) => number) {
  const items = await (conceptId
    ? loadConceptDrill(client.scope, conceptId)
    : loadMistakeDrill(client.scope));
  const session = createDrillSession(conceptId);
  for (const [questionIndex, { question }] of items.entries()) {
    await saveDrillAnswer(client.scope, session, {
      question,
      questionIndex,
      chosenIndex: chooseAnswer(question),
      timeSpentMs: 0,
    });
  }
}

it('keeps the same tasks all day, and marks them complete', async () => {
  await client.submitSections([70, 50, 35, 35]);
  await client.reviewCard('chemistry-001');
  shiftClock(1, 'day');
  const morningTasks = await loadPlan();

  await answerDrill(null, question => question.correctIndex);
  await answerDrill(morningTasks[1].mastery.concept.id, question => question.correctIndex);
  await client.reviewCard('chemistry-001');

  expect(await loadPlan()).toEqual(morningTasks.map(task => ({ ...task, isComplete: true })));
});

it('completes the exam task with an exam that began before midnight', async () => {
  await client.submitSections([1, 1, 1]);
  shiftClock(1, 'day');
  const session = await client.openSection();
  session.startClock();
  await session.submitAnswers();

  expect((await loadPlan())[0]).toMatchObject({ kind: 'exam', isComplete: true });
});

it.each([
  ['midnight in UTC, which is still evening here', '2027-01-09T00:30:00Z', false],
  ['local midnight, six hours later', '2027-01-09T06:00:00Z', true],
])('at %s (%s), plans the day’s miss: %s', async (_, time, isPlanned) => {
  await client.addResponses([{ isCorrect: false }]);
  setClock(time);

  expect((await loadPlan()).some(task => task.kind === 'mistakes')).toBe(isPlanned);
});

it.each([
  [['commas', 'quadratics', 'inference']],
  [['circles', 'systems', 'counting']],
  [['transitions', 'ratios-rates', 'trends']],
])('sends a student who is weak in %j to all three within a week', async weakConceptIds => {
  const random = createRandom(1);
  const chooseAnswer = ({ conceptId, correctIndex }: Question) =>
    random() < (weakConceptIds.includes(conceptId) ? 0 : 0.95)
      ? correctIndex
      : (correctIndex + 1) % 4;

  await client.startExam();
  while (await findActiveAttempt(client.scope)) {
    const session = await client.openSection();
    session.startClock();
    session.exam.items.forEach(({ question }, index) => {
      session.openQuestion(index);
      session.selectChoice(chooseAnswer(question));
    });
    await session.submitAnswers();
  }

  const drilledConceptIds = [];
  while (drilledConceptIds.length < 7) {
    shiftClock(1, 'day');
    const conceptId = (await loadPlan()).find(task => task.kind === 'drill').mastery.concept.id;
    await answerDrill(null, chooseAnswer);
    await answerDrill(conceptId, chooseAnswer);
    drilledConceptIds.push(conceptId);
  }

  expect(drilledConceptIds).toEqual(expect.arrayContaining(weakConceptIds));
});
