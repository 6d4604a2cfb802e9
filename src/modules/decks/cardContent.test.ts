import { cardFormSchema, createTextCardValues, toCardContent } from './cardContent';

it.each([
  ['removes a NUL character', 'a\u0000b', 'ab'],
  ['removes a lone high surrogate', 'a\uD83Db', 'ab'],
  ['removes a lone low surrogate', 'a\uDE00b', 'ab'],
  ['keeps an emoji between lone surrogates', '\uD83D😀\uDE00', '😀'],
  ['trims the space beside a removed character', 'a \uD83D', 'a'],
])('saving a card %s', (_, text, expectedText) => {
  expect(toCardContent(createTextCardValues(text, text))).toMatchObject({
    frontText: expectedText,
    backText: expectedText,
  });
});

it('refuses a side that has only a NUL character', () => {
  expect(cardFormSchema.safeParse(createTextCardValues('\u0000', 'Back')).success).toBe(false);
});
