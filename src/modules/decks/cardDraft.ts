import { readJson } from '../../services/PersistedStore';
import type { KeyValueStore } from '../../services/types';
import type { Card } from '../../types/records';
import type { CardFormValues } from './cardContent';

/** The unsaved state of the card editor, which outlives the process. */
export interface CardDraft {
  deckId: string;
  /** The version that is being edited, or null for a new card. */
  baseCard: Card | null;
  /** The id that saving will give the card's new version. */
  nextCardId: string;
  values: CardFormValues;
  /** Media files that the editor has created, including any that were since replaced. */
  createdFileNames: string[];
}

function getDraftKey(userId: string): string {
  return `cardDraft:${userId}`;
}

export function readCardDraft(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<CardDraft | null> {
  return readJson<CardDraft>(keyValueStore, getDraftKey(userId));
}

export function saveCardDraft(
  keyValueStore: KeyValueStore,
  userId: string,
  draft: CardDraft,
): Promise<void> {
  return keyValueStore.setItem(getDraftKey(userId), JSON.stringify(draft));
}

export function removeCardDraft(keyValueStore: KeyValueStore, userId: string): Promise<void> {
  return keyValueStore.removeItem(getDraftKey(userId));
}
