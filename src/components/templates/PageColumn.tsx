import { StyleSheet } from 'react-native';
import { sizes, useBreakpoint } from '../../theme';
import { Column, type FlexProps } from '../atoms/Flex';

const MAX_WIDTHS = {
  form: sizes.maxFormWidth,
  reading: sizes.maxReadingWidth,
  page: sizes.maxPageWidth,
};

export type PageWidth = keyof typeof MAX_WIDTHS | 'full';

/** Centers its children between the gutters, up to a maximum width. */
export function PageColumn({
  width = 'reading',
  style,
  ...flexProps
}: FlexProps & { width?: PageWidth }) {
  const { gutter } = useBreakpoint();
  const maxWidth = width === 'full' ? undefined : MAX_WIDTHS[width] + 2 * gutter;
  return (
    <Column
      {...flexProps}
      style={[styles.column, { maxWidth, paddingHorizontal: gutter }, style]}
    />
  );
}

const styles = StyleSheet.create({ column: { width: '100%', alignSelf: 'center' } });
