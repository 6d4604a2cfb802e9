import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createStylesHook,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
  useIsDark,
} from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, when a heading or placeholder already shows it. */
  hidesLabel?: boolean;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const isDark = useIsDark();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <Column gap="xs">
      {!hidesLabel && (
        <AppText variant="label" font="semiBold">
          {label}
        </AppText>
      )}
      <TextInput
        {...inputProps}
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="label" font="semiBold" color="danger">
          {errorMessage}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 84, maxHeight: 200, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.selected,
    outlineColor: colors.selected,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
