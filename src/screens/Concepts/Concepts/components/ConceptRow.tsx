import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Badge } from '../../../../components/atoms/Badge';
import { IconButton } from '../../../../components/atoms/IconButton';
import { MeterRow } from '../../../../components/molecules/MeterRow';
import {
  getMasteryLevel,
  getMasteryPercent,
  type ConceptMastery,
} from '../../../../modules/concepts/mastery';

const LEVEL_BADGES = {
  notStarted: { label: 'Not started', tone: 'muted' },
  strong: { label: 'Strong', tone: 'success' },
  needsWork: { label: 'Needs work', tone: 'warning' },
} as const;

export const ConceptRow = memo(({ mastery }: { mastery: ConceptMastery }) => {
  const navigation = useNavigation();
  const { concept, correctCount, answeredCount } = mastery;
  const isStarted = answeredCount > 0;
  const level = isStarted ? getMasteryLevel(mastery) : 'notStarted';
  return (
    <MeterRow
      title={concept.name}
      detail={isStarted ? `${correctCount} of ${answeredCount} correct` : undefined}
      badge={level && <Badge {...LEVEL_BADGES[level]} isSmall />}
      percent={isStarted ? getMasteryPercent(mastery) : null}
      color={concept.subject}
      hint="Starts a drill"
      onPress={() => navigation.navigate('Drill', { conceptId: concept.id })}
      leading={
        <IconButton
          icon="lesson"
          label={`${concept.name} lesson`}
          tone={concept.subject}
          onPress={() => navigation.navigate('Lesson', { conceptId: concept.id })}
        />
      }
    />
  );
});
