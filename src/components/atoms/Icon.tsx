import codePoints from '@react-native-vector-icons/lucide/glyphmaps/Lucide.json';
import { memo } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '../../theme';
import { ICONS, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Applies to the icons in `FILLED_PATHS`. */
  fill?: ColorName;
}

/** The icon font has only outlines, so the shapes that can be filled are paths on its 24-unit grid. */
const FILLED_PATHS: Partial<Record<IconName, string>> = {
  flag: 'M4.5 22V3.5q3.75-2.5 7.5 0t7.5 0V15q-3.75 2.5-7.5 0t-7.5 0',
  play: 'M6 4.5q0-1.2 1.1-.6l12.6 7.4q1.1.7 0 1.4L7.1 20.1Q6 20.7 6 19.5Z',
  stop: 'M6 4h12q2 0 2 2v12q0 2-2 2H6q-2 0-2-2V6q0-2 2-2Z',
};

/** A glyph is one native view, where an SVG icon is a view for each of its strokes. */
export const Icon = memo(({ name, size = 20, color = 'text', fill }: IconProps) => {
  const colors = useColors();
  if (fill) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
        <Path
          d={FILLED_PATHS[name]}
          fill={colors[fill]}
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(codePoints[ICONS[name]])}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  // Android finds a font by its file name, and iOS by its PostScript name. The package's own
  // component uses the file name for both.
  glyph: { fontFamily: Platform.OS === 'android' ? 'Lucide' : 'lucide' },
});
