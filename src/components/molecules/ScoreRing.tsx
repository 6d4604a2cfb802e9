import { memo, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { MAX_SCALED_SCORE } from '../../config/limits';
import { durationsMs, useBreakpoint, useColors } from '../../theme';
import { createRange } from '../../utils/collections';
import { buildTicksPath } from '../../utils/svgPaths';
import { Ring } from './Ring';

interface ScoreRingProps {
  score: number | null;
  targetScore: number;
  /** Fills the ticks one by one when the ring mounts. */
  isAnimated?: boolean;
}

const TICK_TURNS = createRange(MAX_SCALED_SCORE).map(index => (index + 1) / MAX_SCALED_SCORE);

function useFilledTickCount(score: number, isAnimated: boolean): number {
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => {
    if (isAnimated && tickCount < score) {
      const timeout = setTimeout(() => setTickCount(tickCount + 1), durationsMs.score / score);
      return () => clearTimeout(timeout);
    }
  }, [isAnimated, score, tickCount]);
  return isAnimated ? tickCount : score;
}

export const ScoreRing = memo(({ score, targetScore, isAnimated = false }: ScoreRingProps) => {
  const colors = useColors();
  const { isNarrow } = useBreakpoint();
  const reducesMotion = useReducedMotion();
  const filledCount = useFilledTickCount(score ?? 0, isAnimated && !reducesMotion);
  const scoreLabel = score === null ? 'No score yet' : `Score ${score} of ${MAX_SCALED_SCORE}`;
  return (
    <Ring
      size={isNarrow ? 108 : 136}
      label={`${scoreLabel}, target ${targetScore}`}
      value={score}
      caption={score === null ? 'No score\nyet' : `of ${MAX_SCALED_SCORE}`}
    >
      <Path
        d={buildTicksPath(TICK_TURNS.slice(filledCount), 53, 64)}
        stroke={colors.brandTrack}
        strokeWidth={5}
      />
      <Path
        d={buildTicksPath(TICK_TURNS.slice(0, filledCount), 53, 64)}
        stroke={colors.accent}
        strokeWidth={5}
      />
      <Path
        d={buildTicksPath([TICK_TURNS[targetScore - 1]], 47, 67)}
        stroke={colors.onBrand}
        strokeWidth={5.4}
      />
    </Ring>
  );
});
