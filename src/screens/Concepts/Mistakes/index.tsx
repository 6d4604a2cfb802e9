import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { IconTile } from '../../../components/atoms/IconTile';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Notice } from '../../../components/molecules/Notice';
import { QueryPlaceholder } from '../../../components/molecules/QueryContent';
import { Select } from '../../../components/organisms/Select';
import { ListScreen } from '../../../components/templates/ListScreen';
import { SUBJECT_FILTER_OPTIONS, SUBJECT_NAMES } from '../../../config/subjects';
import { DRILL_QUESTION_COUNT } from '../../../modules/concepts/drillRepository';
import { filterMistakes, groupMistakes } from '../../../modules/mistakes/mistakes';
import { useMistakes } from '../../../modules/mistakes/useMistakes';
import type { ScreenProps } from '../../../navigation/types';
import type { Subject } from '../../../types/content';
import { sumBy } from '../../../utils/collections';
import { formatCount } from '../../../utils/format';
import { MistakeGroupRow } from './components/MistakeGroupRow';

export function MistakesScreen({ navigation, route }: ScreenProps<'Mistakes'>) {
  const [subject, setSubject] = useState<Subject | null>(route.params.subject);
  const query = useMistakes();
  const mistakes = filterMistakes(query.data?.mistakes ?? [], { subject });
  const groups = groupMistakes(mistakes, query.data?.dueMistakes ?? []);
  const dueCount = sumBy(groups, group => group.dueCount);

  const emptyState = query.data ? (
    <EmptyState
      illustration={<IconTile icon="checklist" tone="accentLight" size={72} isRound />}
      title={subject ? `No ${SUBJECT_NAMES[subject]} mistakes` : 'No mistakes'}
      message="Questions you miss in tests and drills come back here until you get them right twice in a row."
    />
  ) : (
    <QueryPlaceholder query={query} />
  );

  return (
    <ListScreen
      header={{
        title: 'Mistakes',
        subtitle: query.data && `${dueCount} due of ${mistakes.length}`,
        onBack: navigation.goBack,
        actions: (
          <Select
            label="Subject"
            options={SUBJECT_FILTER_OPTIONS}
            value={subject}
            onChange={setSubject}
          />
        ),
      }}
      introduction={
        mistakes.length > 0 && (
          <>
            {dueCount === 0 && (
              <Notice tone="success" icon="checkCircle" message="Nothing is due today." />
            )}
            <AppText variant="label" color="textSecondary">
              A miss comes back the next day, then three days after you get it right. Two right in a
              row clears it.
            </AppText>
          </>
        )
      }
      listKey={subject ?? 'all'}
      items={groups}
      getKey={group => group.conceptId}
      renderItem={group => <MistakeGroupRow group={group} />}
      emptyState={emptyState}
      footer={
        dueCount > 0 && (
          <Button
            label={`Retry ${formatCount(Math.min(dueCount, DRILL_QUESTION_COUNT), 'mistake')}`}
            icon="retry"
            onPress={() =>
              navigation.navigate('Drill', { conceptId: null, mistakeFilter: { subject } })
            }
          />
        )
      }
    />
  );
}
