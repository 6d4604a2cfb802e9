import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '../../theme';

export function Separator({ color = 'border' }: { color?: ColorName }) {
  const colors = useColors();
  return <View style={[styles.line, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
