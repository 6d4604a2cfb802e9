import { contentTypography } from '../../../src/theme/typography';
import type { ContentAssets, Figure } from '../../../src/types/content';
import { measureFormula } from '../../../src/utils/formulaLayout';
import type { ErrorCollector } from '../ErrorCollector';
import { drawFigure } from '../figures/drawFigure';
import type { Typesetter } from '../formulas/Typesetter';
import { assertFontCoverage, measureTextWidth } from '../serifFont';
import type { FigureSource, TableSource } from '../sources/figureSchemas';
import { applyCurlyQuotes, escapeBlockPrefix, FORMULA_PATTERN, validateMarkdown } from './markdown';

export interface CompileContext {
  typesetter: Typesetter;
  errors: ErrorCollector;
}

/** Header cells are semibold, which is wider than the measured regular weight. */
const BOLD_WIDTH_FACTOR = 1.08;

function compilePlainText(text: string): string {
  if (/[\\*^]|\$.*[a-z].*\$/.test(text)) {
    throw new Error(`expected plain text without Markdown or TeX, got "${text}"`);
  }
  assertFontCoverage(text);
  return applyCurlyQuotes(text);
}

/** Compiles the fields of one question, passage, lesson or card, and collects their assets. */
export class ItemCompiler {
  readonly assets: ContentAssets = { formulas: [], figures: {} };
  private readonly referencesByTex = new Map<string, string>();

  constructor(
    private readonly context: CompileContext,
    private readonly location: string,
  ) {}

  reportError(fieldName: string, message: string): void {
    this.context.errors.addError(`${this.location}: ${fieldName}`, message);
  }

  compileTitle(title: string): string {
    return this.captureErrors('title', () => compilePlainText(title)) ?? '';
  }

  /** Compiles Markdown blocks that embed each of `figures` once. */
  compileBlocks(
    fieldName: string,
    source: string,
    figures: Record<string, FigureSource> = {},
  ): string {
    for (const [figureId, figure] of Object.entries(figures)) {
      this.addFigure(figureId, figure);
    }
    return (
      this.captureErrors(fieldName, () => this.compileMarkdown(source, Object.keys(figures))) ?? ''
    );
  }

  compileInline(fieldName: string, source: string): string {
    return this.compileBlocks(fieldName, escapeBlockPrefix(source));
  }

  /** Adds `source` to the assets and returns `figureId`, or null if there is no figure. */
  addFigure(figureId: string, source: FigureSource | undefined): string | null {
    const figure = source && this.captureErrors(figureId, () => this.compileFigure(source));
    if (!figure) {
      return null;
    }
    this.assets.figures[figureId] = figure;
    return figureId;
  }

  private captureErrors<Result>(fieldName: string, operation: () => Result): Result | null {
    return this.context.errors.captureError(`${this.location}: ${fieldName}`, operation);
  }

  private compileMarkdown(source: string, figureIds: string[]): string {
    if (source.includes('`')) {
      throw new Error('backticks are reserved for compiled formulas');
    }
    const markdown = applyCurlyQuotes(
      source.replace(FORMULA_PATTERN, (_match, tex) => this.addFormula(tex)),
    );
    validateMarkdown(markdown, figureIds);
    return markdown;
  }

  /** Adds `tex` to the assets and returns the Markdown that refers to it. */
  private addFormula(tex: string): string {
    const reference =
      this.referencesByTex.get(tex) ??
      this.context.typesetter
        .typesetWrapped(tex)
        .map(formula => `\`${this.assets.formulas.push(formula) - 1}\``)
        .join(' ');
    this.referencesByTex.set(tex, reference);
    return reference;
  }

  private compileFigure(source: FigureSource): Figure {
    const heading = {
      label: source.label ? compilePlainText(source.label) : null,
      caption: source.caption ? compilePlainText(source.caption) : null,
    };
    if (source.type === 'table') {
      return { kind: 'table', ...heading, ...this.compileTable(source) };
    }
    return {
      kind: source.type === 'diagram' ? 'diagram' : 'graph',
      ...heading,
      description: source.description,
      ...drawFigure(source, this.context.typesetter),
    };
  }

  private compileTable(table: TableSource) {
    const columnCount = table.rows[0].length;
    const rows = table.rows.map((row, rowIndex) => {
      if (row.length !== columnCount) {
        throw new Error(`row ${rowIndex} must have ${columnCount} cells, got ${row.length}`);
      }
      return row.map(cell => this.compileMarkdown(escapeBlockPrefix(cell), []));
    });
    const minColumnWidths = rows[0].map((_, columnIndex) => {
      const words = rows.flatMap(row => row[columnIndex].split(' '));
      return Math.ceil(Math.max(...words.map(word => this.measureTableWord(word))));
    });
    return { rows, minColumnWidths };
  }

  private measureTableWord(word: string): number {
    // Splitting at backticks leaves text at even indexes and formula indexes at odd ones.
    return word
      .split('`')
      .map((part, index) =>
        index % 2 === 0
          ? measureTextWidth(part, contentTypography.tableFontSize) * BOLD_WIDTH_FACTOR
          : measureFormula(this.assets.formulas[Number(part)], contentTypography.tableFontSize)
              .width,
      )
      .reduce((sum, width) => sum + width, 0);
  }
}
