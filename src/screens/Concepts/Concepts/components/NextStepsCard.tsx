import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column, Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { rankConceptsByGain } from '../../../../modules/concepts/conceptPriority';
import type { ConceptMastery } from '../../../../modules/concepts/mastery';
import { filterMistakes, type Mistake } from '../../../../modules/mistakes/mistakes';
import { useMistakes } from '../../../../modules/mistakes/useMistakes';
import { spacing } from '../../../../theme';
import type { Subject } from '../../../../types/content';

function describeMistakes(mistakes: Mistake[], dueMistakes: Mistake[], subject: Subject): string {
  const mistakeCount = filterMistakes(mistakes, { subject }).length;
  return mistakeCount === 0
    ? 'None to retry'
    : `${filterMistakes(dueMistakes, { subject }).length} due of ${mistakeCount}`;
}

export function NextStepsCard({
  subject,
  masteries,
}: {
  subject: Subject;
  masteries: ConceptMastery[];
}) {
  const navigation = useNavigation();
  const { data } = useMistakes();
  const [{ concept }] = rankConceptsByGain(masteries);
  const hasAnswers = masteries.some(mastery => mastery.answeredCount > 0);
  return (
    <ListCard>
      <Row wraps style={styles.suggestion}>
        <Column grows style={styles.suggestionText}>
          <AppText variant="label" color="textSecondary">
            {hasAnswers ? 'Most room to grow' : 'A good place to start'}
          </AppText>
          <AppText variant="heading">{concept.name}</AppText>
        </Column>
        <Button
          label="Start drill"
          trailingIcon="arrowRight"
          isCompact
          onPress={() => navigation.navigate('Drill', { conceptId: concept.id })}
        />
      </Row>
      <ListRow
        title="Mistakes"
        leading={<Icon name="checklist" />}
        value={data && describeMistakes(data.mistakes, data.dueMistakes, subject)}
        onPress={() => navigation.navigate('Mistakes', { subject })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  suggestion: { paddingVertical: spacing.md },
  suggestionText: { minWidth: '45%' },
});
