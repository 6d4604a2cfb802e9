import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { SurfaceCard } from '../../../components/atoms/SurfaceCard';
import { ActionCard } from '../../../components/molecules/ActionCard';
import { QueryContent } from '../../../components/molecules/QueryContent';
import { Section } from '../../../components/molecules/Section';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { TwoColumns } from '../../../components/templates/TwoColumns';
import { useDeckSummaries } from '../../../modules/decks/deckQueries';
import type { DeckSummary } from '../../../modules/decks/deckSummaries';
import { sumBy } from '../../../utils/collections';
import { formatCount } from '../../../utils/format';
import { NewCardIllustration } from '../components/NewCardIllustration';
import { DeckList } from './components/DeckList';

function DueCardsBanner({ dueCount }: { dueCount: number }) {
  const navigation = useNavigation();
  return (
    <ActionCard
      title="Study due cards"
      onPress={() => navigation.navigate('Study', { title: 'Due cards', isDueOnly: true })}
    >
      {`${formatCount(dueCount, 'card')} across all decks`}
    </ActionCard>
  );
}

function MyDecks({ decks }: { decks: DeckSummary[] }) {
  const navigation = useNavigation();
  if (decks.length === 0) {
    return (
      <Section title="My decks">
        <SurfaceCard>
          <Column align="center">
            <NewCardIllustration />
          </Column>
          <AppText color="textSecondary" isCentered>
            Turn what you keep forgetting into cards with text, photos or your voice.
          </AppText>
          <Button
            label="Create your first deck"
            onPress={() => navigation.navigate('DeckDetails')}
          />
        </SurfaceCard>
      </Section>
    );
  }
  return <DeckList title="My decks" decks={decks} />;
}

export function DecksScreen() {
  const navigation = useNavigation();
  const query = useDeckSummaries();
  const actions = (
    <>
      <Button
        label="Import"
        tone="surface"
        isCompact
        onPress={() => navigation.navigate('DeckImport')}
      />
      <IconButton
        icon="plus"
        label="New deck"
        tone="selected"
        onPress={() => navigation.navigate('DeckDetails')}
      />
    </>
  );
  return (
    <ScrollScreen isTab width="page" header={{ title: 'Decks', actions }}>
      <QueryContent query={query}>
        {decks => {
          const dueCount = sumBy(decks, deck => deck.dueCount);
          return (
            <>
              {dueCount > 0 && <DueCardsBanner dueCount={dueCount} />}
              <TwoColumns
                first={<MyDecks decks={decks.filter(deck => !deck.readOnly)} />}
                second={<DeckList title="Ready-made" decks={decks.filter(deck => deck.readOnly)} />}
              />
            </>
          );
        }}
      </QueryContent>
    </ScrollScreen>
  );
}
