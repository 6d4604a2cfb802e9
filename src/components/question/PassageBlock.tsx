import { memo } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { BlockView } from '../content/BlockView';
import { FirstLineMarker } from '../content/FirstLineMarker';
import type { Block } from '../content/parseMarkdown';
import type { TextOptions } from '../content/textOptions';

interface PassageBlockProps {
  block: Block;
  blockIndex: number;
  paragraphNumber: number | undefined;
  options: TextOptions;
  onLayout: (blockIndex: number, layout: LayoutRectangle) => void;
}

export const PassageBlock = memo(
  ({ block, blockIndex, paragraphNumber, options, onLayout }: PassageBlockProps) => (
    <Row
      gap="xs"
      align="flex-start"
      onLayout={event => onLayout(blockIndex, event.nativeEvent.layout)}
    >
      {paragraphNumber !== undefined && (
        <FirstLineMarker fontSize={options.fontSize}>
          <AppText
            variant="caption"
            font="semiBold"
            color="textSecondary"
            aria-label={`Paragraph ${paragraphNumber}`}
            style={styles.paragraphNumber}
          >
            {paragraphNumber}
          </AppText>
        </FirstLineMarker>
      )}
      <Column grows>
        <BlockView block={block} options={options} />
      </Column>
    </Row>
  ),
);

const styles = StyleSheet.create({ paragraphNumber: { minWidth: spacing.lg } });
