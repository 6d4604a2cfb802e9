import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type ColorName } from '../../theme';
import { clampNumber } from '../../utils/numbers';

interface ProgressBarProps {
  fraction: number;
  color: ColorName;
  trackColor?: ColorName;
  height?: number;
}

/** A decorative bar. The text beside it states the value. */
export const ProgressBar = memo(
  ({ fraction, color, trackColor = 'surfaceMuted', height = 8 }: ProgressBarProps) => {
    const colors = useColors();
    const width = `${clampNumber(fraction, 0, 1) * 100}%` as const;
    return (
      <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
        <View style={[styles.bar, { width, height, backgroundColor: colors[color] }]} />
      </View>
    );
  },
);

const styles = StyleSheet.create({ bar: { borderRadius: radii.pill } });
