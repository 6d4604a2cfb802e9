import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../../theme';
import { mapValues } from '../../utils/collections';

export interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of its parent. */
  grows?: boolean;
}

function getFlexStyle({ gap, align, justify, grows }: FlexProps) {
  return [
    gap && gapStyles[gap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    grows && styles.growing,
  ];
}

export function Column({ gap, align, justify, grows, style, ...viewProps }: FlexProps) {
  return <View {...viewProps} style={[getFlexStyle({ gap, align, justify, grows }), style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  grows,
  wraps,
  style,
  ...viewProps
}: FlexProps & { wraps?: boolean }) {
  const flexStyle = getFlexStyle({ gap, align, justify, grows });
  return <View {...viewProps} style={[styles.row, flexStyle, wraps && styles.wrapping, style]} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, gap => ({ gap })));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  growing: { flex: 1 },
});
