import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { useServices } from '../../../context/ServicesContext';
import { getSavedValues } from '../../../modules/decks/cardContent';
import { readCardDraft, type CardDraft } from '../../../modules/decks/cardDraft';
import { findCard } from '../../../modules/decks/cardRepository';
import { useDeckSummary } from '../../../modules/decks/deckQueries';
import { useSnapshotQuery } from '../../../modules/runtime/queries';
import type { RootStackParamList, ScreenProps } from '../../../navigation/types';
import type { UserScope } from '../../../services/database/Table';
import type { KeyValueStore } from '../../../services/types';
import { formatNumber, joinDetails } from '../../../utils/format';
import { CardForm } from './components/CardForm';

/** Returns the stored draft if it is for this card, and otherwise a draft without changes. */
async function loadInitialDraft(
  keyValueStore: KeyValueStore,
  scope: UserScope,
  deckId: string,
  cardId?: string,
): Promise<CardDraft> {
  const storedDraft = await readCardDraft(keyValueStore, scope.userId);
  if (storedDraft?.deckId === deckId && storedDraft.baseCard?.id === cardId) {
    // The process can end after the card is saved but before its draft is removed.
    const savedCard = await findCard(scope, storedDraft.nextCardId);
    return savedCard
      ? { ...storedDraft, baseCard: savedCard, nextCardId: createUuid() }
      : storedDraft;
  }
  const baseCard = cardId ? await findCard(scope, cardId) : null;
  return {
    deckId,
    baseCard,
    nextCardId: createUuid(),
    values: getSavedValues(baseCard),
    createdFileNames: [],
  };
}

function CardEditorLoader({
  deckId,
  cardId,
  onAddAnother,
}: RootStackParamList['CardEditor'] & { onAddAnother: () => void }) {
  const navigation = useNavigation();
  const { keyValueStore } = useServices();
  const { data: deck } = useDeckSummary(deckId);
  const query = useSnapshotQuery(scope => loadInitialDraft(keyValueStore, scope, deckId, cardId));
  const header = {
    title: cardId ? 'Edit card' : 'New card',
    subtitle: deck
      ? joinDetails(deck.name, !cardId && `Card ${formatNumber(deck.cardCount + 1)}`)
      : undefined,
    backIcon: 'close',
    onBack: navigation.goBack,
  } as const;
  return (
    <QueryScreen query={query} header={header}>
      {draft => <CardForm header={header} initialDraft={draft} onAddAnother={onAddAnother} />}
    </QueryScreen>
  );
}

export function CardEditorScreen({ route }: ScreenProps<'CardEditor'>) {
  const [savedCardCount, setSavedCardCount] = useState(0);
  return (
    <CardEditorLoader
      key={savedCardCount}
      {...route.params}
      onAddAnother={() => setSavedCardCount(savedCardCount + 1)}
    />
  );
}
