import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../../theme';
import { FontScaleLimit } from '../atoms/FontScaleLimit';
import { PageColumn, type PageWidth } from './PageColumn';

/** A screen's main actions. It is offset by the keyboard's height, so they are never covered. */
export function ScreenFooter({ width, children }: { width?: PageWidth; children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.footer, { paddingBottom }]}
    >
      <PageColumn width={width} gap="sm">
        <FontScaleLimit>{children}</FontScaleLimit>
      </PageColumn>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
