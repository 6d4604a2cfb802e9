import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { createRange } from '../../utils/collections';
import { Column, Row } from './Flex';
import { SurfaceCard } from './SurfaceCard';

const ROW_COUNT = 4;

export function Skeleton() {
  const styles = useStyles();
  return (
    <SurfaceCard gap="xl" accessible role="progressbar" aria-label="Loading">
      {createRange(ROW_COUNT).map(index => (
        <Row key={index} gap="md">
          <View style={styles.tile} />
          <Column gap="sm" grows>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </Column>
        </Row>
      ))}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { width: 40, height: 40, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
  line: {
    width: '75%',
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  shortLine: { width: '40%' },
}));
