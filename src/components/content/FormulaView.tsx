import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import glyphPaths from '../../../content/dist/glyphs.json';
import { contentTypography, useColors, type ColorName } from '../../theme';
import type { Formula } from '../../types/content';
import { decodeFormulaLayout, measureFormula } from '../../utils/formulaLayout';

interface FormulaViewProps {
  formula: Formula;
  /** `fontSize` already includes the system's font scale. */
  fontSize: number;
  color: ColorName;
  isStruck: boolean;
}

/** Italic glyphs overhang their boxes by up to this many formula units. */
const OVERHANG = 40;
const STRIKE_LINE = { y: -290, height: 80 };

/** Draws a formula, padded so that centering it in a row puts it on the text's baseline. */
export const FormulaView = memo(({ formula, fontSize, color, isStruck }: FormulaViewProps) => {
  const colors = useColors();
  const box = {
    ...formula,
    width: formula.width + 2 * OVERHANG,
    ascent: formula.ascent + OVERHANG,
    descent: formula.descent + OVERHANG,
  };
  const { width, ascent, descent } = measureFormula(box, fontSize);
  const { glyphs, rules } = decodeFormulaLayout(formula);

  const excessAscent = ascent - descent - 2 * contentTypography.baselineOffsetEm * fontSize;
  const margins = {
    marginTop: Math.max(0, -excessAscent) + 2,
    marginBottom: Math.max(0, excessAscent) + 2,
  };
  const isTall = formula.descent > 400;

  return (
    <View testID="formula" style={[styles.formula, { width, height: ascent + descent }, margins]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-OVERHANG} ${-box.ascent} ${box.width} ${box.ascent + box.descent}`}
      >
        <G fill={colors[color]}>
          {glyphs.map(({ glyphIndex, transform }, index) => (
            <Path key={index} d={glyphPaths[glyphIndex]} transform={transform} />
          ))}
          {rules.map((rule, index) => (
            <Rect key={index} {...rule} />
          ))}
          {isStruck && !isTall && <Rect {...STRIKE_LINE} width={formula.width} />}
          {/* A level line would hide behind the bar of a fraction. */}
          {isStruck && isTall && (
            <Path
              d={`M0 ${formula.descent}L${formula.width} ${-formula.ascent}`}
              stroke={colors[color]}
              strokeWidth={STRIKE_LINE.height}
            />
          )}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ formula: { flexShrink: 1, maxWidth: '100%' } });
