import { buildHistory } from '../../../test/factories';
import { computeSuperscore } from './superscore';

const FIRST_EXAM = {
  formId: 'enhanced-1',
  scaledScores: { english: 30, math: 20, reading: 20, science: 36 },
};
const BETTER_SCORES = { english: 20, math: 27, reading: 33 };

it('averages the best section scores across dates', () => {
  const history = buildHistory([FIRST_EXAM, { formId: 'enhanced-2', scaledScores: BETTER_SCORES }]);

  expect(computeSuperscore(history, 'enhanced').score).toBe(30);
});

it.each([
  ['a retake', { formId: 'enhanced-1' }],
  ['an untimed attempt', { formId: 'enhanced-2', timed: false }],
  ['the other format', { formId: 'classic-1' }],
])('ignores %s', (_, attempt) => {
  const history = buildHistory([FIRST_EXAM, { ...attempt, scaledScores: BETTER_SCORES }]);

  expect(computeSuperscore(history, 'enhanced').score).toBe(23);
});

it('is null until every composite subject has a score', () => {
  expect(
    computeSuperscore(buildHistory([{ subject: 'math', scaledScores: { math: 30 } }]), 'classic'),
  ).toBeNull();
});
