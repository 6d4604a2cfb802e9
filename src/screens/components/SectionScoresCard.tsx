import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { SurfaceCard } from '../../components/atoms/SurfaceCard';
import { TextTile } from '../../components/atoms/TextTile';
import { SectionHeading } from '../../components/molecules/SectionHeading';
import { MAX_SCALED_SCORE } from '../../config/limits';
import { SUBJECT_NAMES } from '../../config/subjects';
import type { ExamResult } from '../../modules/exam/history';
import { COLLEGE_BENCHMARKS } from '../../modules/exam/resultSummary';
import { createStylesHook, radii } from '../../theme';
import type { SectionScore } from '../../types/records';
import { formatCount, formatList, formatMinutes } from '../../utils/format';

function SectionScoreRow({ score }: { score: SectionScore }) {
  const styles = useStyles();
  const { subject, raw, scaled, scoredQuestionCount, timeUsedSec } = score;
  const benchmark = COLLEGE_BENCHMARKS[subject];
  const isBelowBenchmark = scaled < benchmark;
  const detail = `${raw} of ${scoredQuestionCount} correct · ${formatMinutes(timeUsedSec)}`;
  const label = `${SUBJECT_NAMES[subject]} ${scaled}, ${detail}, ${isBelowBenchmark ? 'below' : 'meets'} the college benchmark of ${benchmark}`;
  return (
    <Row gap="lg" align="flex-start" accessible aria-label={label}>
      <Column gap="xs" grows>
        <Row gap="xs" justify="space-between" wraps>
          <AppText font="semiBold">{SUBJECT_NAMES[subject]}</AppText>
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        </Row>
        <ProgressBar fraction={scaled / MAX_SCALED_SCORE} color={subject} />
        <View style={{ marginLeft: `${(100 * benchmark) / MAX_SCALED_SCORE}%` }}>
          <View style={[styles.benchmarkMark, styles.markOnBar]} />
          <AppText variant="caption" color="textSecondary" style={styles.benchmarkLabel}>
            {benchmark}
          </AppText>
        </View>
        {isBelowBenchmark && (
          <AppText
            variant="caption"
            font="semiBold"
            color="warning"
          >{`${formatCount(benchmark - scaled, 'point')} below the benchmark`}</AppText>
        )}
      </Column>
      <TextTile text={scaled} tone={subject} size={46} variant="title2" />
    </Row>
  );
}

function describeScoring({ attempt, form }: ExamResult): string {
  const sentences = [
    attempt.kind === 'full' &&
      `The composite averages ${formatList(form.compositeSubjects.map(subject => SUBJECT_NAMES[subject]))}.`,
    form.unscoredQuestionIds.length > 0 && 'The counts leave out unscored field-test questions.',
    attempt.kind === 'full'
      ? 'Scores and the national percentile are estimates.'
      : 'Scores are estimates.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function SectionScoresCard({ report }: { report: ExamResult }) {
  const styles = useStyles();
  const legend = (
    <Row gap="xs">
      <View style={styles.benchmarkMark} />
      <AppText variant="label" color="textSecondary">
        College benchmark
      </AppText>
    </Row>
  );
  return (
    <SurfaceCard gap="sm">
      <SectionHeading
        title={report.scores.length > 1 ? 'Sections' : 'Section'}
        accessory={legend}
      />
      {report.scores.map(score => (
        <SectionScoreRow key={score.id} score={score} />
      ))}
      <AppText variant="label" color="textSecondary">
        {describeScoring(report)}
      </AppText>
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(colors => ({
  benchmarkMark: {
    width: 7,
    height: 18,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  markOnBar: { position: 'absolute', top: -17, left: -3.5 },
  benchmarkLabel: { marginLeft: -7 },
}));
