import { useContext, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  createStylesHook,
  fonts,
  typography,
  type ColorName,
  type FontName,
  type TextVariant,
} from '../../theme';
import { mapValues } from '../../utils/collections';
import { FixedFontScaleContext } from './FontScaleLimit';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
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
  const colorStyles = useColorStyles();
  const fixedScale = useContext(FixedFontScaleContext);
  const { fontSize, lineHeight } = typography[variant];
  return (
    <Text
      allowFontScaling={fixedScale === null}
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        font && fontStyles[font],
        fixedScale !== null && {
          fontSize: fontSize * fixedScale,
          lineHeight: lineHeight * fixedScale,
        },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        grows && styles.growing,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(
  mapValues(typography, textStyle => ({ ...textStyle, flexShrink: 1 })),
);
const fontStyles = StyleSheet.create(mapValues(fonts, fontFamily => ({ fontFamily })));
const useColorStyles = createStylesHook(colors => mapValues(colors, color => ({ color })));

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  growing: { flex: 1 },
});
