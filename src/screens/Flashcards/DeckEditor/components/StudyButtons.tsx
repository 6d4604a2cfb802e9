import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Flex';
import type { DeckSummary } from '../../../../modules/decks/deckSummaries';
import { formatNumber } from '../../../../utils/format';

export function StudyButtons({ deck }: { deck: DeckSummary }) {
  const navigation = useNavigation();
  const studyDeck = (isDueOnly: boolean) =>
    navigation.navigate('Study', { deckId: deck.id, title: deck.name, isDueOnly });
  if (deck.dueCount === 0) {
    return <Button label="Study" icon="play" onPress={() => studyDeck(false)} />;
  }
  return (
    <Row align="stretch">
      <Button label="Study all" tone="neutral" grows onPress={() => studyDeck(false)} />
      <Button
        label={`Study ${formatNumber(deck.dueCount)} due`}
        icon="play"
        grows
        onPress={() => studyDeck(true)}
      />
    </Row>
  );
}
