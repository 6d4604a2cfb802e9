import { createRange } from '../../utils/collections';
import type { DeckTextOptions } from './deckText/readDeckTable';
import { parseDeckText } from './parseDeckText';

function parsePairs(text: string, options?: DeckTextOptions) {
  return parseDeckText(text, options).cards.map(card => [card.frontText, card.backText]);
}

const ION_PAIRS = [
  ['cation', 'positive'],
  ['anion', 'negative'],
];

it.each([
  ['tabs', 'cation\tpositive\nanion\tnegative'],
  ['commas', 'cation,positive\nanion,negative\n'],
  ['semicolons', 'cation;positive\nanion;negative'],
  ['a byte order mark and CRLF', '\uFEFFcation,positive\r\nanion,negative\r\n'],
  ['blank rows', '\ncation,positive\n\n,\nanion,negative\n\n'],
  ['spaces around cells', ' cation , positive \nanion, "negative" '],
  ['a header', 'TERM,definition\ncation,positive\nanion,negative'],
  ['a title above a header', 'My ions,\n\nFront,Back\ncation,positive\nanion,negative'],
  ['extra columns', 'cation,positive,chapter 1\nanion,negative,chapter 2'],
  [
    'Anki directives',
    '#separator:Pipe\n#guid column:1\n#tags column:4\n# note\nx|cation|positive|a\ny|anion|negative|b',
  ],
])('reads %s', (_, text) => {
  expect(parseDeckText(text)).toMatchObject({
    cards: ION_PAIRS.map(([frontText, backText]) => ({ frontText, backText })),
    skippedRows: [],
  });
});

it.each([
  [
    'colons and semicolons',
    '3:4,ratio\n9:00,start; morning',
    [
      ['3:4', 'ratio'],
      ['9:00', 'start; morning'],
    ],
  ],
  ['commas in a semicolon file', 'to go, to walk;gehen', [['to go, to walk', 'gehen']]],
  [
    'quoted separators, newlines and quotes',
    '"a, b","line 1\nsay ""hi"""',
    [['a, b', 'line 1\nsay "hi"']],
  ],
  [
    'a stray opening quote',
    '"tis\tit is\nruler\t12" long',
    [
      ['"tis', 'it is'],
      ['ruler', '12" long'],
    ],
  ],
  [
    'stray quotes that look like a pair',
    '"tis\tit is\nfoot\t12"',
    [
      ['"tis', 'it is'],
      ['foot', '12"'],
    ],
  ],
  ['a side that starts with a quotation', '"To be" means\texist', [['"To be" means', 'exist']]],
  ['angle brackets without the HTML directive', 'a<b\t<i>less</i>', [['a<b', '<i>less</i>']]],
])('keeps %s', (_, text, expectedPairs) => {
  expect(parsePairs(text)).toEqual(expectedPairs);
});

it('skips an unrecognized header when hasHeader is true', () => {
  expect(parsePairs('Ion;Charge\ncation;positive\nanion;negative', { hasHeader: true })).toEqual(
    ION_PAIRS,
  );
});

it('reads a recognized header as a card when hasHeader is false', () => {
  expect(parsePairs('Question,Answer', { hasHeader: false })).toEqual([['Question', 'Answer']]);
});

it('reports a recognized header', () => {
  expect(parseDeckText('Front,Back\na,b').hasHeader).toBe(true);
});

it('reports a third column', () => {
  expect(parseDeckText('a,b,c').hasExtraColumns).toBe(true);
});

it('splits at custom separators', () => {
  expect(
    parsePairs('cation - positive;;anion - negative;;', { separator: ' - ', rowSeparator: ';;' }),
  ).toEqual(ION_PAIRS);
});

it('converts Anki HTML to text', () => {
  expect(parsePairs('#html:true\n<b>Na</b>&nbsp;&amp; Cl\tsalt<br>solid<div>white</div>')).toEqual([
    ['Na & Cl', 'salt\nsolid\nwhite'],
  ]);
});

it('marks a superscript in Anki HTML', () => {
  expect(parsePairs('#html:true\n10<sup>3</sup>\t1000')).toEqual([['10^3', '1000']]);
});

it('reports a title with a comma as skipped, not as a card', () => {
  expect(parseDeckText('Biology, chapter 3\nFront,Back')).toMatchObject({
    cards: [],
    skippedRows: [{ lineNumber: 1, skipReason: 'It is above the header row' }],
  });
});

it('keeps the first card below a header with an empty first cell', () => {
  expect(parsePairs(',Meaning\na,b', { hasHeader: true })).toEqual([['a', 'b']]);
});

it('turns a cloze note into one card', () => {
  expect(parsePairs('Na is {{c1::sodium::metal}}\t')).toEqual([['Na is [...]', 'Na is sodium']]);
});

it('reports each skipped row with its line number', () => {
  const text = `a,"1\n2"\n,b\n\nc,\na,"1\n2"\nd,${'x'.repeat(501)}`;

  expect(parseDeckText(text).skippedRows).toEqual([
    { lineNumber: 3, skipReason: 'The front is empty' },
    { lineNumber: 5, skipReason: 'The back is empty' },
    { lineNumber: 6, skipReason: 'It repeats line 1' },
    { lineNumber: 8, skipReason: 'The back is over 500 characters' },
  ]);
});

it('skips a row whose front has only a lone surrogate', () => {
  expect(parseDeckText('\uD83D,b').skippedRows).toEqual([
    { lineNumber: 1, skipReason: 'The front is empty' },
  ]);
});

it('reports a first card that starts with # instead of dropping it silently', () => {
  expect(parseDeckText('#sides: hexagon\tsix\na\tb').skippedRows).toEqual([
    { lineNumber: 1, skipReason: 'It starts with #, so it is a comment' },
  ]);
});

it('accepts 20,000 rows below a header', () => {
  expect(
    parsePairs(
      `Front,Back\n${createRange(20_000)
        .map(index => `${index},x`)
        .join('\n')}`,
    ),
  ).toHaveLength(20_000);
});

it.each([
  ['20,001 rows', 'a,b\n'.repeat(20_001), 'limit of 20,000 rows'],
  ['over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), '5 MB limit'],
  ['a workbook', 'PK\u0003\u0004\u0014\u0000', 'workbook or an Anki package'],
  ['a legacy encoding', Buffer.from('café,coffee', 'latin1').toString(), 'isn’t UTF-8 text'],
  ['UTF-16', Buffer.from('a,b', 'utf16le').toString(), 'isn’t UTF-8 text'],
])('refuses %s', (_, text, expectedMessage) => {
  expect(() => parseDeckText(text)).toThrow(expectedMessage);
});
