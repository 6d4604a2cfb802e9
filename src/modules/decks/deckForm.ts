import { z } from 'zod';
import { MAX_DECK_NAME_LENGTH, MAX_DECK_SUBJECT_LENGTH } from '../../config/limits';
import { sanitizeText } from './sanitizeText';

export const deckFormSchema = z.object({
  name: z
    .string()
    .overwrite(sanitizeText)
    .min(1, 'Give your deck a name')
    .max(MAX_DECK_NAME_LENGTH, `Use ${MAX_DECK_NAME_LENGTH} characters or fewer`),
  subject: z
    .string()
    .overwrite(sanitizeText)
    .max(MAX_DECK_SUBJECT_LENGTH, `Use ${MAX_DECK_SUBJECT_LENGTH} characters or fewer`),
});

export type DeckFormValues = z.infer<typeof deckFormSchema>;
