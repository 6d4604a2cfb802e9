import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { Select } from '../../../../components/organisms/Select';
import { SUBJECT_OPTIONS } from '../../../../config/subjects';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { getConceptName } from '../../../../modules/content/contentPack';
import { selectSections } from '../../../../modules/exam/attempts';
import type { AttemptReport } from '../../../../modules/exam/history';
import { computePacing } from '../../../../modules/exam/resultSummary';
import { useColors } from '../../../../theme';
import type { Subject } from '../../../../types/content';
import type { Response } from '../../../../types/records';
import { formatClock } from '../../../../utils/format';
import { clampNumber } from '../../../../utils/numbers';
import { getResponseTitle, ResponseMark } from '../../components/ResponseMark';

const CHART_HEIGHT = 72;
/** Bars are cut off at this multiple of the budget, so that one outlier does not flatten the rest. */
const MAX_BUDGET_MULTIPLE = 3;

function PacingChart({
  responses,
  budgetSec,
  subject,
}: {
  responses: Response[];
  budgetSec: number;
  subject: Subject;
}) {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const slotWidth = width / responses.length;
  const getY = (timeSec: number) =>
    CHART_HEIGHT * (1 - clampNumber(timeSec / (budgetSec * MAX_BUDGET_MULTIPLE), 0.03, 1));
  const isOverBudget = (response: Response) => response.timeSpentMs > budgetSec * 1000;
  const buildBars = (barResponses: Response[]) =>
    barResponses
      .map(
        response =>
          `M${(response.questionIndex + 0.5) * slotWidth} ${CHART_HEIGHT}V${getY(response.timeSpentMs / 1000)}`,
      )
      .join('');
  const slowResponses = responses.filter(isOverBudget);
  return (
    <Column gap="xs" onLayout={onLayout}>
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <G stroke={colors[subject]} strokeWidth={slotWidth * 0.7}>
          <Path d={buildBars(responses)} opacity={0.35} />
          <Path d={buildBars(slowResponses)} />
        </G>
        <Path d={`M0 ${getY(budgetSec)}H${width}`} stroke={colors.text} strokeDasharray="4 4" />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {`One bar per question. ${slowResponses.length} of ${responses.length} ran over the dashed budget line.`}
      </AppText>
    </Column>
  );
}

function PacingFigure({ seconds, label }: { seconds: number; label: string }) {
  return (
    <Column grows accessible>
      <AppText variant="title2">{`${seconds} s`}</AppText>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </Column>
  );
}

export function PacingCard({ report }: { report: AttemptReport }) {
  const navigation = useNavigation();
  const subjects = selectSections(report.form, report.attempt).map(section => section.subject);
  const [subject, setSubject] = useState(subjects[0]);
  const { responses, budgetSec, averageSec, slowestResponses } = computePacing(report, subject);
  const subjectSelect = subjects.length > 1 && (
    <Select
      label="Pacing section"
      options={SUBJECT_OPTIONS.filter(option => subjects.includes(option.value))}
      value={subject}
      onChange={setSubject}
    />
  );
  return (
    <SurfaceCard>
      <SectionHeading title="Pacing" subtitle="Time per question" accessory={subjectSelect} />
      <Row>
        <PacingFigure seconds={averageSec} label="Your average" />
        <PacingFigure seconds={budgetSec} label="Budget" />
      </Row>
      <PacingChart responses={responses} budgetSec={budgetSec} subject={subject} />
      {slowestResponses.length > 0 && (
        <Column>
          <AppText font="bold" role="heading">
            Took the longest
          </AppText>
          {slowestResponses.map(response => (
            <ListRow
              key={response.id}
              leading={<ResponseMark response={response} />}
              title={getResponseTitle(response)}
              subtitle={getConceptName(response.conceptId)}
              value={formatClock(Math.round(response.timeSpentMs / 1000))}
              onPress={() =>
                navigation.navigate('Review', {
                  attemptId: report.attempt.id,
                  questionId: response.questionId,
                })
              }
            />
          ))}
        </Column>
      )}
    </SurfaceCard>
  );
}
