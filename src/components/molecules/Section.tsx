import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../atoms/Flex';
import { SectionHeading } from './SectionHeading';

export function Section({
  children,
  ...headingProps
}: ComponentProps<typeof SectionHeading> & { children: ReactNode }) {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
