import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { useBreakpoint, useColors } from '../../theme';
import { createRange } from '../../utils/collections';
import { buildArcPath } from '../../utils/svgPaths';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { IconTile } from '../atoms/IconTile';
import { SurfaceCard } from '../atoms/SurfaceCard';
import { Ring } from '../molecules/Ring';
import type { ScreenHeaderProps } from '../molecules/ScreenHeader';
import { ScrollScreen } from '../templates/ScrollScreen';

interface Tally {
  label: string;
  count: number;
}

interface RoundSummaryProps {
  header: ScreenHeaderProps;
  title: string;
  message: string;
  correct: Tally;
  missed: Tally;
  footer: ReactNode;
  children?: ReactNode;
}

const RING_RADIUS = 63;
const MAX_SEGMENT_COUNT = 20;
const SEGMENT_GAP_TURNS = 0.018;

function TallyRing({ correctCount, totalCount }: { correctCount: number; totalCount: number }) {
  const colors = useColors();
  const segmentCount = Math.min(totalCount, MAX_SEGMENT_COUNT);
  const correctSegmentCount = Math.floor((correctCount * segmentCount) / totalCount);
  return (
    <Ring
      size={140}
      label={`${correctCount} of ${totalCount}`}
      value={correctCount}
      caption={`of ${totalCount}`}
    >
      {createRange(segmentCount).map(index => (
        <Path
          key={index}
          d={buildArcPath(
            index / segmentCount + SEGMENT_GAP_TURNS,
            (index + 1) / segmentCount - SEGMENT_GAP_TURNS,
            RING_RADIUS,
          )}
          stroke={index < correctSegmentCount ? colors.accent : colors.warningFill}
          strokeWidth={10}
        />
      ))}
    </Ring>
  );
}

function TallyCount({ label, count, isCorrect }: Tally & { isCorrect: boolean }) {
  const { isVeryNarrow } = useBreakpoint();
  return (
    <Row
      gap="md"
      grows
      accessible
      aria-label={`${label}: ${count}`}
      style={isVeryNarrow && styles.fullWidth}
    >
      <IconTile icon={isCorrect ? 'check' : 'retry'} tone={isCorrect ? 'success' : 'warning'} />
      <Column grows>
        <AppText variant="title2">{count}</AppText>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      </Column>
    </Row>
  );
}

/** The end screen of a drill or a round of flashcards. */
export function RoundSummary({
  header,
  title,
  message,
  correct,
  missed,
  footer,
  children,
}: RoundSummaryProps) {
  const hero = (
    <Column align="center" gap="md">
      <TallyRing correctCount={correct.count} totalCount={correct.count + missed.count} />
      <Column>
        <AppText variant="title1" color="onBrand" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="onBrandSecondary" isCentered>
          {message}
        </AppText>
      </Column>
    </Column>
  );
  return (
    <ScrollScreen
      header={{ ...header, backIcon: 'close' }}
      width="form"
      hero={hero}
      footer={footer}
    >
      <SurfaceCard>
        <Row wraps>
          <TallyCount {...correct} isCorrect />
          <TallyCount {...missed} isCorrect={false} />
        </Row>
      </SurfaceCard>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ fullWidth: { minWidth: '100%' } });
