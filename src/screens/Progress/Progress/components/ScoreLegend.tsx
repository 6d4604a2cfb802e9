import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Flex';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { ScoreSeries, SeriesId } from '../../../../modules/progress/scoreSeries';
import { createStylesHook, radii, spacing, useColors } from '../../../../theme';
import { groupBy } from '../../../../utils/collections';
import { buildMarkersPath, SERIES_STYLES } from '../seriesStyles';

interface ScoreLegendProps {
  series: ScoreSeries[];
  resultIndex: number;
  isolatedSeriesId: SeriesId | null;
  onIsolate: (seriesId: SeriesId | null) => void;
}

/** Each series' marker, name and score in the selected test. Pressing one charts it alone. */
export function ScoreLegend({
  series,
  resultIndex,
  isolatedSeriesId,
  onIsolate,
}: ScoreLegendProps) {
  const colors = useColors();
  const styles = useStyles();

  function renderEntry({ id, points }: ScoreSeries) {
    const { label, color } = SERIES_STYLES[id];
    const score = points.find(point => point.resultIndex === resultIndex)?.score;
    const isIsolated = id === isolatedSeriesId;
    return (
      <Touchable
        key={id}
        aria-label={`${label} ${score ?? 'not taken'}`}
        aria-selected={isIsolated}
        accessibilityHint={isIsolated ? 'Shows all lines' : 'Shows only this line'}
        onPress={() => onIsolate(isIsolated ? null : id)}
        style={[styles.entry, isIsolated && styles.isolated]}
      >
        <Row gap="xs">
          <Svg width={14} height={14}>
            <Path d={buildMarkersPath(id, [[7, 7]], 1.2)} fill={colors[color]} />
          </Svg>
          <AppText variant="title2" color={color}>
            {score ?? '–'}
          </AppText>
        </Row>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      </Touchable>
    );
  }

  const rows = [...groupBy(series, ({ id }) => SERIES_STYLES[id].isComposite).values()].reverse();
  return rows.map(rowSeries => (
    <Row key={rowSeries[0].id} gap="xxs" wraps>
      {rowSeries.map(renderEntry)}
    </Row>
  ));
}

const useStyles = createStylesHook(colors => ({
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
  },
  isolated: { backgroundColor: colors.selectedSubtle },
}));
