import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MessageScreen } from '../../../components/templates/MessageScreen';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { loadConceptDrill } from '../../../modules/concepts/drillRepository';
import { getConceptName } from '../../../modules/content/contentPack';
import { loadMistakeDrill } from '../../../modules/mistakes/mistakes';
import { useSnapshotQuery } from '../../../modules/runtime/queries';
import type { RootStackParamList, ScreenProps } from '../../../navigation/types';
import { DrillRound } from './components/DrillRound';

function DrillLoader({
  conceptId,
  mistakeFilter,
  onRestart,
}: RootStackParamList['Drill'] & { onRestart: () => void }) {
  const navigation = useNavigation();
  const header = {
    title: conceptId ? getConceptName(conceptId) : 'Mistakes',
    onBack: navigation.goBack,
  };
  const query = useSnapshotQuery(scope =>
    conceptId ? loadConceptDrill(scope, conceptId) : loadMistakeDrill(scope, mistakeFilter),
  );
  return (
    <QueryScreen query={query} header={header}>
      {items =>
        items.length > 0 ? (
          <DrillRound
            title={header.title}
            conceptId={conceptId}
            items={items}
            onRestart={onRestart}
          />
        ) : (
          <MessageScreen
            header={header}
            icon="checkCircle"
            title="Nothing is due"
            message="You’ve retried every mistake that is due today."
          />
        )
      }
    </QueryScreen>
  );
}

export function DrillScreen({ route }: ScreenProps<'Drill'>) {
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <DrillLoader
      key={roundIndex}
      {...route.params}
      onRestart={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
