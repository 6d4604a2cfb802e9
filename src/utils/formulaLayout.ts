import type { Formula } from '../types/content';

export const FORMULA_UNITS_PER_EM = 1000;

/** Enlarges the math font until its x-height matches the surrounding serif text. */
const FORMULA_FONT_SCALE = 1.08;

function parseTuples(encodedTuples: string): number[][] {
  if (encodedTuples === '') {
    return [];
  }
  return encodedTuples.split(',').map(tuple => tuple.split(' ').map(Number));
}

/** Decodes `formula` into SVG attributes, with y pointing down from the baseline. */
export function decodeFormulaLayout(formula: Formula) {
  return {
    glyphs: parseTuples(formula.glyphs).map(([glyphIndex, x, y, scale]) => ({
      glyphIndex,
      transform: `matrix(${scale} 0 0 ${-scale} ${x} ${-y})`,
    })),
    rules: parseTuples(formula.rules).map(([x, y, width, height]) => ({
      x,
      y: -y - height,
      width,
      height,
    })),
  };
}

/** Returns the extents of `formula` in points, beside text of `fontSize`. */
export function measureFormula(formula: Formula, fontSize: number) {
  const scale = (fontSize * FORMULA_FONT_SCALE) / FORMULA_UNITS_PER_EM;
  return {
    scale,
    width: formula.width * scale,
    ascent: formula.ascent * scale,
    descent: formula.descent * scale,
  };
}
