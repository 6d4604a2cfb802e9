import { Fragment } from 'react';
import { StyleSheet, Text, useWindowDimensions, View, type TextStyle } from 'react-native';
import { contentTypography, fonts, spacing, TONES, useColors, type Colors } from '../../theme';
import { FormulaView } from './FormulaView';
import type { Span } from './parseMarkdown';
import { getSpanSpeech } from './speech';
import { getLineHeight, type AnchorOptions, type TextOptions } from './textOptions';

interface ParagraphProps {
  spans: Span[];
  options: TextOptions;
}

const EMPHASIS_FONTS = { none: fonts.serif, italic: fonts.serifItalic, bold: fonts.serifBold };
const NO_BREAK_SPACE = '\u00A0';
const MARKER_PADDING = NO_BREAK_SPACE.repeat(2);

function getSpanStyle(
  { emphasis, anchorId }: Span,
  options: TextOptions,
  colors: Colors,
): TextStyle {
  const isUnderlined = anchorId !== null && options.anchors.underlinesAll;
  const isHighlighted = anchorId !== null && anchorId === options.anchors.activeAnchorId;
  return {
    fontFamily: EMPHASIS_FONTS[options.isBold ? 'bold' : emphasis],
    fontSize: options.fontSize,
    lineHeight: getLineHeight(options.fontSize),
    color: colors[options.color],
    ...(isUnderlined && { textDecorationLine: 'underline' }),
    ...(options.isStruck && { textDecorationLine: 'line-through' }),
    ...(isHighlighted && { backgroundColor: colors.highlight }),
  };
}

/** A question number is nested text, because Android applies the font scale twice to an inline view. */
function getMarkerStyle({ anchorId }: Span, options: TextOptions, colors: Colors): TextStyle {
  const { fill, content } =
    TONES[anchorId === options.anchors.activeAnchorId ? 'selected' : 'neutral'];
  return {
    fontFamily: fonts.bold,
    fontSize: options.fontSize * 0.8,
    color: colors[content],
    backgroundColor: colors[fill],
    borderRadius: spacing.xs,
  };
}

function getAnchorName(anchorId: string, anchors: AnchorOptions): string | null {
  if (anchorId in anchors.questionNumbers) {
    return `question ${anchors.questionNumbers[anchorId]}`;
  }
  if (anchorId === anchors.activeAnchorId) {
    return 'highlighted';
  }
  return anchors.underlinesAll ? 'underlined' : null;
}

/** Splits `spans` into lines at hard breaks, and each line into words that must stay together. */
function splitIntoWords(spans: Span[]): Span[][][] {
  const lines: Span[][][] = [[[]]];
  for (const span of spans) {
    const pieces =
      span.kind === 'text'
        ? span.text
            .split(/([ \n])/)
            .filter(Boolean)
            .map(text => ({ ...span, text }))
        : [span];
    for (const piece of pieces) {
      const words = lines[lines.length - 1];
      const text = piece.kind === 'text' ? piece.text : null;
      if (text === '\n') {
        lines.push([[]]);
      } else if (text === ' ') {
        words.push([]);
      } else {
        words[words.length - 1].push(piece);
      }
    }
  }
  return lines;
}

function Spans({ spans, options }: ParagraphProps) {
  const colors = useColors();
  return spans.map((span, index) => {
    if (span.kind === 'text') {
      return (
        <Text key={index} style={getSpanStyle(span, options, colors)}>
          {span.text}
        </Text>
      );
    }
    if (span.kind === 'formula') {
      return (
        <FormulaView
          key={index}
          formula={options.assets.formulas[span.formulaIndex]}
          fontSize={options.fontSize}
          color={options.color}
          isStruck={options.isStruck}
        />
      );
    }
    const questionNumber = options.anchors.questionNumbers[span.anchorId ?? ''];
    return (
      questionNumber !== undefined && (
        <Fragment key={index}>
          <Text
            style={getMarkerStyle(span, options, colors)}
          >{`${MARKER_PADDING}${questionNumber}${MARKER_PADDING}`}</Text>
          {NO_BREAK_SPACE}
        </Fragment>
      )
    );
  });
}

export function Paragraph({ spans, options }: ParagraphProps) {
  const { fontScale } = useWindowDimensions();
  const speech = getSpanSpeech(spans, options.assets, anchorId =>
    getAnchorName(anchorId, options.anchors),
  );

  if (!spans.some(span => span.kind === 'formula')) {
    return (
      <Text
        aria-label={speech}
        style={[
          { fontSize: options.fontSize, lineHeight: getLineHeight(options.fontSize) },
          styles.text,
          options.isCentered && styles.centeredText,
        ]}
      >
        <Spans spans={spans} options={options} />
      </Text>
    );
  }

  // A tall formula inside `Text` overlaps the next line, so these words wrap in a flex row.
  const lineStyle = [
    styles.line,
    {
      columnGap: options.fontSize * fontScale * contentTypography.wordSpacingEm,
      minHeight: getLineHeight(options.fontSize * fontScale),
    },
    options.isCentered && styles.centeredLine,
  ];
  return (
    <View accessible aria-label={speech}>
      {splitIntoWords(spans).map((words, lineIndex) => (
        <View key={lineIndex} style={lineStyle}>
          {words.map((word, wordIndex) =>
            word.length === 1 ? (
              <Spans key={wordIndex} spans={word} options={options} />
            ) : (
              <View key={wordIndex} style={styles.word}>
                <Spans spans={word} options={options} />
              </View>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.serif },
  centeredText: { textAlign: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  centeredLine: { justifyContent: 'center' },
  word: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
