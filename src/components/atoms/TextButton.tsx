import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
  trailingIcon?: IconName;
}

export function TextButton({
  label,
  color,
  trailingIcon,
  style,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <AppText variant="label" font="bold" color={color} style={!trailingIcon && styles.underlined}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
