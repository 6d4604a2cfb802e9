import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/atoms/IconButton';
import { Logo } from '../../../components/atoms/Logo';
import { Notice } from '../../../components/molecules/Notice';
import { QueryContent } from '../../../components/molecules/QueryContent';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { TwoColumns } from '../../../components/templates/TwoColumns';
import { describeRestore } from '../../../modules/sync/syncMessages';
import { useSyncStatus } from '../../../modules/sync/useSyncStatus';
import { useBreakpoint } from '../../../theme';
import { FirstSteps } from './components/FirstSteps';
import { LatestResults, LatestTest } from './components/LatestScores';
import { ResumeCard } from './components/ResumeCard';
import { ScoreCard } from './components/ScoreCard';
import { Shortcuts } from './components/Shortcuts';
import { TodayPlan } from './components/TodayPlan';
import { useHomeData } from './hooks/useHomeData';

export function HomeScreen() {
  const navigation = useNavigation();
  const { isMedium } = useBreakpoint();
  const query = useHomeData();
  const restoreMessage = useSyncStatus(describeRestore);
  const header = {
    title: 'Aim36',
    leading: <Logo />,
    actions: (
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    ),
  };
  return (
    <ScrollScreen isTab width="page" header={header}>
      {restoreMessage && <Notice tone="neutral" icon="cloudUpload" message={restoreMessage} />}
      <QueryContent query={query}>
        {({ activeExam, lastExam, hasHistory, planInput, streakDayCount }) => (
          <TwoColumns
            first={
              <>
                <ScoreCard lastExam={lastExam} />
                {activeExam && <ResumeCard exam={activeExam} />}
                {isMedium && <LatestTest />}
              </>
            }
            second={
              <>
                {hasHistory ? (
                  <TodayPlan
                    planInput={planInput}
                    streakDayCount={streakDayCount}
                    activeAttempt={activeExam?.attempt}
                  />
                ) : (
                  <FirstSteps hasActiveExam={activeExam !== null} />
                )}
                <Shortcuts />
                {isMedium && <LatestResults />}
              </>
            }
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
