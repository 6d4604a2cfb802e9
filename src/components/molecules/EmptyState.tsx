import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <Column align="center">{illustration}</Column>
      <Column gap="sm">
        <AppText variant="title2" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
});
