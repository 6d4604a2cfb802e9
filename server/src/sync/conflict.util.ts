import { deduplicateRows, deduplicateTombstones, getTombstoneKey } from './change-set.util.js';
import type { Tombstone } from './record.dto.js';
import type { ChangeSet } from './sync.dto.js';

/** Rows that no later arrival replaces: tombstones and ended drill sessions. */
export type FinalRows = Pick<ChangeSet, 'tombstones' | 'drillSessions'>;

/**
 * Returns the rows to write. A pushed row that conflicts with a final row is replaced by it, so the
 * final row gets a new change number and reaches a device whose cursor was already past it.
 */
export function resolveConflicts(pushed: ChangeSet, stored: FinalRows): ChangeSet {
  const tombstones = deduplicateTombstones([...pushed.tombstones, ...stored.tombstones]);
  const tombstoneKeys = new Set(tombstones.map(getTombstoneKey));
  const isLive = (entity: Tombstone['entity'], id: string) =>
    !tombstoneKeys.has(getTombstoneKey({ entity, id }));
  return {
    ...pushed,
    drillSessions: deduplicateRows([...pushed.drillSessions, ...stored.drillSessions]),
    decks: pushed.decks.filter(deck => isLive('decks', deck.id)),
    cards: pushed.cards.filter(card => isLive('cards', card.id)),
    cardReviews: pushed.cardReviews.filter(review => isLive('cardReviews', review.id)),
    tombstones,
  };
}
