import { formatDeckCsv, getCsvFileName } from './formatDeckCsv';
import { parseDeckText } from './parseDeckText';

it('keeps a formula as text in a spreadsheet', () => {
  expect(formatDeckCsv([{ frontText: '=x+1', backText: '-2\nor 2' }])).toBe(
    '\uFEFF"Front","Back"\r\n"\'=x+1","\'-2\nor 2"',
  );
});

it('round-trips through import', () => {
  const texts = [
    '=x+1',
    "'=x+1",
    "'tis",
    '#1',
    'a,b;c\td',
    'say "hi"',
    'two\nlines',
    '{{c1::x}}',
    'Front',
    'é😀',
  ];
  const cards = texts.map(text => ({ frontText: text, backText: text }));

  expect(parseDeckText(formatDeckCsv(cards))).toMatchObject({ cards, skippedRows: [] });
});

it('round-trips a single card whose lines all have semicolons', () => {
  const cards = [
    { frontText: 'Examples', backText: 'I came; I saw\nIt rained; we left\nShe ran; he walked' },
  ];

  expect(parseDeckText(formatDeckCsv(cards)).cards).toEqual(cards);
});

it('keeps path characters out of the file name', () => {
  expect(getCsvFileName('../Ions: 1/2')).toBe('Ions 1 2.csv');
});
