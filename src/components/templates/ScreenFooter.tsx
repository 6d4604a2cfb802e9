import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../../theme';
import { PageColumn, type PageWidth } from './PageColumn';

export function ScreenFooter({ width, children }: { width?: PageWidth; children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <PageColumn width={width} gap="sm">
        {children}
      </PageColumn>
    </View>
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
