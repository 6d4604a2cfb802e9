import { Typesetter } from './Typesetter';

let typesetter: Typesetter;

beforeEach(() => {
  typesetter = new Typesetter(tex => tex);
});

it('shares one glyph between formulas', () => {
  typesetter.typesetLabel('x');
  typesetter.typesetLabel('x^x');

  expect(typesetter.getGlyphPaths()).toHaveLength(1);
});

it('turns an overline into a rectangle as wide as its formula', () => {
  const { rules, width } = typesetter.typesetLabel('\\overline{ABC}');

  expect(Number(rules.split(' ')[2])).toBe(width);
});

it('throws on an SVG element that the pack cannot hold', () => {
  expect(() => typesetter.typesetLabel('\\begin{array}{c|c}1&2\\end{array}')).toThrow(
    'unsupported SVG element <line>',
  );
});

it('splits a long equation at its relations, and speaks it once', () => {
  const tex = '(x+1)(x-1)(x+2) = (x^2-1)(x+2) = -12';

  expect(typesetter.typesetWrapped(tex).map(formula => formula.speech)).toEqual([tex, '', '']);
});
