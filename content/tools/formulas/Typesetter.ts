import type { Formula } from '../../../src/types/content';
import { FORMULA_UNITS_PER_EM } from '../../../src/utils/formulaLayout';
import { flattenSvg } from './flattenSvg';
import { convertTexToSvg } from './mathjax';
import { ADDITIVE_OPERATORS, RELATIONS, splitTex } from './splitTex';

/** The width of a choice's text on a 320-point screen. */
const WRAP_WIDTH_EM = 10;
/** The app shrinks a formula to its container; beyond this width it would be hard to read. */
const MAX_WIDTH_EM = 15;

/** Typesets TeX against one glyph table, which grows as formulas use new glyphs. */
export class Typesetter {
  private readonly glyphIndexes = new Map<string, number>();
  private readonly formulas = new Map<string, Omit<Formula, 'speech'>>();

  constructor(private readonly getSpeech: (tex: string) => string) {}

  getGlyphPaths(): string[] {
    return [...this.glyphIndexes.keys()];
  }

  /** Typesets `tex` as one formula without speech, for a label inside a described figure. */
  typesetLabel(tex: string): Formula {
    return { ...this.layOutFormula(tex), speech: '' };
  }

  /** Typesets `tex` as consecutive formulas, so that a long equation can wrap between them. */
  typesetWrapped(tex: string): Formula[] {
    return [tex]
      .flatMap(segment => this.splitIfWide(segment, RELATIONS))
      .flatMap(segment => this.splitIfWide(segment, ADDITIVE_OPERATORS))
      .map((segment, index) => {
        const widthEm = this.measureWidthEm(segment);
        if (widthEm > MAX_WIDTH_EM) {
          throw new Error(
            `formula "${segment}" is ${widthEm.toFixed(1)} em wide, above the limit of ${MAX_WIDTH_EM}; split it`,
          );
        }
        // The first segment speaks the whole formula, because a segment alone misreads its sign.
        return { ...this.layOutFormula(segment), speech: index === 0 ? this.getSpeech(tex) : '' };
      });
  }

  private splitIfWide(tex: string, operators: string[]): string[] {
    return this.measureWidthEm(tex) > WRAP_WIDTH_EM ? splitTex(tex, operators) : [tex];
  }

  private measureWidthEm(tex: string): number {
    return this.layOutFormula(tex).width / FORMULA_UNITS_PER_EM;
  }

  private getGlyphIndex(pathData: string): number {
    const glyphIndex = this.glyphIndexes.get(pathData) ?? this.glyphIndexes.size;
    this.glyphIndexes.set(pathData, glyphIndex);
    return glyphIndex;
  }

  private layOutFormula(tex: string): Omit<Formula, 'speech'> {
    const cachedFormula = this.formulas.get(tex);
    if (cachedFormula) {
      return cachedFormula;
    }
    if (/(?<!\\)%/.test(tex)) {
      throw new Error(`formula "${tex}" has an unescaped %, which starts a TeX comment`);
    }
    const geometry = flattenSvg(convertTexToSvg(tex));
    const formula = {
      ...geometry,
      glyphs: geometry.glyphs
        .map(({ pathData, x, y, scale }) => `${this.getGlyphIndex(pathData)} ${x} ${y} ${scale}`)
        .join(','),
      rules: geometry.rules.map(rule => rule.join(' ')).join(','),
    };
    this.formulas.set(tex, formula);
    return formula;
  }
}
