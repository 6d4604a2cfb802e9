import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createStylesHook, sizes, spacing, useBreakpoint } from '../../theme';
import type { Passage } from '../../types/content';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { parseMarkdown } from '../content/parseMarkdown';
import { PassageBlock } from './PassageBlock';
import { getPassageTextOptions, locateAnchor, numberParagraphs } from './passageLayout';

interface PassagePaneProps {
  passage: Passage;
  /** A line above the title, such as "Passage I · Questions 1–15". */
  overline?: string;
  activeAnchorId: string | null;
  /** The question number of each anchor. English passages show them. */
  questionNumbers: Record<string, number>;
  fontScale?: number;
  accessory?: ReactNode;
  hasGutter?: boolean;
}

/** The fraction of the pane that shows the text before the highlighted portion, as context. */
const CONTEXT_FRACTION = 0.3;
/** A shorter scroll would only cut the title in half. */
const MIN_SCROLL_OFFSET = 70;

/** A scrolling passage that keeps the active anchor in view. Key it by the passage's id. */
export const PassagePane = memo(
  ({
    passage,
    overline,
    activeAnchorId,
    questionNumbers,
    fontScale = 1,
    accessory,
    hasGutter = true,
  }: PassagePaneProps) => {
    const styles = useStyles();
    const { gutter, isWide } = useBreakpoint();
    const reducesMotion = useReducedMotion();
    const scrollView = useRef<ScrollView>(null);
    const paneHeight = useRef(0);
    const blockLayouts = useRef<LayoutRectangle[]>([]);

    const blocks = useMemo(() => parseMarkdown(passage.body), [passage]);
    const anchorLocation = useMemo(
      () => locateAnchor(blocks, activeAnchorId),
      [blocks, activeAnchorId],
    );
    const paragraphNumbers = ['english', 'reading'].includes(passage.subject)
      ? numberParagraphs(blocks)
      : [];
    const activeOptions = getPassageTextOptions(
      passage,
      activeAnchorId,
      questionNumbers,
      fontScale,
    );
    // Blocks without the active anchor keep the same options, so the next question skips them.
    const inactiveOptions = useMemo(
      () => getPassageTextOptions(passage, null, questionNumbers, fontScale),
      [fontScale, passage, questionNumbers],
    );

    // Nested `Text` reports no layout, so the anchor's position is estimated within its paragraph.
    const scrollToAnchor = useCallback(
      (animated: boolean) => {
        const layout = anchorLocation && blockLayouts.current[anchorLocation.blockIndex];
        if (layout) {
          const y =
            layout.y +
            layout.height * anchorLocation.fraction -
            paneHeight.current * CONTEXT_FRACTION;
          scrollView.current?.scrollTo({
            y: y < MIN_SCROLL_OFFSET ? 0 : y,
            animated,
          });
        }
      },
      [anchorLocation],
    );

    function recordPaneHeight(height: number) {
      const isFirstLayout = paneHeight.current === 0;
      paneHeight.current = height;
      if (isFirstLayout) {
        scrollToAnchor(false);
      }
    }

    const recordLayout = useStableCallback((blockIndex: number, layout: LayoutRectangle) => {
      blockLayouts.current[blockIndex] = layout;
      if (blockIndex === anchorLocation?.blockIndex) {
        scrollToAnchor(false);
      }
    });

    useEffect(() => scrollToAnchor(!reducesMotion), [reducesMotion, scrollToAnchor]);

    return (
      <ScrollView
        ref={scrollView}
        testID="passage"
        onLayout={event => recordPaneHeight(event.nativeEvent.layout.height)}
        style={styles.pane}
        contentContainerStyle={[styles.content, hasGutter && { paddingHorizontal: gutter }]}
      >
        <Row>
          <Column grows>
            {overline !== undefined && (
              <AppText variant="caption" font="semiBold" color={passage.subject}>
                {overline}
              </AppText>
            )}
            <AppText role="heading" variant={isWide ? 'title1' : 'heading'}>
              {passage.title}
            </AppText>
          </Column>
          {accessory}
        </Row>
        {blocks.map((block, index) => (
          <PassageBlock
            key={index}
            block={block}
            blockIndex={index}
            paragraphNumber={paragraphNumbers[index]}
            options={index === anchorLocation?.blockIndex ? activeOptions : inactiveOptions}
            onLayout={recordLayout}
          />
        ))}
      </ScrollView>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  pane: { flex: 1, backgroundColor: colors.surface },
  content: {
    width: '100%',
    maxWidth: sizes.maxReadingWidth + 2 * spacing.xl,
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
}));
