import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useUserScope } from '../account/UserContext';
import { useRecordQuery } from '../runtime/queries';
import { listDeckSummaries } from './deckSummaries';
import { loadDisplayCard, searchDisplayCards } from './displayCards';

const CARD_PAGE_SIZE = 40;

export function useDeckSummaries() {
  return useRecordQuery(['decks'], listDeckSummaries, { dependsOnClock: true });
}

/** Returns a query for one deck, whose data is null if the deck does not exist. */
export function useDeckSummary(deckId: string) {
  return useRecordQuery(
    ['deck', deckId],
    async scope => (await listDeckSummaries(scope)).find(deck => deck.id === deckId) ?? null,
    { dependsOnClock: true },
  );
}

/** Reads the first cards that match `searchText`. `loadMoreCards` doubles their number. */
export function useDeckCards(deckId: string, searchText: string) {
  const [limit, setLimit] = useState(CARD_PAGE_SIZE);
  const query = useRecordQuery(['cards', deckId, searchText, limit], scope =>
    searchDisplayCards(scope, deckId, searchText, limit),
  );

  function loadMoreCards() {
    if (query.data?.length === limit) {
      setLimit(limit * 2);
    }
  }

  return { query, loadMoreCards };
}

/** A card id names one immutable version, so no write needs to refresh this query. */
export function useDisplayCard(cardId: string | undefined) {
  const scope = useUserScope();
  return useQuery({
    queryKey: ['card', scope.userId, cardId],
    queryFn: cardId ? () => loadDisplayCard(scope, cardId) : skipToken,
  });
}
