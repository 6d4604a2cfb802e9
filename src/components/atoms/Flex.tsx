import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../theme';

export interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grows?: boolean;
}

export function Column({ gap, align, justify, grows, style, ...viewProps }: FlexProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, grows && styles.growing, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...flexProps
}: FlexProps & { wraps?: boolean }) {
  return (
    <Column
      {...flexProps}
      gap={gap}
      align={align}
      style={[styles.row, wraps && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  growing: { flex: 1 },
});
