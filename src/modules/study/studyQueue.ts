import type { UserScope } from '../../services/database/Table';
import { findPackDeck } from '../content/contentPack';
import { listCardIds } from '../decks/cardRepository';
import { listDueCardIds, listPlannedCardIds } from './dueCards';

/** A whole deck, the due cards of one deck, or, without `deckId`, all due cards. */
export interface StudySelection {
  deckId?: string;
  isDueOnly: boolean;
  /** Selects the daily plan's round: up to this many of the cards that its task counts. */
  plannedCardCount?: number;
}

export async function loadStudyQueue(
  scope: UserScope,
  { deckId, isDueOnly, plannedCardCount }: StudySelection,
): Promise<string[]> {
  if (plannedCardCount !== undefined) {
    return (await listPlannedCardIds(scope, Date.now())).slice(0, plannedCardCount);
  }
  if (deckId === undefined) {
    return listDueCardIds(scope, Date.now());
  }
  const cardIds = findPackDeck(deckId)?.cardIds ?? (await listCardIds(scope, deckId));
  if (!isDueOnly) {
    return cardIds;
  }
  const deckCardIds = new Set(cardIds);
  return (await listDueCardIds(scope, Date.now())).filter(cardId => deckCardIds.has(cardId));
}
