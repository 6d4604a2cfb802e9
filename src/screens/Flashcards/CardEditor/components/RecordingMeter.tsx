import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { IconButton } from '../../../../components/atoms/IconButton';
import { MAX_AUDIO_DURATION_SEC } from '../../../../config/limits';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useStore } from '../../../../hooks/useStore';
import { Recording } from '../../../../modules/media/Recording';
import { createStylesHook, radii, spacing, useBreakpoint, useColors } from '../../../../theme';
import { createRange } from '../../../../utils/collections';
import { formatClock } from '../../../../utils/format';

const WAVEFORM_HEIGHT = 44;
const BAR_SPACING = 6;

function Waveform({ levels }: { levels: number[] }) {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const barCount = Math.floor(width / BAR_SPACING);
  const visibleLevels = levels.slice(Math.max(0, levels.length - barCount));
  const bars = createRange(barCount).map(index => {
    const height = Math.max(0.5, (visibleLevels[index] ?? 0) * (WAVEFORM_HEIGHT - 4));
    return `M${(index + 0.5) * BAR_SPACING} ${(WAVEFORM_HEIGHT - height) / 2}v${height}`;
  });
  return (
    <Column grows onLayout={onLayout}>
      <Svg aria-hidden width="100%" height={WAVEFORM_HEIGHT}>
        <G strokeWidth={3} strokeLinecap="round">
          <Path d={bars.slice(0, visibleLevels.length).join('')} stroke={colors.danger} />
          <Path d={bars.slice(visibleLevels.length).join('')} stroke={colors.borderStrong} />
        </G>
      </Svg>
    </Column>
  );
}

export function RecordingMeter({
  recording,
  onStop,
}: {
  recording: Recording;
  onStop: () => void;
}) {
  const styles = useStyles();
  const { isShort } = useBreakpoint();
  const { positionMs, levels } = useStore(recording, state => state);
  return (
    <Column gap="sm" style={[styles.meter, isShort && styles.stopButtonFirst]}>
      <Row justify="space-between" wraps>
        <Row>
          <View style={styles.indicator} />
          <AppText font="semiBold" color="danger">
            Recording
          </AppText>
        </Row>
        <AppText font="bold" isTabular>
          {formatClock(Math.floor(positionMs / 1000))}
          <AppText color="textSecondary">{` / ${formatClock(MAX_AUDIO_DURATION_SEC)}`}</AppText>
        </AppText>
      </Row>
      <Row>
        <Waveform levels={levels} />
        <IconButton
          icon="stop"
          label="Stop recording"
          tone="destructive"
          iconFill="onDanger"
          onPress={onStop}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  meter: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.dangerSubtle },
  stopButtonFirst: { flexDirection: 'column-reverse' },
  indicator: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.danger },
}));
