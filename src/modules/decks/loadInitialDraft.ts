import { v4 as createUuid } from 'uuid';
import type { UserScope } from '../../services/database/Table';
import type { KeyValueStore } from '../../services/types';
import { getSavedValues } from './cardContent';
import { getDraftFileNames, readCardDraft, type CardDraft } from './cardDraft';
import { findCard } from './cardRepository';

/** Returns the stored draft if it is for this card, and otherwise a draft without changes. */
export async function loadInitialDraft(
  keyValueStore: KeyValueStore,
  scope: UserScope,
  deckId: string,
  cardId?: string,
): Promise<CardDraft> {
  const storedDraft = await readCardDraft(keyValueStore, scope.userId);
  if (storedDraft?.deckId === deckId && storedDraft.baseCard?.id === cardId) {
    // The process can end after the card is saved but before its draft is removed.
    const savedCard = await findCard(scope, storedDraft.nextCardId);
    return savedCard
      ? { ...storedDraft, baseCard: savedCard, nextCardId: createUuid() }
      : storedDraft;
  }
  const baseCard = cardId ? await findCard(scope, cardId) : null;
  return {
    deckId,
    baseCard,
    nextCardId: createUuid(),
    values: getSavedValues(baseCard),
    createdFileNames: getDraftFileNames(storedDraft),
  };
}
