import { deduplicateRows, deduplicateTombstones, getTombstoneKey } from './change-set.util.js';
import { DELETABLE_ENTITIES, type Tombstone } from './record.dto.js';
import type { ChangeSet } from './sync.dto.js';

/** Rows that no later arrival replaces: tombstones and ended drill sessions. */
export type FinalRows = Pick<ChangeSet, 'tombstones' | 'drillSessions'>;

/** Returns the entity and id of each row in `changes` that a tombstone could delete. */
export function listDeletableRows(changes: ChangeSet): Tombstone[] {
  return DELETABLE_ENTITIES.flatMap(entity => changes[entity].map(({ id }) => ({ entity, id })));
}

/** Returns `pushed` without the rows for which `stored` has a final row. */
export function omitOverriddenRows(pushed: ChangeSet, stored: FinalRows): ChangeSet {
  const endedSessionIds = new Set(stored.drillSessions.map(session => session.id));
  const tombstoneKeys = new Set(stored.tombstones.map(getTombstoneKey));
  const isLive = (entity: Tombstone['entity'], id: string) =>
    !tombstoneKeys.has(getTombstoneKey({ entity, id }));
  return {
    ...pushed,
    drillSessions: pushed.drillSessions.filter(session => !endedSessionIds.has(session.id)),
    decks: pushed.decks.filter(deck => isLive('decks', deck.id)),
    cards: pushed.cards.filter(card => isLive('cards', card.id)),
    cardReviews: pushed.cardReviews.filter(review => isLive('cardReviews', review.id)),
  };
}

/** Adds `finalRows` to `page`, which may already hold some of them. */
export function addFinalRows(page: ChangeSet, finalRows: FinalRows): ChangeSet {
  return {
    ...page,
    drillSessions: deduplicateRows([...page.drillSessions, ...finalRows.drillSessions]),
    tombstones: deduplicateTombstones([...page.tombstones, ...finalRows.tombstones]),
  };
}
