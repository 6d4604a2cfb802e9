import { useState } from 'react';
import { MessageScreen } from '../../../components/templates/MessageScreen';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { useSnapshotQuery } from '../../../modules/runtime/queries';
import { loadStudyQueue } from '../../../modules/study/studyQueue';
import type { ScreenProps } from '../../../navigation/types';
import { RoundView } from './components/RoundView';

function StudyRounds({ title, initialCardIds }: { title: string; initialCardIds: string[] }) {
  const [{ roundIndex, cardIds }, setRound] = useState({ roundIndex: 0, cardIds: initialCardIds });
  return (
    <RoundView
      key={roundIndex}
      title={title}
      cardIds={cardIds}
      onStartRound={nextCardIds => setRound({ roundIndex: roundIndex + 1, cardIds: nextCardIds })}
    />
  );
}

export function StudyScreen({ navigation, route }: ScreenProps<'Study'>) {
  const { title, ...selection } = route.params;
  const header = { title, backIcon: 'close', onBack: navigation.goBack } as const;
  return (
    <QueryScreen
      query={useSnapshotQuery(scope => loadStudyQueue(scope, selection))}
      header={header}
    >
      {cardIds =>
        cardIds.length > 0 ? (
          <StudyRounds title={title} initialCardIds={cardIds} />
        ) : (
          <MessageScreen
            header={header}
            icon="checkCircle"
            title="Nothing is due"
            message="You’re all caught up. You can still study any deck whole."
          />
        )
      }
    </QueryScreen>
  );
}
