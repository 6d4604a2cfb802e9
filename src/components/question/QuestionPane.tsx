import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { PageColumn } from '../templates/PageColumn';

/** The scrolling column that holds a question's stem and choices, or its explanation. */
export function QuestionPane({ children }: { children: ReactNode }) {
  return (
    <ScrollView>
      <PageColumn gap="md" style={styles.column}>
        {children}
      </PageColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
