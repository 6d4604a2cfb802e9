import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { RichText } from './RichText';

const FORMULA = {
  width: 500,
  ascent: 700,
  descent: 0,
  glyphs: '0 0 0 1',
  rules: '',
  speech: 'x squared',
};
const ASSETS = { formulas: [FORMULA], figures: {} };

it('leaves (c) and 3--4 as written', () => {
  render(<RichText markdown="(c) 3--4" assets={ASSETS} />);

  expect(screen.getByText('(c) 3--4')).toBeOnTheScreen();
});

it('joins a single newline with a space', () => {
  render(<RichText markdown={'one\ntwo'} assets={ASSETS} />);

  expect(screen.getByLabelText('one two')).toBeOnTheScreen();
});

it('gives a paragraph with a formula one spoken label', () => {
  render(<RichText markdown="Solve `0` now." assets={ASSETS} />);

  expect(screen.getByLabelText('Solve x squared now.')).toBeOnTheScreen();
});

it('doubles text and formulas alike at a font scale of 2', () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } });
  render(<RichText markdown="Solve `0`" assets={ASSETS} />);

  expect(screen.getByText('Solve')).toHaveStyle({ fontSize: 34 });
  expect(StyleSheet.flatten(screen.getByTestId('formula').props.style).width).toBeCloseTo(21.3);
});

it('speaks the row and column headers of a table cell', () => {
  const table = {
    kind: 'table',
    label: null,
    caption: null,
    minColumnWidths: [40, 40],
    rows: [
      ['Trial', 'Mass'],
      ['A', '12'],
    ],
  };
  render(<RichText markdown="![](masses)" assets={{ formulas: [], figures: { masses: table } }} />);

  expect(screen.getByLabelText('A, Mass: 12')).toBeOnTheScreen();
});

it('speaks where an underline starts and ends', () => {
  render(<RichText markdown="The [dog run](#) home." assets={ASSETS} />);

  expect(screen.getByLabelText('The (underlined) dog run (end) home.')).toBeOnTheScreen();
});
