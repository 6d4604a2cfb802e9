import { useState } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Flex';
import { Separator } from '../../../../components/atoms/Separator';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { ScoreChangeBadge } from '../../../../components/molecules/ScoreChangeBadge';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { Select } from '../../../../components/organisms/Select';
import { FORMAT_NAMES } from '../../../../config/subjects';
import { getEndTime, type ExamResult } from '../../../../modules/exam/history';
import {
  buildScoreSeries,
  type ScoreSeries,
  type SeriesId,
} from '../../../../modules/progress/scoreSeries';
import { EXAM_FORMATS, type ExamFormat } from '../../../../types/content';
import type { Option } from '../../../../types/options';
import { formatCount, joinDetails } from '../../../../utils/format';
import { ResultRow } from '../../../components/ResultRow';
import { ScoreChart } from './ScoreChart';
import { ScoreLegend } from './ScoreLegend';

const RECENT_TEST_COUNT = 20;

type Range = 'recent' | 'all' | ExamFormat;

function getRangeOptions(results: ExamResult[]): Option<Range>[] {
  const formats = EXAM_FORMATS.filter(format =>
    results.some(result => result.form.format === format),
  );
  return [
    ...(results.length > RECENT_TEST_COUNT
      ? [{ value: 'recent' as const, label: `Last ${RECENT_TEST_COUNT}` }]
      : []),
    { value: 'all', label: 'All time' },
    ...(formats.length > 1
      ? formats.map(format => ({ value: format, label: `${FORMAT_NAMES[format]} only` }))
      : []),
  ];
}

function selectRange(results: ExamResult[], range: Range): ExamResult[] {
  return range === 'recent'
    ? results.slice(-RECENT_TEST_COUNT)
    : results.filter(result => range === 'all' || result.form.format === range);
}

/** The change in the composite of the latest exam's format, over timed first attempts. */
function CompositeTrend({ results, series }: { results: ExamResult[]; series: ScoreSeries[] }) {
  const format = results.filter(result => result.attempt.compositeScore !== null).at(-1)
    ?.form.format;
  const [first, ...laterPoints] =
    series.find(({ id }) => id === format)?.points.filter(point => point.isTestLike) ?? [];
  const last = laterPoints.at(-1);
  return (
    last && (
      <Row>
        <ScoreChangeBadge
          change={last.score - first.score}
          sinceTime={getEndTime(results[first.resultIndex].attempt)}
        />
      </Row>
    )
  );
}

export function ScoresCard({ results: allResults }: { results: ExamResult[] }) {
  const rangeOptions = getRangeOptions(allResults);
  const [chosenRange, setChosenRange] = useState<Range | null>(null);
  const [selectedAttemptId, setSelectedAttemptId] = useState<string | null>(null);

  const [isolatedSeriesId, setIsolatedSeriesId] = useState<SeriesId | null>(null);

  const range = chosenRange ?? rangeOptions[0].value;
  const results = selectRange(allResults, range);
  const series = buildScoreSeries(results);
  const isolatedSeries = series.find(({ id }) => id === isolatedSeriesId);
  const chosenIndex = results.findIndex(result => result.attempt.id === selectedAttemptId);
  const selectedIndex = chosenIndex < 0 ? results.length - 1 : chosenIndex;
  const hasHollowMarkers = series.some(({ points }) => points.some(point => !point.isTestLike));

  return (
    <SurfaceCard gap="sm">
      <SectionHeading
        title="Scores"
        subtitle={joinDetails(
          formatCount(results.length, 'test'),
          results.length > 1 && 'tap for details',
        )}
        accessory={
          rangeOptions.length > 1 && (
            <Select
              label="Tests shown"
              options={rangeOptions}
              value={range}
              onChange={setChosenRange}
            />
          )
        }
      />
      <CompositeTrend results={results} series={series} />
      <ScoreChart
        results={results}
        series={isolatedSeries ? [isolatedSeries] : series}
        selectedIndex={selectedIndex}
        onSelect={index => setSelectedAttemptId(results[index].attempt.id)}
      />
      {hasHollowMarkers && (
        <AppText variant="caption" color="textSecondary">
          Hollow points on dotted lines are untimed or retakes.
        </AppText>
      )}
      <Separator />
      <ResultRow result={results[selectedIndex]} />
      <ScoreLegend
        series={series}
        resultIndex={selectedIndex}
        isolatedSeriesId={isolatedSeries?.id ?? null}
        onIsolate={setIsolatedSeriesId}
      />
    </SurfaceCard>
  );
}
