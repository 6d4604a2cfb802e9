import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { TextTile } from '../atoms/TextTile';
import { FigureView } from './FigureView';
import { FirstLineMarker } from './FirstLineMarker';
import { Paragraph } from './Paragraph';
import type { Block, Span } from './parseMarkdown';
import { getSpanSpeech } from './speech';
import { type TextOptions } from './textOptions';

const DISPLAY_FORMULA_SCALE = 1.3;
/** The interface font has no Greek letters or mathematical symbols. */
const INTERFACE_FONT_PATTERN = /^[ -~\u00A0-\u017F‘’“”–—…]*$/;

function Heading({ spans, options }: { spans: Span[]; options: TextOptions }) {
  const text = getSpanSpeech(spans, options.assets);
  const isPlain = spans.every(
    span => span.kind === 'text' && span.anchorId === null && span.emphasis === 'none',
  );
  if (isPlain && INTERFACE_FONT_PATTERN.test(text)) {
    return (
      <AppText
        role="heading"
        variant={options.isCentered ? 'title2' : 'heading'}
        isCentered={options.isCentered}
      >
        {text}
      </AppText>
    );
  }
  return (
    <Paragraph
      spans={spans}
      options={{ ...options, isBold: true, fontSize: options.fontSize + 2 }}
    />
  );
}

export function BlockList({ blocks, options }: { blocks: Block[]; options: TextOptions }) {
  return (
    <Column gap="md">
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} options={options} />
      ))}
    </Column>
  );
}

export function BlockView({ block, options }: { block: Block; options: TextOptions }) {
  const styles = useStyles();
  switch (block.kind) {
    case 'paragraph': {
      const isDisplayFormula =
        options.isCentered && block.spans.length === 1 && block.spans[0].kind === 'formula';
      const fontSize = options.fontSize * (isDisplayFormula ? DISPLAY_FORMULA_SCALE : 1);
      return <Paragraph spans={block.spans} options={{ ...options, fontSize }} />;
    }
    case 'heading':
      return <Heading spans={block.spans} options={options} />;
    case 'figure':
      return <FigureView figure={options.assets.figures[block.figureId]} assets={options.assets} />;
    case 'quote':
      return (
        <View style={styles.quote}>
          <BlockList
            blocks={block.blocks}
            options={{ ...options, fontSize: options.fontSize - 1 }}
          />
        </View>
      );
    case 'list':
      return (
        <Column gap={block.isOrdered ? 'md' : 'xs'}>
          {block.items.map((itemBlocks, index) => (
            <Row key={index} align="flex-start">
              <FirstLineMarker fontSize={options.fontSize}>
                {block.isOrdered ? (
                  <TextTile
                    text={index + 1}
                    tone="accentLight"
                    size={24}
                    variant="caption"
                    isRound
                  />
                ) : (
                  <View style={styles.bullet} />
                )}
              </FirstLineMarker>
              <Column grows>
                <BlockList blocks={itemBlocks} options={{ ...options, isCentered: false }} />
              </Column>
            </Row>
          ))}
        </Column>
      );
  }
}

const useStyles = createStylesHook(colors => ({
  quote: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
  bullet: {
    width: 5,
    height: 5,
    marginHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
}));
