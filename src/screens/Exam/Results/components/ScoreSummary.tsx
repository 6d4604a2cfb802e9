import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import type { IconName } from '../../../../components/atoms/icons';
import { ScoreChangeBadge } from '../../../../components/molecules/ScoreChangeBadge';
import { ScoreRing } from '../../../../components/molecules/ScoreRing';
import { useCurrentUser } from '../../../../modules/account/UserContext';
import { selectSections } from '../../../../modules/exam/attempts';
import { getEndTime, type AttemptReport, type ExamResult } from '../../../../modules/exam/history';
import {
  describeTargetDistance,
  findComparableResult,
  getHeadlineName,
  getHeadlineScore,
  getNationalRank,
} from '../../../../modules/exam/resultSummary';
import { useBreakpoint } from '../../../../theme';
import { sumBy } from '../../../../utils/collections';
import { formatMinutes, formatOrdinal } from '../../../../utils/format';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color="onBrandSecondary" />
      <AppText variant="label" font="medium" color="onBrand">
        {text}
      </AppText>
    </Row>
  );
}

function describeTimeUsed({ attempt, form, scores }: ExamResult): string {
  const usedSec = sumBy(scores, score => score.timeUsedSec);
  const limitSec = sumBy(selectSections(form, attempt), section => section.timeLimitSec);
  return attempt.timed
    ? `${Math.ceil(usedSec / 60)} of ${formatMinutes(limitSec)} used`
    : `${formatMinutes(usedSec)} used`;
}

export function ScoreSummary({
  report,
  isAnimated,
}: {
  report: AttemptReport;
  isAnimated: boolean;
}) {
  const { targetScore } = useCurrentUser();
  const score = getHeadlineScore(report);
  const { compositeScore } = report.attempt;
  const previousResult = findComparableResult(report);
  const previousScore = previousResult && getHeadlineScore(previousResult);
  const { isVeryNarrow } = useBreakpoint();
  const Container = isVeryNarrow ? Column : Row;
  return (
    <Container gap="lg">
      <ScoreRing score={score} targetScore={targetScore} isAnimated={isAnimated} />
      {score !== null && (
        <Column gap="sm" align="flex-start" grows={!isVeryNarrow}>
          <Column>
            <AppText
              variant="title2"
              color="onBrand"
              role="heading"
            >{`${getHeadlineName(report)} ${score}`}</AppText>
            <AppText
              variant="label"
              color="onBrandSecondary"
            >{`${describeTargetDistance(score, targetScore)} (${targetScore})`}</AppText>
          </Column>
          {previousResult && previousScore && (
            <ScoreChangeBadge
              change={score - previousScore}
              sinceTime={getEndTime(previousResult.attempt)}
            />
          )}
          <Column gap="xs">
            <Fact icon="timer" text={describeTimeUsed(report)} />
            {compositeScore !== null && (
              <Fact
                icon="trophy"
                text={`About ${formatOrdinal(getNationalRank(compositeScore))} percentile`}
              />
            )}
          </Column>
        </Column>
      )}
    </Container>
  );
}
