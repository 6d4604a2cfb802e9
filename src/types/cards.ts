import type { ContentAssets, Figure } from './content';

export interface DisplaySide {
  /** Plain text, which is shown as typed. */
  text: string;
  /** The pack's Markdown for the same text, which takes its place on a flashcard. */
  markdown: string | null;
  figure: Figure | null;
  assets: ContentAssets;
  imageUri: string | null;
  audioUri: string | null;
  audioSec: number | null;
}

/** A ready-made or own card, in the one shape that screens draw. */
export interface DisplayCard {
  id: string;
  originalCardId: string;
  front: DisplaySide;
  back: DisplaySide;
}
