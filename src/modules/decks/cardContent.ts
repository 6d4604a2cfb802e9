import { z } from 'zod';
import { MAX_CARD_TEXT_LENGTH } from '../../config/limits';
import type { Card } from '../../types/records';
import { sanitizeText } from './sanitizeText';

export const CARD_SIDE_NAMES = ['front', 'back'] as const;
export type CardSideName = (typeof CARD_SIDE_NAMES)[number];

const EMPTY_SIDE_MESSAGE = 'Add text, image or audio to each side';

const cardSideSchema = z
  .object({
    text: z.string().max(MAX_CARD_TEXT_LENGTH, `Use ${MAX_CARD_TEXT_LENGTH} characters or fewer`),
    imageUri: z.string().nullable(),
    audioUri: z.string().nullable(),
    audioSec: z.number().nullable(),
  })
  .refine(
    side => sanitizeText(side.text) !== '' || side.imageUri !== null || side.audioUri !== null,
    {
      path: ['text'],
      message: EMPTY_SIDE_MESSAGE,
    },
  );

export const cardFormSchema = z.object({ front: cardSideSchema, back: cardSideSchema });

export type CardSideValues = z.infer<typeof cardSideSchema>;
export type CardFormValues = z.infer<typeof cardFormSchema>;

/** The fields of a card that a student edits. */
export type CardContent = Omit<
  Card,
  'id' | 'originalCardId' | 'deckId' | 'sourceCardId' | 'order' | 'updatedAt'
>;

export function createTextCardValues(frontText: string, backText: string): CardFormValues {
  const noMedia = { imageUri: null, audioUri: null, audioSec: null };
  return { front: { text: frontText, ...noMedia }, back: { text: backText, ...noMedia } };
}

export function toCardContent({ front, back }: CardFormValues): CardContent {
  return {
    frontText: sanitizeText(front.text),
    frontImageUri: front.imageUri,
    frontAudioUri: front.audioUri,
    frontAudioSec: front.audioSec,
    backText: sanitizeText(back.text),
    backImageUri: back.imageUri,
    backAudioUri: back.audioUri,
    backAudioSec: back.audioSec,
  };
}

export function toCardFormValues(card: CardContent): CardFormValues {
  return {
    front: {
      text: card.frontText,
      imageUri: card.frontImageUri,
      audioUri: card.frontAudioUri,
      audioSec: card.frontAudioSec,
    },
    back: {
      text: card.backText,
      imageUri: card.backImageUri,
      audioUri: card.backAudioUri,
      audioSec: card.backAudioSec,
    },
  };
}

/** Returns the values of `card`, or those of an empty card if it is null. */
export function getSavedValues(card: CardContent | null): CardFormValues {
  return card ? toCardFormValues(card) : createTextCardValues('', '');
}

export function hasCardChanges(card: CardContent | null, values: CardFormValues): boolean {
  return (
    JSON.stringify(toCardContent(values)) !== JSON.stringify(toCardContent(getSavedValues(card)))
  );
}
