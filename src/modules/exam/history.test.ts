import { buildHistory, DEFAULT_EXAM_OPTIONS } from '../../../test/factories';
import { manifest } from '../content/contentPack';
import { createAttempt } from './attempts';
import { buildExamHistory, selectNextForm } from './history';

const enhancedForms = manifest.forms.filter(form => form.format === 'enhanced');

it('counts a retake per form and subject', () => {
  const history = buildHistory([
    { subject: 'math', scaledScores: { math: 20 } },
    { scaledScores: { english: 20, math: 20 } },
  ]);

  expect(history[1].scores.map(score => score.isRetake)).toEqual([false, true]);
});

it('counts a submitted section of an abandoned attempt as taken', () => {
  const history = buildHistory([
    { state: 'abandoned', scaledScores: { english: 20 } },
    { scaledScores: { english: 25 } },
  ]);

  expect(history[1].scores[0].isRetake).toBe(true);
});

it('omits an attempt whose form is in a newer pack', () => {
  const attempt = createAttempt(
    { ...DEFAULT_EXAM_OPTIONS, formId: 'enhanced-99' },
    '2027-01-01T00:00:00.000Z',
  );

  expect(buildExamHistory([attempt], [])).toEqual([]);
});

describe('selectNextForm', () => {
  const history = buildHistory([
    { formId: 'enhanced-1', subject: 'math', scaledScores: { math: 20 } },
  ]);

  it('skips a form whose subject was taken', () => {
    expect(selectNextForm(enhancedForms, history, 'math').id).toBe('enhanced-2');
  });

  it('offers that form for another subject', () => {
    expect(selectNextForm(enhancedForms, history, 'reading').id).toBe('enhanced-1');
  });

  it('offers the least recent form once all are taken', () => {
    const fullHistory = buildHistory(
      [3, 1, 2, 4].map(number => ({ formId: `enhanced-${number}`, scaledScores: { math: 20 } })),
    );

    expect(selectNextForm(enhancedForms, fullHistory, null).id).toBe('enhanced-3');
  });
});
