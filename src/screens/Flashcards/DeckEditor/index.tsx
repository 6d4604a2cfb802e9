import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ListCard } from '../../../components/molecules/ListCard';
import { QueryPlaceholder } from '../../../components/molecules/QueryContent';
import { TextField } from '../../../components/molecules/TextField';
import { ListScreen } from '../../../components/templates/ListScreen';
import { MessageScreen } from '../../../components/templates/MessageScreen';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { MAX_CARD_TEXT_LENGTH } from '../../../config/limits';
import { RECOVERED_DECK_ID } from '../../../modules/decks/cardRepository';
import { useDeckCards, useDeckSummary } from '../../../modules/decks/deckQueries';
import type { DeckSummary } from '../../../modules/decks/deckSummaries';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount, joinDetails } from '../../../utils/format';
import { CardPreviewRow, CardRow } from '../components/CardRow';
import { NewCardIllustration } from '../components/NewCardIllustration';
import { DeckIntroduction } from './components/DeckIntroduction';
import { DeckMenu } from './components/DeckMenu';
import { StudyButtons } from './components/StudyButtons';

function DeckEditor({ deck }: { deck: DeckSummary }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { query, loadMoreCards } = useDeckCards(deck.id, searchText.trim());
  const openCardEditor = (cardId?: string) =>
    navigation.navigate('CardEditor', { deckId: deck.id, cardId });
  const hasCards = deck.cardCount > 0;

  const toolbar = hasCards && (
    <Row>
      <Column grows>
        <TextField
          label="Search cards"
          hidesLabel
          placeholder="Search cards"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_CARD_TEXT_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      </Column>
      {!deck.readOnly && deck.id !== RECOVERED_DECK_ID && (
        <Button
          label="Add"
          aria-label="Add card"
          icon="plus"
          tone="selected"
          onPress={openCardEditor}
        />
      )}
    </Row>
  );

  const emptyState = hasCards ? (
    <EmptyState
      illustration={<IconTile icon="search" size={72} isRound />}
      title="No matching cards"
      message="Try a shorter word or another spelling."
    />
  ) : (
    <EmptyState
      illustration={<NewCardIllustration />}
      title="No cards yet"
      message="Each side can hold text, a photo and a voice clip."
    >
      <Button label="Add card" icon="plus" onPress={openCardEditor} />
    </EmptyState>
  );

  return (
    <ListScreen
      header={{
        title: deck.name,
        subtitle: joinDetails(
          formatCount(deck.cardCount, 'card'),
          deck.readOnly ? 'Ready-made' : deck.subject,
        ),
        onBack: navigation.goBack,
        actions: !deck.readOnly && <DeckMenu deck={deck} />,
      }}
      toolbar={toolbar}
      introduction={
        (deck.readOnly || deck.id === RECOVERED_DECK_ID) && <DeckIntroduction deckId={deck.id} />
      }
      items={query.data ?? []}
      getKey={card => card.id}
      renderItem={card => (
        <ListCard>
          {deck.readOnly ? (
            <CardPreviewRow card={card} />
          ) : (
            <CardRow card={card} onPress={() => openCardEditor(card.id)} />
          )}
        </ListCard>
      )}
      onEndReached={loadMoreCards}
      emptyState={query.data && !query.isFetching ? emptyState : <QueryPlaceholder query={query} />}
      footer={hasCards && <StudyButtons deck={deck} />}
    />
  );
}

export function DeckEditorScreen({ navigation, route }: ScreenProps<'DeckEditor'>) {
  const header = { title: 'Deck', onBack: navigation.goBack };
  return (
    <QueryScreen query={useDeckSummary(route.params.deckId)} header={header}>
      {deck =>
        deck ? (
          <DeckEditor key={deck.id} deck={deck} />
        ) : (
          <MessageScreen
            header={header}
            icon="decks"
            title="This deck is gone"
            message="It was deleted here or on another device."
          />
        )
      }
    </QueryScreen>
  );
}
