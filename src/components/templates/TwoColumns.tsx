import type { ReactNode } from 'react';
import { useBreakpoint } from '../../theme';
import { Column, Row } from '../atoms/Flex';

/** Two groups of cards: side by side on a tablet, stacked on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isMedium } = useBreakpoint();
  if (!isMedium) {
    return (
      <Column gap="md">
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      <Column gap="md" grows>
        {first}
      </Column>
      <Column gap="md" grows>
        {second}
      </Column>
    </Row>
  );
}
