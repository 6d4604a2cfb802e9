import { svgPathBbox } from 'svg-path-bbox';
import { buildQuestionSource, loadTestSources } from '../testSources';
import { compilePack } from './compilePack';

function compileQuestion(overrides: object) {
  return compilePack(loadTestSources([buildQuestionSource(overrides)])).questionChunks['drill-math']
    .questions[0];
}

const AXIS = { min: 0, max: 10, step: 5 };

it('derives correctIndex from the marked choice', () => {
  expect(compileQuestion({}).correctIndex).toBe(1);
});

it('stores a repeated formula once', () => {
  expect(compileQuestion({ stem: 'Is $x$ equal to $y$ or $x$?' }).stem).toBe(
    'Is `0` equal to `1` or `0`?',
  );
});

it('keeps an escaped dollar sign out of formulas', () => {
  expect(compileQuestion({ stem: 'From \\$5 to \\$6' }).assets.formulas).toEqual([]);
});

it('curls quotes across an underline', () => {
  expect(compileQuestion({ stem: `"It's [here,"](#) she said.` }).stem).toBe(
    '“It’s [here,”](#) she said.',
  );
});

it('draws a diagram to scale', () => {
  const figure = {
    type: 'diagram',
    description: 'A triangle.',
    elements: [
      {
        shape: 'polygon',
        points: [
          [0, 0],
          [4, 0],
          [4, 3],
        ],
      },
    ],
  };
  const [, pathData] = / d="([^"]+)"/.exec(
    compileQuestion({ figure }).assets.figures.figure.markup,
  );

  expect(svgPathBbox(pathData)).toEqual([0, -180, 240, 0]);
});

it.each([
  ['difficulty: Invalid option', { difficulty: 4 }],
  ['conceptId: "commas" is not a math concept', { conceptId: 'commas' }],
  ['anchorId: the passage has no anchor "q1"', { anchorId: 'q1' }],
  ['stem: invalid TeX', { stem: '$\\frac{1}$' }],
  ['stem: unpaired $', { stem: 'It costs $5.' }],
  ['stem: raw markup', { stem: 'x^2' }],
  ['stem: the content font has no glyph for "∠"', { stem: '∠A' }],
  ['explanation: formula "5%" has an unescaped %', { explanation: '$5%$' }],
  [
    'figure: value 11 is outside the axis range',
    {
      figure: {
        type: 'line-graph',
        description: 'A line.',
        xAxis: AXIS,
        yAxis: AXIS,
        series: [{ points: [[0, 11]] }],
      },
    },
  ],
  [
    'figure: row 1 must have 2 cells, got 3',
    {
      figure: {
        type: 'table',
        rows: [
          ['a', 'b'],
          ['1', '2', '3'],
        ],
      },
    },
  ],
])('reports the file, the id and "%s"', (expectedMessage, overrides) => {
  expect(() => compileQuestion(overrides)).toThrow(
    `drills/math/test.yaml: drill-math-test-01: ${expectedMessage}`,
  );
});

it('rejects a repeated id', () => {
  expect(() =>
    compilePack(loadTestSources([buildQuestionSource(), buildQuestionSource()])),
  ).toThrow('id: already used');
});
