import { readJson } from '../../services/PersistedStore';
import type { KeyValueStore } from '../../services/types';
import type { Card } from '../../types/records';
import { getCardMediaFileNames } from '../media/mediaRepository';
import { hasCardChanges, toCardContent, type CardFormValues } from './cardContent';

/** The unsaved state of the card editor, which outlives the process. */
export interface CardDraft {
  deckId: string;
  /** The version that is being edited, or null for a new card. */
  baseCard: Card | null;
  /** The id that saving will give the card's new version. */
  nextCardId: string;
  values: CardFormValues;
  /** Media files that the editor has created, and those of any draft that this one replaced. */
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

/** Returns each file to delete with `draft`, unless a saved card references it. */
export function getDraftFileNames(draft: CardDraft | null): string[] {
  if (!draft) {
    return [];
  }
  return [
    ...draft.createdFileNames,
    ...getCardMediaFileNames(toCardContent(draft.values)),
    ...(draft.baseCard ? getCardMediaFileNames(draft.baseCard) : []),
  ];
}

/** Moves the guest's draft to the account. It replaces the account's only if it has changes. */
export async function moveGuestDraft(
  keyValueStore: KeyValueStore,
  guestUserId: string,
  accountUserId: string,
): Promise<void> {
  const guestDraft = await readCardDraft(keyValueStore, guestUserId);
  if (!guestDraft) {
    return;
  }
  const accountDraft = await readCardDraft(keyValueStore, accountUserId);
  const hasGuestChanges = hasCardChanges(guestDraft.baseCard, guestDraft.values);
  await saveCardDraft(keyValueStore, accountUserId, {
    ...(accountDraft && !hasGuestChanges ? accountDraft : guestDraft),
    createdFileNames: [guestDraft, accountDraft].flatMap(getDraftFileNames),
  });
  await removeCardDraft(keyValueStore, guestUserId);
}
