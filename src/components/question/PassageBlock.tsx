import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { BlockView } from '../content/BlockView';
import type { Block } from '../content/parseMarkdown';
import { getLineHeight, type TextOptions } from '../content/textOptions';

interface PassageBlockProps {
  block: Block;
  paragraphNumber: number | undefined;
  options: TextOptions;
}

export const PassageBlock = memo(({ block, paragraphNumber, options }: PassageBlockProps) => (
  <Row gap="xs" align="flex-start">
    {paragraphNumber !== undefined && (
      <AppText
        variant="caption"
        font="semiBold"
        color="textSecondary"
        aria-label={`Paragraph ${paragraphNumber}`}
        style={[styles.paragraphNumber, { lineHeight: getLineHeight(options.fontSize) }]}
      >
        {paragraphNumber}
      </AppText>
    )}
    <Column grows>
      <BlockView block={block} options={options} />
    </Column>
  </Row>
));

const styles = StyleSheet.create({ paragraphNumber: { minWidth: spacing.lg, flexShrink: 0 } });
