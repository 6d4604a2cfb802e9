import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { contentTypography, useColors } from '../../theme';
import { FormulaView } from './FormulaView';
import type { Span } from './parseMarkdown';
import { getMarkerStyle, getParagraphStyle, getSpanStyle } from './spanStyles';
import { getSpanSpeech } from './speech';
import { splitIntoWords } from './splitIntoWords';
import { getLineHeight, type AnchorOptions, type TextOptions } from './textOptions';

interface ParagraphProps {
  spans: Span[];
  options: TextOptions;
  /** What a screen reader says before the text, such as the headers of a table cell. */
  speechPrefix?: string;
}

/** `options.fontSize` already includes the system's font scale. */
interface LayoutProps {
  spans: Span[];
  options: TextOptions;
  speech: string;
}

const NO_BREAK_SPACE = '\u00A0';
const MARKER_PADDING = NO_BREAK_SPACE.repeat(2);

function getAnchorName(anchorId: string, anchors: AnchorOptions): string | null {
  if (anchorId in anchors.questionNumbers) {
    return `question ${anchors.questionNumbers[anchorId]}`;
  }
  if (anchorId === anchors.activeAnchorId) {
    return 'highlighted';
  }
  return anchors.underlinesAll ? 'underlined' : null;
}

/** A question number is text, because Android applies the font scale twice to an inline view. */
function QuestionMarker({ span, options }: { span: Span; options: TextOptions }) {
  const colors = useColors();
  const questionNumber = options.anchors.questionNumbers[span.anchorId ?? ''];
  return (
    questionNumber !== undefined && (
      <Text allowFontScaling={false}>
        <Text style={getMarkerStyle(span, options, colors)}>
          {`${MARKER_PADDING}${questionNumber}${MARKER_PADDING}`}
        </Text>
        {NO_BREAK_SPACE}
      </Text>
    )
  );
}

function TextLayout({ spans, options, speech }: LayoutProps) {
  const colors = useColors();

  function renderSpan(span: Span, index: number) {
    if (span.kind !== 'text') {
      return <QuestionMarker key={index} span={span} options={options} />;
    }
    const style = getSpanStyle(span, options, colors);
    return style ? (
      <Text key={index} style={style}>
        {span.text}
      </Text>
    ) : (
      span.text
    );
  }

  return (
    <Text
      allowFontScaling={false}
      aria-label={speech}
      style={[getParagraphStyle(options, colors), options.isCentered && styles.centeredText]}
    >
      {spans.map(renderSpan)}
    </Text>
  );
}

/** A tall formula inside `Text` overlaps the next line, so these words wrap in a flex row. */
function FormulaLayout({ spans, options, speech }: LayoutProps) {
  const colors = useColors();
  const wordStyle = getParagraphStyle(options, colors);
  const lineStyle = [
    styles.line,
    {
      columnGap: options.fontSize * contentTypography.wordSpacingEm,
      minHeight: getLineHeight(options.fontSize),
    },
    options.isCentered && styles.centeredLine,
  ];

  function renderSpan(span: Span, index: number) {
    switch (span.kind) {
      case 'text':
        return (
          <Text
            key={index}
            allowFontScaling={false}
            style={[wordStyle, getSpanStyle(span, options, colors)]}
          >
            {span.text}
          </Text>
        );
      case 'formula':
        return (
          <FormulaView
            key={index}
            formula={options.assets.formulas[span.formulaIndex]}
            fontSize={options.fontSize}
            color={options.color}
            isStruck={options.isStruck}
          />
        );
      case 'anchorStart':
        return <QuestionMarker key={index} span={span} options={options} />;
    }
  }

  return (
    <View accessible aria-label={speech}>
      {splitIntoWords(spans).map((words, lineIndex) => (
        <View key={lineIndex} style={lineStyle}>
          {words.map((word, wordIndex) =>
            word.length === 1 ? (
              renderSpan(word[0], wordIndex)
            ) : (
              <View key={wordIndex} style={styles.word}>
                {word.map(renderSpan)}
              </View>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

export function Paragraph({ spans, options, speechPrefix = '' }: ParagraphProps) {
  // Android 14 scales text non-linearly, so text and formulas match only if both are scaled here.
  const fontSize = options.fontSize * useWindowDimensions().fontScale;
  const speech = getSpanSpeech(spans, options.assets, anchorId =>
    getAnchorName(anchorId, options.anchors),
  );
  const Layout = spans.some(span => span.kind === 'formula') ? FormulaLayout : TextLayout;
  return <Layout spans={spans} options={{ ...options, fontSize }} speech={speechPrefix + speech} />;
}

const styles = StyleSheet.create({
  centeredText: { textAlign: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  centeredLine: { justifyContent: 'center' },
  word: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
