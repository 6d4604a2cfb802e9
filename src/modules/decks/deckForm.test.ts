import { deckFormSchema } from './deckForm';

it('removes NUL characters and lone surrogates from the name and the subject', () => {
  expect(deckFormSchema.parse({ name: 'Io\u0000ns', subject: 'Science \uD83D' })).toEqual({
    name: 'Ions',
    subject: 'Science',
  });
});

it('refuses a name that has only a lone surrogate', () => {
  expect(deckFormSchema.safeParse({ name: '\uD83D', subject: '' }).success).toBe(false);
});
