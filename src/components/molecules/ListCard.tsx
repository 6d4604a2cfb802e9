import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Separator } from '../atoms/Separator';
import { SurfaceCard } from '../atoms/SurfaceCard';

/** A card of rows with separators between them. */
export function ListCard({ children, ...viewProps }: ViewProps & { children: ReactNode }) {
  return (
    <SurfaceCard {...viewProps} style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0, paddingHorizontal: 14 } });
