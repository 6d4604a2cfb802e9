import { v4 as createUuid } from 'uuid';
import type { UserScope } from '../../services/database/Table';
import { cardsTable } from '../../services/database/tables';
import type { SqlStatement } from '../../services/database/types';
import type { Card } from '../../types/records';
import { getCurrentTimestamp } from '../../utils/time';
import { buildMediaTransfers, getCardMediaFileNames } from '../media/mediaRepository';
import { buildDeletions, buildUploads } from '../sync/outbox';
import type { CardContent } from './cardContent';

/** The id under which cards appear when another device deleted their deck. It has no row. */
export const RECOVERED_DECK_ID = 'recovered';

/** Returns the condition that selects the live cards of `deckId`. */
function buildDeckCondition(deckId: string): SqlStatement {
  if (deckId !== RECOVERED_DECK_ID) {
    return { sql: 'cards.deleted = 0 AND cards.deck_id = ?', parameters: [deckId] };
  }
  return {
    sql: `cards.deleted = 0 AND NOT EXISTS (
      SELECT 1 FROM decks WHERE decks.user_id = cards.user_id AND decks.id = cards.deck_id AND decks.deleted = 0
    )`,
    parameters: [],
  };
}

/** Returns a GLOB pattern that matches `searchText` literally. LIKE ignores case only in ASCII. */
function buildSearchPattern(searchText: string): string {
  const characterPatterns = [...searchText].map(character => {
    const cases = character.toLowerCase() + character.toUpperCase();
    return character === ']' || character === '^'
      ? character
      : `[${character === '-' ? character : cases}]`;
  });
  return `*${characterPatterns.join('')}*`;
}

export function listCards(
  scope: UserScope,
  deckId: string,
  { searchText = '', limit = -1 } = {},
): Promise<Card[]> {
  const { sql, parameters } = buildDeckCondition(deckId);
  const pattern = buildSearchPattern(searchText);
  return cardsTable.findRecords(
    scope,
    `${sql} AND (front_text GLOB ? OR back_text GLOB ?) ORDER BY "order", id LIMIT ${limit}`,
    [...parameters, pattern, pattern],
  );
}

export async function listCardIds(scope: UserScope, deckId: string): Promise<string[]> {
  const { sql, parameters } = buildDeckCondition(deckId);
  const rows = await scope.database.query<{ id: string }>(
    `SELECT id FROM cards WHERE user_id = ? AND ${sql} ORDER BY "order", id`,
    [scope.userId, ...parameters],
  );
  return rows.map(row => row.id);
}

export function findCard(scope: UserScope, cardId: string): Promise<Card | null> {
  return cardsTable.findRecord(scope, 'id = ? AND deleted = 0', [cardId]);
}

export function createCard(
  deckId: string,
  order: number,
  content: CardContent & Partial<Pick<Card, 'sourceCardId'>>,
  id: string = createUuid(),
): Card {
  return {
    id,
    originalCardId: id,
    deckId,
    sourceCardId: null,
    order,
    updatedAt: getCurrentTimestamp(),
    ...content,
  };
}

export function buildCardInserts(scope: UserScope, cards: Card[]): SqlStatement[] {
  return [
    ...cardsTable.buildInserts(scope, cards),
    ...buildUploads(scope, 'cards', cards),
    ...buildMediaTransfers(scope, cards.flatMap(getCardMediaFileNames), 'upload'),
  ];
}

/** Replaces each card with a new version. Rows never change, so concurrent edits both survive. */
export function buildCardReplacements(
  scope: UserScope,
  cards: Card[],
  changes: Partial<Card>,
): SqlStatement[] {
  const updatedAt = getCurrentTimestamp();
  return [
    ...buildCardInserts(
      scope,
      cards.map(card => ({ ...card, id: createUuid(), updatedAt, ...changes })),
    ),
    ...buildDeletions(
      scope,
      'cards',
      cards.map(card => card.id),
    ),
  ];
}

export function addCard(
  scope: UserScope,
  deckId: string,
  content: CardContent,
  cardId: string,
): Promise<void> {
  return scope.database.runTransaction(async () => {
    const lastCard = await cardsTable.findRecord(
      scope,
      'deck_id = ? AND deleted = 0 ORDER BY "order" DESC',
      [deckId],
    );
    return buildCardInserts(scope, [
      createCard(deckId, (lastCard?.order ?? -1) + 1, content, cardId),
    ]);
  });
}

export function updateCard(
  scope: UserScope,
  card: Card,
  content: CardContent,
  nextCardId: string,
): Promise<void> {
  return scope.database.runTransaction(() =>
    buildCardReplacements(scope, [card], { ...content, id: nextCardId }),
  );
}

export function deleteCard(scope: UserScope, card: Card): Promise<void> {
  return scope.database.runTransaction(() => buildDeletions(scope, 'cards', [card.id]));
}
