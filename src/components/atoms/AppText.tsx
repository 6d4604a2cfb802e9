import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  fonts,
  typography,
  useColors,
  type ColorName,
  type FontName,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  font?: FontName;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
  /** Takes the remaining width of a row. */
  grows?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  font,
  isCentered,
  isTabular,
  grows,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const { font: variantFont, ...metrics } = typography[variant];
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        { ...metrics, color: colors[color], fontFamily: fonts[font ?? variantFont] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        grows && styles.growing,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  growing: { flex: 1 },
});
