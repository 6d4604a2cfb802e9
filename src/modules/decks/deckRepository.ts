import { v4 as createUuid } from 'uuid';
import { SUBJECT_NAMES } from '../../config/subjects';
import type { UserScope } from '../../services/database/Table';
import { decksTable } from '../../services/database/tables';
import type { SqlStatement } from '../../services/database/types';
import type { Services } from '../../services/types';
import type { PackDeck } from '../../types/content';
import type { Card, Deck } from '../../types/records';
import { getCurrentTimestamp } from '../../utils/time';
import { loadPackCards } from '../content/contentPack';
import { deleteUnreferencedMedia } from '../media/mediaCleanup';
import { getCardMediaFileNames } from '../media/mediaRepository';
import { buildDeletions, buildUploads } from '../sync/outbox';
import { createTextCardValues, toCardContent } from './cardContent';
import {
  buildCardInserts,
  buildCardReplacements,
  createCard,
  listCards,
  RECOVERED_DECK_ID,
} from './cardRepository';
import type { DeckFormValues } from './deckForm';

type TextCard = Pick<Card, 'frontText' | 'backText'> & Partial<Pick<Card, 'sourceCardId'>>;

function buildDeckWrite(scope: UserScope, deckId: string, values: DeckFormValues): SqlStatement[] {
  const deck: Deck = { ...values, id: deckId, updatedAt: getCurrentTimestamp() };
  return [
    ...decksTable.buildInserts(scope, [deck], 'REPLACE'),
    ...buildUploads(scope, 'decks', [deck]),
  ];
}

function findDeck(scope: UserScope, deckId: string): Promise<Deck | null> {
  return decksTable.findRecord(scope, 'id = ? AND deleted = 0', [deckId]);
}

/** Creates a deck with `textCards` in one transaction, and returns its id. */
export async function createDeck(
  scope: UserScope,
  values: DeckFormValues,
  textCards: TextCard[] = [],
): Promise<string> {
  const deckId = createUuid();
  const cards = textCards.map(({ frontText, backText, sourceCardId = null }, order) =>
    createCard(deckId, order, {
      ...toCardContent(createTextCardValues(frontText, backText)),
      sourceCardId,
    }),
  );
  await scope.database.runTransaction(() => [
    ...buildDeckWrite(scope, deckId, values),
    ...buildCardInserts(scope, cards),
  ]);
  return deckId;
}

export async function copyPackDeck(scope: UserScope, packDeck: PackDeck): Promise<string> {
  const packCards = await loadPackCards(packDeck.id);
  return createDeck(
    scope,
    { name: packDeck.name, subject: SUBJECT_NAMES[packDeck.subject] },
    packCards.map(({ id, front, back }) => ({
      frontText: front.plainText,
      backText: back.plainText,
      sourceCardId: id,
    })),
  );
}

/** Moves the cards without a deck into a new deck, and returns its id. */
export async function adoptRecoveredCards(
  scope: UserScope,
  values: DeckFormValues,
): Promise<string> {
  const deckId = createUuid();
  await scope.database.runTransaction(async () => [
    ...buildDeckWrite(scope, deckId, values),
    ...buildCardReplacements(scope, await listCards(scope, RECOVERED_DECK_ID), { deckId }),
  ]);
  return deckId;
}

/** Has no effect on a deck that another device has deleted, because a deletion is final. */
export function updateDeck(
  scope: UserScope,
  deckId: string,
  values: DeckFormValues,
): Promise<void> {
  return scope.database.runTransaction(async () =>
    (await findDeck(scope, deckId)) ? buildDeckWrite(scope, deckId, values) : [],
  );
}

/** Deletes a deck with the cards that this device holds, and then their media files. */
export async function deleteDeck(
  services: Services,
  scope: UserScope,
  deckId: string,
): Promise<void> {
  let cards: Card[] = [];
  await scope.database.runTransaction(async () => {
    cards = await listCards(scope, deckId);
    return [
      ...buildDeletions(
        scope,
        'cards',
        cards.map(card => card.id),
      ),
      ...buildDeletions(scope, 'decks', deckId === RECOVERED_DECK_ID ? [] : [deckId]),
    ];
  });
  await deleteUnreferencedMedia(services, scope, cards.flatMap(getCardMediaFileNames));
}
