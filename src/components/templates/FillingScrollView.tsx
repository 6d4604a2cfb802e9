import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Fills its parent, and scrolls only when large text makes its content taller than that. */
export function FillingScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
