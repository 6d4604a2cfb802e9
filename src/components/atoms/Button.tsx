import { ActivityIndicator } from 'react-native';
import { createStylesHook, radii, sizes, spacing, TONES, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row with its other growing children. */
  grows?: boolean;
}

export function Button({
  label,
  tone = 'accent',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  grows,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const styles = useStyles();
  const { fill, content } = TONES[disabled ? 'muted' : tone];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        isCompact && styles.compact,
        tone === 'surface' && styles.outlined,
        grows && styles.growing,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <AppText
        color={content}
        font="bold"
        variant={tone === 'surface' ? 'label' : 'body'}
        isCentered
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  outlined: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  growing: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
}));
