import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { Column, Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import { IconTile } from '../../../../components/atoms/IconTile';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { Notice } from '../../../../components/molecules/Notice';
import { PageColumn } from '../../../../components/templates/PageColumn';
import { ScreenFooter } from '../../../../components/templates/ScreenFooter';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { useCountdown } from '../../../../hooks/useCountdown';
import { getBreakEndMs } from '../../../../modules/exam/sectionClock';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { spacing } from '../../../../theme';
import type { ExamSection, Subject } from '../../../../types/content';
import { formatClock, formatCount, formatMinutes } from '../../../../utils/format';
import { getDirections } from '../directions';

interface SectionIntroductionProps {
  session: SectionSession;
  followsAutoSubmit: boolean;
}

function Directions({ section, timed }: { section: ExamSection; timed: boolean }) {
  const { subject, questionIds, timeLimitSec } = section;
  return (
    <>
      <Column align="center" gap="sm">
        <IconTile icon={subject} tone={subject} size={64} />
        <AppText
          variant="title1"
          role="heading"
          isCentered
        >{`${SUBJECT_NAMES[subject]} directions`}</AppText>
        <Row justify="center" wraps>
          <Badge label={formatCount(questionIds.length, 'question')} tone="neutral" />
          <Badge label={timed ? formatMinutes(timeLimitSec) : 'Untimed'} tone="neutral" />
          {timed && (
            <Badge
              label={`${Math.round(timeLimitSec / questionIds.length)} s each`}
              tone="neutral"
            />
          )}
        </Row>
      </Column>
      <SurfaceCard gap="lg">
        {getDirections(subject, timed).map(({ icon, text }) => (
          <Row key={text} gap="md" align="flex-start">
            <Icon name={icon} color="textSecondary" />
            <AppText grows>{text}</AppText>
          </Row>
        ))}
      </SurfaceCard>
    </>
  );
}

function BreakCountdown({
  endMs,
  nextSubject,
  onEnd,
}: {
  endMs: number;
  nextSubject: Subject;
  onEnd: () => void;
}) {
  const remainingSec = useCountdown(endMs);
  useEffect(() => {
    if (remainingSec === 0) {
      onEnd();
    }
  }, [onEnd, remainingSec]);

  const illustration = (
    <Column align="center" gap="lg">
      <IconTile icon="coffee" tone="accentLight" size={72} isRound />
      <AppText variant="score" role="timer" isTabular>
        {formatClock(remainingSec)}
      </AppText>
    </Column>
  );
  return (
    <EmptyState
      illustration={illustration}
      title="Take a break"
      message={`Stand up and have some water, as you will on test day. ${SUBJECT_NAMES[nextSubject]} starts only when you’re ready.`}
    />
  );
}

/** Everything before a section's clock starts: the break, if there is one, and the directions. */
export function SectionIntroduction({ session, followsAutoSubmit }: SectionIntroductionProps) {
  const { attempt, sections } = session.exam;
  const { subject } = session.section;
  const breakEndMs = getBreakEndMs(attempt, sections) ?? 0;
  const [isOnBreak, setIsOnBreak] = useState(() => Date.now() < breakEndMs);
  const endBreak = () => setIsOnBreak(false);
  const previousSection = sections[attempt.currentSection - 1];

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <PageColumn width="form" gap="lg" style={styles.page}>
          {previousSection && (
            <Notice
              tone={followsAutoSubmit ? 'warning' : 'success'}
              icon={followsAutoSubmit ? 'timer' : 'checkCircle'}
              message={`${followsAutoSubmit ? 'Time’s up. ' : ''}${SUBJECT_NAMES[previousSection.subject]} was submitted.`}
            />
          )}
          {isOnBreak ? (
            <BreakCountdown endMs={breakEndMs} nextSubject={subject} onEnd={endBreak} />
          ) : (
            <Directions section={session.section} timed={attempt.timed} />
          )}
        </PageColumn>
      </ScrollView>
      <ScreenFooter width="form">
        {isOnBreak ? (
          <Button label="Skip break" tone="neutral" onPress={endBreak} />
        ) : (
          <Button
            label={`Start ${SUBJECT_NAMES[subject]}`}
            trailingIcon="arrowRight"
            onPress={() => session.startClock()}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  page: { flexGrow: 1, paddingVertical: spacing.xl },
});
