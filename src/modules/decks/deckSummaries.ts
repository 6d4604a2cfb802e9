import { SUBJECT_NAMES } from '../../config/subjects';
import type { UserScope } from '../../services/database/Table';
import { decksTable } from '../../services/database/tables';
import { sortBy, sumBy } from '../../utils/collections';
import { manifest } from '../content/contentPack';
import { countDueCardsByDeck } from '../study/dueCards';
import { RECOVERED_DECK_ID } from './cardRepository';

export interface DeckSummary {
  id: string;
  name: string;
  subject: string;
  readOnly: boolean;
  cardCount: number;
  dueCount: number;
}

/** Returns the student's decks by name, any recovered cards, and then the ready-made decks. */
export async function listDeckSummaries(scope: UserScope): Promise<DeckSummary[]> {
  const [decks, cardCounts, dueCounts] = await Promise.all([
    decksTable.findRecords(scope, 'deleted = 0'),
    scope.database.query<{ deckId: string; cardCount: number }>(
      `SELECT deck_id AS deckId, COUNT(*) AS cardCount FROM cards
        WHERE user_id = ? AND deleted = 0 GROUP BY deck_id`,
      [scope.userId],
    ),
    countDueCardsByDeck(scope, Date.now()),
  ]);

  function summarizeCards(matchesDeckId: (deckId: string) => boolean) {
    const rows = cardCounts.filter(row => matchesDeckId(row.deckId));
    return {
      readOnly: false,
      cardCount: sumBy(rows, row => row.cardCount),
      dueCount: sumBy(rows, row => dueCounts.get(row.deckId) ?? 0),
    };
  }

  const ownDecks = sortBy(
    decks,
    deck => deck.name.toLowerCase(),
    deck => deck.id,
  ).map(({ id, name, subject }) => ({
    id,
    name,
    subject,
    ...summarizeCards(deckId => deckId === id),
  }));
  const recoveredDeck = {
    id: RECOVERED_DECK_ID,
    name: 'Recovered cards',
    subject: '',
    ...summarizeCards(deckId => !decks.some(deck => deck.id === deckId)),
  };
  const packDecks = manifest.decks.map(({ id, name, subject, cardIds }) => ({
    id,
    name,
    subject: SUBJECT_NAMES[subject],
    readOnly: true,
    cardCount: cardIds.length,
    dueCount: dueCounts.get(id) ?? 0,
  }));
  return [...ownDecks, ...(recoveredDeck.cardCount > 0 ? [recoveredDeck] : []), ...packDecks];
}
