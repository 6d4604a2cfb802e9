import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { useServices } from '../../../context/ServicesContext';
import { useDeckSummary } from '../../../modules/decks/deckQueries';
import { loadInitialDraft } from '../../../modules/decks/loadInitialDraft';
import { useSnapshotQuery } from '../../../modules/runtime/queries';
import type { RootStackParamList, ScreenProps } from '../../../navigation/types';
import { formatNumber, joinDetails } from '../../../utils/format';
import { CardForm } from './components/CardForm';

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
