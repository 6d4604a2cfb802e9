import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  createStylesHook,
  radii,
  spacing,
  TONES,
  useColors,
  type TextVariant,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';

interface TextTileProps {
  text: string | number;
  tone: Tone;
  size?: number;
  variant?: TextVariant;
  isRound?: boolean;
}

/** A question number, choice letter or score on a filled shape that grows with the font scale. */
export const TextTile = memo(
  ({ text, tone, size = 30, variant = 'label', isRound }: TextTileProps) => {
    const colors = useColors();
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    const { fill, content } = TONES[tone];
    const minSize = size * Math.max(1, fontScale * 0.75);
    const borderRadius = isRound ? radii.pill : size * 0.28;
    return (
      <Column
        align="center"
        justify="center"
        style={[
          styles.tile,
          { minWidth: minSize, minHeight: minSize, borderRadius, backgroundColor: colors[fill] },
          tone === 'surface' && styles.outlined,
        ]}
      >
        <AppText variant={variant} font="bold" color={content}>
          {text}
        </AppText>
      </Column>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  // Every tone has a border, so that a change of tone needs no layout.
  tile: { paddingHorizontal: spacing.xs - 1, borderWidth: 1, borderColor: 'transparent' },
  outlined: { borderColor: colors.borderStrong },
}));
