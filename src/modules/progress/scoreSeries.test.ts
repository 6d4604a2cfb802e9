import { buildHistory } from '../../../test/factories';
import { buildScoreSeries, computeScoreTicks } from './scoreSeries';

const SCALED_SCORES = { english: 20, math: 22, reading: 24, science: 30 };

it('charts a subject test as a section point', () => {
  expect(buildScoreSeries(buildHistory([{ subject: 'math', scaledScores: { math: 22 } }]))).toEqual(
    [{ id: 'math', points: [{ resultIndex: 0, score: 22, isTestLike: true }] }],
  );
});

it('keeps the composites of the two formats in separate series', () => {
  const history = buildHistory([
    { scaledScores: SCALED_SCORES },
    { formId: 'enhanced-1', scaledScores: SCALED_SCORES },
  ]);

  expect(buildScoreSeries(history).slice(4)).toMatchObject([
    { id: 'classic', points: [{ score: 24 }] },
    { id: 'enhanced', points: [{ score: 22 }] },
  ]);
});

it('marks a retake as not test-like', () => {
  const history = buildHistory([{ scaledScores: SCALED_SCORES }, { scaledScores: SCALED_SCORES }]);

  expect(buildScoreSeries(history)[0].points.map(point => point.isTestLike)).toEqual([true, false]);
});

it('marks an untimed attempt as not test-like', () => {
  const history = buildHistory([{ timed: false, scaledScores: SCALED_SCORES }]);

  expect(buildScoreSeries(history)[0].points[0].isTestLike).toBe(false);
});

it.each([
  [
    [21, 32],
    [20, 24, 28, 32],
  ],
  [[36], [32, 36]],
  [
    [1, 36],
    [0, 6, 12, 18, 24, 30, 36],
  ],
])('encloses the scores %j with the ticks %j', (scores, expectedTicks) => {
  expect(computeScoreTicks(scores)).toEqual(expectedTicks);
});
