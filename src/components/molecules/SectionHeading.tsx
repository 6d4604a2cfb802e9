import type { ReactNode } from 'react';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  detail?: string;
  accessory?: ReactNode;
}

const TITLE_STYLE = { flexShrink: 1 };

export function SectionHeading({ title, subtitle, detail, accessory }: SectionHeadingProps) {
  return (
    <Row justify="space-between" wraps>
      <Column style={TITLE_STYLE}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {detail !== undefined && (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      )}
      {accessory}
    </Row>
  );
}
