import { buildQuestionSource, loadTestSources } from '../testSources';
import { BLUEPRINTS } from './blueprints';
import { checkContent } from './checkContent';
import { checkScaleTable } from './checkFormSection';
import { checkQuestionQuality } from './checkQuestionQuality';
import { isPassing } from './measurement';

function listFailures(measurements) {
  return measurements
    .filter(measurement => !isPassing(measurement))
    .map(measurement => measurement.name);
}

function checkQuestions(...overrides: object[]) {
  const questions = overrides.map((fields, index) =>
    buildQuestionSource({ id: `drill-math-${index}`, ...fields }),
  );
  return listFailures(
    checkContent(loadTestSources(questions)).flatMap(group => group.measurements),
  );
}

it('fails questions that differ only in their numbers', () => {
  expect(
    checkQuestions(
      { stem: 'A circle has area 9. Find its radius.' },
      { stem: 'A circle has area 1,600. Find its radius.' },
    ),
  ).toContain('near-duplicate pairs (drill-math-0 ~ drill-math-1)');
});

it('fails keys that cluster at one position', () => {
  expect(checkQuestions({}, {})).toContain('% keys at position 2');
});

it('fails a pool without hard questions', () => {
  expect(checkQuestions({})).toContain('% hard');
});

it('fails an explanation that names a choice by letter', () => {
  expect(checkQuestions({ explanation: 'Choice B is half.' })).toContain(
    'explanations that name a choice letter (drill-math-0)',
  );
});

it('fails Reading keys that are the longest choice', () => {
  const choices = ['no', 'a long and careful answer', 'yes', 'never'].map((text, index) => ({
    text,
    rationale: '',
    correct: index === 1,
  }));

  expect(
    listFailures(checkQuestionQuality([buildQuestionSource({ choices })], 'reading')),
  ).toContain('% keys uniquely longest');
});

it('fails a scale table that decreases', () => {
  expect(listFailures(checkScaleTable([1, 20, 19, 36], BLUEPRINTS.classic.math))).toContain(
    'scale decreases (19)',
  );
});
