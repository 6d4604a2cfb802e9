import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '../atoms/Flex';
import { getLineHeight } from './textOptions';

/** Centers a bullet or number on the first line of the text of `fontSize` beside it. */
export function FirstLineMarker({ fontSize, children }: { fontSize: number; children: ReactNode }) {
  const minHeight = getLineHeight(fontSize * useWindowDimensions().fontScale);
  return (
    <Column justify="center" style={{ minHeight }}>
      {children}
    </Column>
  );
}
