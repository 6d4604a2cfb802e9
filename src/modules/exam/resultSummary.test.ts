import { buildHistory, buildResponse } from '../../../test/factories';
import {
  computeConceptAccuracy,
  computePacing,
  findComparableResult,
  getNationalRank,
} from './resultSummary';

it.each([
  [1, 1],
  [10, 2],
  [21, 68],
  [29, 93],
  [36, 100],
])('ranks a composite of %i at %i', (compositeScore, expectedRank) => {
  expect(getNationalRank(compositeScore)).toBe(expectedRank);
});

it('lists the concept with the most misses first', () => {
  const responses = ['commas', 'pronouns', 'pronouns'].map(conceptId =>
    buildResponse({ conceptId, isCorrect: false }),
  );

  expect(computeConceptAccuracy(responses).map(row => row.conceptId)).toEqual([
    'pronouns',
    'commas',
  ]);
});

it('compares a composite only with one of the same format', () => {
  const scaledScores = { english: 20, math: 20, reading: 20, science: 20 };
  const [classicResult, enhancedResult] = buildHistory([
    { scaledScores },
    { formId: 'enhanced-1', scaledScores },
  ]);

  expect(
    findComparableResult({ ...enhancedResult, responses: [], earlierResults: [classicResult] }),
  ).toBeUndefined();
});

describe('computePacing', () => {
  const [result] = buildHistory([
    { subject: 'math', timeMultiplier: 1.5, scaledScores: { math: 20 } },
  ]);
  const responses = [10, 80, 0, 40, 30].map((seconds, questionIndex) =>
    buildResponse({ subject: 'math', questionIndex, timeSpentMs: seconds * 1000 }),
  );
  const pacing = computePacing({ ...result, responses, earlierResults: [] }, 'math');

  it('includes extended time in the budget', () => {
    expect(pacing.budgetSec).toBe(90);
  });

  it('averages only the questions that were opened', () => {
    expect(pacing.averageSec).toBe(40);
  });

  it('lists the three slowest questions', () => {
    expect(pacing.slowestResponses.map(response => response.questionIndex)).toEqual([1, 3, 4]);
  });
});
