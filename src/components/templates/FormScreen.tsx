import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { PageColumn } from './PageColumn';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A screen whose footer rides on the keyboard, with the focused field scrolled above both. */
export function FormScreen({ footer, children, ...frameProps }: Omit<ScreenFrameProps, 'width'>) {
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the footer drops its inset while it is open.
  const coveredInset = Math.max(useSafeAreaInsets().bottom - spacing.md, 0);
  return (
    <ScreenFrame {...frameProps} width="form">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <PageColumn width="form" gap="md" style={styles.content}>
          {children}
        </PageColumn>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredInset }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter width="form">{footer}</ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { paddingTop: spacing.xxs, paddingBottom: spacing.lg },
});
