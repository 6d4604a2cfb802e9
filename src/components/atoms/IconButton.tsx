import { memo } from 'react';
import {
  createStylesHook,
  radii,
  sizes,
  TONES,
  useColors,
  type ColorName,
  type Tone,
} from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  iconFill?: ColorName;
  /** Matches the height and corners of a `Button` beside it. */
  isSquare?: boolean;
}

export const IconButton = memo(
  ({ icon, label, tone = 'surface', iconFill, isSquare, ...touchableProps }: IconButtonProps) => {
    const colors = useColors();
    const styles = useStyles();
    const { fill, content } = TONES[tone];
    return (
      <Touchable
        {...touchableProps}
        aria-label={label}
        style={[
          styles.button,
          { backgroundColor: colors[fill] },
          tone === 'surface' && styles.outlined,
          isSquare && styles.square,
          touchableProps.disabled && styles.disabled,
        ]}
      >
        <Icon name={icon} color={content} fill={iconFill} />
      </Touchable>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  button: { alignItems: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1, borderColor: colors.border },
  square: { minWidth: sizes.button, minHeight: sizes.button, borderRadius: radii.card },
  disabled: { opacity: 0.4 },
}));
