import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Flex';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { radii, useBreakpoint, useColors, type ColorName } from '../../../../theme';
import type { ReviewResult } from '../../../../types/records';
import { createRange } from '../../../../utils/collections';

const MAX_SEGMENT_COUNT = 20;
const RESULT_COLORS = { knew: 'accent', learning: 'warningFill' } as const;

export function RoundProgress({
  results,
  cardCount,
}: {
  results: ReviewResult[];
  cardCount: number;
}) {
  const colors = useColors();
  const { isShort } = useBreakpoint();
  const knewCount = results.filter(result => result === 'knew').length;

  function getSegmentColor(index: number): ColorName {
    if (index < results.length) {
      return RESULT_COLORS[results[index]];
    }
    return index === results.length ? 'text' : 'border';
  }

  return (
    <Column gap="md">
      {cardCount > MAX_SEGMENT_COUNT ? (
        <ProgressBar
          fraction={results.length / cardCount}
          color="accent"
          trackColor="border"
          height={6}
        />
      ) : (
        <Row gap="xs">
          {createRange(cardCount).map(index => (
            <View
              key={index}
              style={[styles.segment, { backgroundColor: colors[getSegmentColor(index)] }]}
            />
          ))}
        </Row>
      )}
      {!isShort && (
        <Row justify="space-between" wraps>
          <Badge label={`${results.length - knewCount} still learning`} tone="warning" />
          <Badge label={`${knewCount} knew it`} tone="success" />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radii.pill } });
