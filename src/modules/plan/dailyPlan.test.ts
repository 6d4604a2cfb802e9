import dayjs from 'dayjs';
import { toLocalTimestamp } from '../../../test/clock';
import { buildHistory, buildResponse } from '../../../test/factories';
import { manifest } from '../content/contentPack';
import { buildDailyPlan } from './dailyPlan';

const SCALED_SCORES = { english: 30, math: 30, reading: 30, science: 30 };

function buildExam(date: string, overrides = {}) {
  return {
    formId: 'enhanced-1',
    completedAt: toLocalTimestamp(`${date}T12:00`),
    scaledScores: SCALED_SCORES,
    ...overrides,
  };
}

/** Returns the plan for January 20. */
function buildPlan({
  exams = [],
  testDate = null,
  targetScore = 32,
  today = {},
  ...beforeToday
} = {}) {
  return buildDailyPlan({
    nowMs: dayjs('2027-01-20T15:00').valueOf(),
    targetScore,
    testDate,
    forms: manifest.forms,
    beforeToday: {
      results: buildHistory(exams),
      masteries: manifest.concepts.map(concept => ({ concept, answeredCount: 0, correctCount: 0 })),
      mistakes: [],
      recentlyDrilledConceptIds: [],
      dueCardCount: 0,
      ...beforeToday,
    },
    today: { results: [], responses: [], reviewedDueCardCount: 0, ...today },
  });
}

function listKinds(options?: object) {
  return buildPlan(options).map(task => task.kind);
}

const DUE_MISTAKE = {
  questionId: 'question',
  subject: 'math',
  correctCount: 0,
  lastAnsweredAt: toLocalTimestamp('2027-01-19T12:00'),
};

describe('the exam task', () => {
  it('is a first exam in the current format when there is no history', () => {
    expect(buildPlan()[0]).toMatchObject({
      kind: 'exam',
      form: { id: 'enhanced-1' },
      daysSinceLastExam: null,
    });
  });

  it('waits 14 days when there is no test date', () => {
    expect(listKinds({ exams: [buildExam('2027-01-07')] })).toEqual(['drill']);
  });

  it('is an untaken form on the 14th day', () => {
    expect(buildPlan({ exams: [buildExam('2027-01-06')] })[0]).toMatchObject({
      kind: 'exam',
      form: { id: 'enhanced-2' },
    });
  });

  it('comes sooner when four forms must fit before a near test', () => {
    expect(listKinds({ exams: [buildExam('2027-01-14')], testDate: '2027-02-11' })).toEqual([
      'exam',
      'drill',
    ]);
  });

  it('comes later when the test is far off', () => {
    expect(listKinds({ exams: [buildExam('2027-01-01')], testDate: '2027-06-12' })).toEqual([
      'drill',
    ]);
  });

  it('is left out when the test is tomorrow', () => {
    expect(listKinds({ testDate: '2027-01-21' })).toEqual(['drill']);
  });

  it('treats a past test date as none', () => {
    expect(listKinds({ exams: [buildExam('2027-01-06')], testDate: '2027-01-10' })).toEqual([
      'exam',
      'drill',
    ]);
  });

  it('is left out when all forms are taken', () => {
    expect(
      listKinds({
        exams: manifest.forms.map(form => buildExam('2026-11-01', { formId: form.id })),
      }),
    ).toEqual(['drill']);
  });
});

describe('the drill task', () => {
  it('is in the section furthest below the target', () => {
    const exams = [buildExam('2027-01-19', { scaledScores: { ...SCALED_SCORES, math: 12 } })];

    expect(buildPlan({ exams })[0]).toMatchObject({
      mastery: { concept: { subject: 'math' } },
      pointsBelowTarget: 20,
    });
  });

  it('is still planned once the target is reached', () => {
    expect(buildPlan({ exams: [buildExam('2027-01-19')], targetScore: 28 })).toMatchObject([
      { kind: 'drill', pointsBelowTarget: 0 },
    ]);
  });
});

it('keeps the first three tasks in the order exam, mistakes, drill, cards', () => {
  expect(listKinds({ mistakes: [DUE_MISTAKE], dueCardCount: 5 })).toEqual([
    'exam',
    'mistakes',
    'drill',
  ]);
});

it('leaves 5 cards for the next round after 45 of the day’s 50', () => {
  const tasks = buildPlan({
    exams: [buildExam('2027-01-19')],
    dueCardCount: 120,
    today: { reviewedDueCardCount: 45 },
  });

  expect(tasks.at(-1)).toMatchObject({ kind: 'cards', cardCount: 5 });
});

it('completes tasks from the work done today', () => {
  const today = { responses: [buildResponse({ questionId: 'question' })], reviewedDueCardCount: 5 };
  const tasks = buildPlan({
    exams: [buildExam('2027-01-19')],
    mistakes: [DUE_MISTAKE],
    dueCardCount: 5,
    today,
  });

  expect(tasks.map(task => [task.kind, task.isComplete])).toEqual([
    ['mistakes', true],
    ['drill', false],
    ['cards', true],
  ]);
});
