import type { ChangeSet, Tombstone } from '../../services/api/types';
import type { Table } from '../../services/database/Table';
import {
  attemptsTable,
  cardReviewsTable,
  cardsTable,
  decksTable,
  drillSessionsTable,
  responsesTable,
  sectionScoresTable,
} from '../../services/database/tables';
import { sumBy } from '../../utils/collections';

export type EntityName = Exclude<keyof ChangeSet, 'user' | 'tombstones'>;
export type DeletableEntityName = Tombstone['entity'];

export const ENTITY_TABLES: Record<
  EntityName,
  Pick<Table<{ id: string }>, 'name' | 'buildInserts' | 'findRecordsInList'>
> = {
  decks: decksTable,
  cards: cardsTable,
  cardReviews: cardReviewsTable,
  drillSessions: drillSessionsTable,
  responses: responsesTable,
  sectionScores: sectionScoresTable,
  attempts: attemptsTable,
};

export const ENTITY_NAMES = Object.keys(ENTITY_TABLES) as EntityName[];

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

export function countChanges(changes: ChangeSet): number {
  return sumBy(ENTITY_NAMES, entity => changes[entity].length) + changes.tombstones.length;
}

export function getTombstoneIds(changes: ChangeSet, entity: EntityName): string[] {
  return changes.tombstones.filter(tombstone => tombstone.entity === entity).map(({ id }) => id);
}
