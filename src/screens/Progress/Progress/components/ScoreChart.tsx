import dayjs from 'dayjs';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useCurrentUser } from '../../../../modules/account/UserContext';
import { getEndTime, type ExamResult } from '../../../../modules/exam/history';
import { describeConditions } from '../../../../modules/exam/resultSummary';
import {
  computeScoreTicks,
  type ScorePoint,
  type ScoreSeries,
} from '../../../../modules/progress/scoreSeries';
import { fonts, useColors } from '../../../../theme';
import { createRange } from '../../../../utils/collections';
import { formatDate } from '../../../../utils/format';
import { clampNumber } from '../../../../utils/numbers';
import { buildPolylinePath, type Point } from '../../../../utils/svgPaths';
import { buildMarkersPath, SERIES_STYLES } from '../seriesStyles';

interface ScoreChartProps {
  results: ExamResult[];
  series: ScoreSeries[];
  selectedIndex: number;
  onSelect: (resultIndex: number) => void;
}

const CHART_HEIGHT = 210;
const PLOT = { left: 26, top: 20, bottom: CHART_HEIGHT - 26 };
const POINT_INSET = 20;
const MAX_DATE_LABEL_COUNT = 4;
/** Markers and lines shrink when tests are closer together than this many points. */
const FULL_SIZE_SPACING = 12;

function describeResult(result: ExamResult): string {
  const { attempt, form, scores } = result;
  return [
    formatDate(getEndTime(attempt)),
    form.title,
    describeConditions(result),
    attempt.compositeScore && `composite ${attempt.compositeScore}`,
    ...scores.map(score => `${SUBJECT_NAMES[score.subject]} ${score.scaled}`),
  ]
    .filter(Boolean)
    .join(', ');
}

function SeriesLayer({
  series,
  project,
  scale,
  isFaded,
}: {
  isFaded: boolean;
  series: ScoreSeries;
  project: (point: ScorePoint) => Point;
  scale: number;
}) {
  const colors = useColors();
  const { color, isComposite } = SERIES_STYLES[series.id];
  const solidPoints = series.points.filter(point => point.isTestLike).map(project);
  const hollowPoints = series.points.filter(point => !point.isTestLike).map(project);
  return (
    <G
      opacity={isFaded ? 0.3 : 1}
      stroke={colors[color]}
      strokeLinejoin="round"
      strokeWidth={1.5 * scale}
    >
      <Path
        d={buildPolylinePath(series.points.map(project))}
        fill="none"
        strokeWidth={(isComposite ? 3 : 1.2) * scale}
        strokeDasharray={[2, 3 * scale]}
      />
      <Path d={buildMarkersPath(series.id, hollowPoints, scale)} fill={colors.surface} />
      <Path
        d={buildPolylinePath(solidPoints)}
        fill="none"
        strokeWidth={(isComposite ? 3.5 : 1.5) * scale}
      />
      <Path d={buildMarkersPath(series.id, solidPoints, scale)} fill={colors[color]} />
    </G>
  );
}

/** Tests are evenly spaced in date order, so that several on one day stay apart. */
export function ScoreChart({ results, series, selectedIndex, onSelect }: ScoreChartProps) {
  const colors = useColors();
  const { targetScore } = useCurrentUser();
  const { width, onLayout } = useLayoutSize();

  const ticks = computeScoreTicks([
    targetScore,
    ...series.flatMap(({ points }) => points.map(point => point.score)),
  ]);
  const lastIndex = results.length - 1;
  const plotWidth = width - PLOT.left - 2 * POINT_INSET;
  const pointSpacing = plotWidth / Math.max(lastIndex, 1);
  const getX = (index: number) =>
    PLOT.left + POINT_INSET + (lastIndex === 0 ? plotWidth / 2 : index * pointSpacing);
  const getY = (score: number) =>
    PLOT.bottom -
    ((score - ticks[0]) / (ticks[ticks.length - 1] - ticks[0])) * (PLOT.bottom - PLOT.top);
  // In a crowded chart the composites stand out, and the legend brings any section forward.
  const fadesSections =
    pointSpacing < FULL_SIZE_SPACING && series.some(({ id }) => SERIES_STYLES[id].isComposite);
  const labelStep = Math.ceil(results.length / MAX_DATE_LABEL_COUNT);
  const labeledIndexes = createRange(results.length).filter(
    index => (lastIndex - index) % labelStep === 0,
  );

  const selectIndex = (index: number) => onSelect(clampNumber(index, 0, lastIndex));
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: event => selectIndex(Math.round((event.x - getX(0)) / pointSpacing)),
  });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Score chart, target ${targetScore}`}
        aria-valuetext={`Test ${selectedIndex + 1} of ${results.length}: ${describeResult(results[selectedIndex])}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event =>
          selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={onLayout}
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <G fontFamily={fonts.medium} fontSize={12} fill={colors.textSecondary}>
              <Rect
                x={getX(selectedIndex) - 11}
                y={PLOT.top - 8}
                width={22}
                height={PLOT.bottom - PLOT.top + 12}
                rx={8}
                fill={colors.selectedSubtle}
              />
              <Path
                d={ticks.map(tick => `M${PLOT.left} ${getY(tick)}H${width}`).join('')}
                stroke={colors.border}
              />
              {ticks.map(tick => (
                <SvgText key={tick} y={getY(tick) + 4}>
                  {String(tick)}
                </SvgText>
              ))}
              {labeledIndexes.map(index => (
                <SvgText key={index} x={getX(index)} y={CHART_HEIGHT - 6} textAnchor="middle">
                  {dayjs(getEndTime(results[index].attempt)).format('MMM D')}
                </SvgText>
              ))}
              <Path
                d={`M${PLOT.left} ${getY(targetScore)}H${width}`}
                stroke={colors.success}
                strokeWidth={1.5}
                strokeDasharray="5 4"
              />
              <SvgText
                x={PLOT.left}
                y={getY(targetScore) - 6}
                fontFamily={fonts.bold}
                fill={colors.success}
              >{`Target ${targetScore}`}</SvgText>
            </G>
            {series.map(entry => (
              <SeriesLayer
                key={entry.id}
                isFaded={fadesSections && !SERIES_STYLES[entry.id].isComposite}
                series={entry}
                project={point => [getX(point.resultIndex), getY(point.score)]}
                scale={clampNumber(pointSpacing / FULL_SIZE_SPACING, 0.65, 1)}
              />
            ))}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
