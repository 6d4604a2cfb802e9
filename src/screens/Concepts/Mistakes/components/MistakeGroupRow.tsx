import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../../components/atoms/Badge';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { getConceptName } from '../../../../modules/content/contentPack';
import {
  countDaysUntilDue,
  type Mistake,
  type MistakeGroup,
} from '../../../../modules/mistakes/mistakes';
import { sumBy } from '../../../../utils/collections';
import { formatCount, joinDetails } from '../../../../utils/format';

function describeWait(mistakes: Mistake[]): string {
  const dayCount = Math.min(...mistakes.map(mistake => countDaysUntilDue(mistake, Date.now())));
  return dayCount <= 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export function MistakeGroupRow({ group }: { group: MistakeGroup }) {
  const navigation = useNavigation();
  const { conceptId, mistakes, dueCount } = group;
  const { subject } = mistakes[0];
  const correctOnceCount = sumBy(mistakes, mistake => mistake.correctCount);
  const retryGroup = () =>
    navigation.navigate('Drill', { conceptId: null, mistakeFilter: { conceptId } });
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={subject} tone={subject} />}
        title={getConceptName(conceptId)}
        subtitle={joinDetails(
          formatCount(mistakes.length, 'question'),
          correctOnceCount > 0 && `${correctOnceCount}\u00A0right\u00A0once`,
        )}
        badge={
          dueCount > 0 ? (
            <Badge label={`${dueCount} due`} tone="accentLight" />
          ) : (
            <Badge label={describeWait(mistakes)} isSmall />
          )
        }
        onPress={dueCount > 0 ? retryGroup : undefined}
      />
    </ListCard>
  );
}
