import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Badge } from '../../../../components/atoms/Badge';
import type { IconName } from '../../../../components/atoms/icons';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ExpandButton } from '../../../../components/molecules/ExpandButton';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Section } from '../../../../components/molecules/Section';
import type { DeckSummary } from '../../../../modules/decks/deckSummaries';
import { SUBJECTS } from '../../../../types/content';
import { formatCount, formatNumber, joinDetails } from '../../../../utils/format';

const COLLAPSED_DECK_COUNT = 12;

const PACK_DECK_ICONS: Record<string, IconName> = {
  chemistry: 'science',
  'earth-science': 'earth',
  physics: 'physics',
  biology: 'biology',
  algebra: 'functions',
  geometry: 'geometry',
  trigonometry: 'triangle',
  reading: 'reading',
  'grammatical-errors': 'grammar',
  'word-usage': 'words',
  writing: 'english',
};

function DeckRow({ deck }: { deck: DeckSummary }) {
  const navigation = useNavigation();
  const tone = SUBJECTS.find(subject => subject === deck.subject.toLowerCase());
  return (
    <ListRow
      leading={<IconTile icon={PACK_DECK_ICONS[deck.id] ?? 'decks'} tone={tone} />}
      title={deck.name}
      subtitle={joinDetails(formatCount(deck.cardCount, 'card'), !deck.readOnly && deck.subject)}
      maxLineCount={2}
      badge={
        deck.dueCount > 0 && (
          <Badge label={`${formatNumber(deck.dueCount)} due`} tone="accentLight" />
        )
      }
      onPress={() => navigation.navigate('DeckEditor', { deckId: deck.id })}
    />
  );
}

export function DeckList({ title, decks }: { title: string; decks: DeckSummary[] }) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Section title={title} detail={formatCount(decks.length, 'deck')}>
      <ListCard>
        {decks.slice(0, showsAll ? decks.length : COLLAPSED_DECK_COUNT).map(deck => (
          <DeckRow key={deck.id} deck={deck} />
        ))}
        {decks.length > COLLAPSED_DECK_COUNT && (
          <ExpandButton isExpanded={showsAll} itemCount={decks.length} onChange={setShowsAll} />
        )}
      </ListCard>
    </Section>
  );
}
