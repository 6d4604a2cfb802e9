import type { Tombstone } from './record.dto.js';
import { type ChangeSet, ENTITIES, type Entity } from './sync.dto.js';

export function createEmptyChangeSet(): ChangeSet {
  return {
    user: null,
    attempts: [],
    sectionScores: [],
    responses: [],
    drillSessions: [],
    decks: [],
    cards: [],
    cardReviews: [],
    tombstones: [],
  };
}

/** Returns the rows of `entity`; the user record counts as an array of zero rows or one. */
export function listRows(changes: Record<Entity, unknown>, entity: Entity): unknown[] {
  const rows = changes[entity] ?? [];
  return Array.isArray(rows) ? rows : [rows];
}

export function countChanges(changes: Record<Entity, unknown>): number {
  return ENTITIES.reduce((count, entity) => count + listRows(changes, entity).length, 0);
}

export function getTombstoneKey({ entity, id }: Tombstone): string {
  return `${entity}:${id}`;
}

function keepLastByKey<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  return [...new Map(rows.map(row => [getKey(row), row])).values()];
}

/** Keeps the last row of each id. */
export function deduplicateRows<Row extends { id: string }>(rows: Row[]): Row[] {
  return keepLastByKey(rows, row => row.id);
}

export function deduplicateTombstones(tombstones: Tombstone[]): Tombstone[] {
  return keepLastByKey(tombstones, getTombstoneKey);
}
