import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Flex';
import { spacing } from '../../../../theme';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" style={styles.group}>
      <AppText role="heading" variant="label" font="semiBold" color="textSecondary">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ group: { marginTop: spacing.xs } });
