import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InertView } from '../atoms/InertView';

interface PagerProps {
  pages: { key: string; content: ReactNode }[];
  currentKey: string;
}

/** Shows the page with `currentKey`. The others are laid out off screen, ready to replace it. */
export function Pager({ pages, currentKey }: PagerProps) {
  return (
    <View style={styles.viewport}>
      {pages.map(({ key, content }) => (
        <InertView
          key={key}
          isInert={key !== currentKey}
          style={[StyleSheet.absoluteFill, key !== currentKey && styles.offScreen]}
        >
          {content}
        </InertView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  offScreen: { transform: [{ translateX: '-100%' }] },
});
