import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme';
import { InertContext, UNFOCUSABLE_PROPS } from './InertView';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a 44-point target and a pressed state. */
export function Touchable({ onPress, style, role = 'button', ...pressableProps }: TouchableProps) {
  const isInert = useContext(InertContext);
  return (
    <Pressable
      {...pressableProps}
      {...(isInert && UNFOCUSABLE_PROPS)}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
