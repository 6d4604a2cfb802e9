import type { UserScope } from '../../services/database/Table';
import { findPackDeck } from '../content/contentPack';
import { listCardIds } from '../decks/cardRepository';
import { listDueCardIds } from './dueCards';

/** A whole deck, the due cards of one deck, or, without `deckId`, all due cards. */
export interface StudySelection {
  deckId?: string;
  isDueOnly: boolean;
  /** Limits a round of all due cards. */
  maxCardCount?: number;
}

export async function loadStudyQueue(
  scope: UserScope,
  { deckId, isDueOnly, maxCardCount }: StudySelection,
): Promise<string[]> {
  if (deckId === undefined) {
    return (await listDueCardIds(scope, Date.now())).slice(0, maxCardCount);
  }
  const cardIds = findPackDeck(deckId)?.cardIds ?? (await listCardIds(scope, deckId));
  if (!isDueOnly) {
    return cardIds;
  }
  const deckCardIds = new Set(cardIds);
  return (await listDueCardIds(scope, Date.now())).filter(cardId => deckCardIds.has(cardId));
}
