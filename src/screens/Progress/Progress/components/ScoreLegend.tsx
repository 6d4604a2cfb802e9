import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import type { ScoreSeries } from '../../../../modules/progress/scoreSeries';
import { useColors } from '../../../../theme';
import { groupBy } from '../../../../utils/collections';
import { buildMarkersPath, SERIES_STYLES } from '../seriesStyles';

interface ScoreLegendProps {
  series: ScoreSeries[];
  resultIndex: number;
}

function LegendEntry({
  series: { id, points },
  resultIndex,
}: {
  series: ScoreSeries;
  resultIndex: number;
}) {
  const colors = useColors();
  const { label, color } = SERIES_STYLES[id];
  const score = points.find(point => point.resultIndex === resultIndex)?.score;
  return (
    <Column align="center" accessible aria-label={`${label} ${score ?? 'not taken'}`}>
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
    </Column>
  );
}

/** Each series' marker and name, with its score in the selected test. */
export function ScoreLegend({ series, resultIndex }: ScoreLegendProps) {
  const rows = [...groupBy(series, ({ id }) => SERIES_STYLES[id].isComposite).values()].reverse();
  return rows.map(rowSeries => (
    <Row key={rowSeries[0].id} justify="space-around" wraps>
      {rowSeries.map(entry => (
        <LegendEntry key={entry.id} series={entry} resultIndex={resultIndex} />
      ))}
    </Row>
  ));
}
