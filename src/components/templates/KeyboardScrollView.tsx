import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../theme';

/** Scrolls the focused field above the keyboard and the footer. */
export function KeyboardScrollView(props: ScrollViewProps) {
  const footerClearance = sizes.button * useWindowDimensions().fontScale + 2 * spacing.xl;
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={footerClearance}
      keyboardShouldPersistTaps="handled"
    />
  );
}
