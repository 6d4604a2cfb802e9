import { svgPathBbox } from 'svg-path-bbox';
import type { ColorName } from '../../../src/theme/colors';
import { fonts } from '../../../src/theme/fonts';
import type { DrawingFigure } from '../../../src/types/content';
import { decodeFormulaLayout, measureFormula } from '../../../src/utils/formulaLayout';
import type { Typesetter } from '../formulas/Typesetter';
import { assertFontCoverage, measureTextWidth } from '../serifFont';
import type { LabelPosition, Point } from '../sources/figureSchemas';

export interface PathStyle {
  stroke?: ColorName;
  strokeWidth?: number;
  dashArray?: string;
  fill?: ColorName;
  fillOpacity?: number;
}

interface LabelStyle {
  fontSize: number;
  position?: LabelPosition;
  color?: ColorName;
  isVertical?: boolean;
}

const LABEL_GAP = 5;
const CANVAS_PADDING = 3;
const CAP_HEIGHT_EM = 0.68;
const DESCENDER_EM = 0.24;

function roundCoordinates(text: string): string {
  return text.replace(/-?\d+(\.\d+)?e-\d+|-?\d+\.\d+/g, value =>
    String(Number(Number(value).toFixed(1))),
  );
}

function formatAttributes(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');
}

function getDirection(position: LabelPosition): Point {
  return [
    Number(position.includes('right')) - Number(position.includes('left')),
    Number(position.includes('below')) - Number(position.includes('above')),
  ];
}

/** Accumulates SVG markup in points, with y pointing down, and the bounds of what it draws. */
export class Canvas {
  private markup = '';
  private readonly xValues: number[] = [];
  private readonly yValues: number[] = [];

  constructor(private readonly typesetter: Typesetter) {}

  drawPath(pathData: string, style: PathStyle): void {
    const roundedPathData = roundCoordinates(pathData);
    const [minX, minY, maxX, maxY] = svgPathBbox(roundedPathData);
    this.xValues.push(minX, maxX);
    this.yValues.push(minY, maxY);
    this.markup += `<path ${formatAttributes({
      d: roundedPathData,
      fill: style.fill && `{${style.fill}}`,
      'fill-opacity': style.fillOpacity,
      stroke: style.stroke && `{${style.stroke}}`,
      'stroke-width': style.strokeWidth,
      'stroke-dasharray': style.dashArray,
    })}/>`;
  }

  measureLabel(text: string, fontSize: number): { width: number; height: number } {
    return this.layOutLabel(text, fontSize);
  }

  /** Draws plain text, or one `$TeX$` formula, beside `anchor`. */
  drawLabel(text: string, anchor: Point, style: LabelStyle): void {
    const { fontSize, position = 'center', color = 'text', isVertical = false } = style;
    const label = this.layOutLabel(text, fontSize);
    const [width, height] = isVertical ? [label.height, label.width] : [label.width, label.height];
    const [directionX, directionY] = getDirection(position);
    const gap = directionX !== 0 && directionY !== 0 ? LABEL_GAP - 1 : LABEL_GAP + 1;
    const x = anchor[0] + directionX * (width / 2 + gap);
    const y = anchor[1] + directionY * (height / 2 + gap);
    const overhang = fontSize * DESCENDER_EM;
    this.xValues.push(x - width / 2 - overhang, x + width / 2 + overhang);
    this.yValues.push(y - height / 2 - overhang, y + height / 2 + overhang);
    const transform = roundCoordinates(`translate(${x} ${y})${isVertical ? ' rotate(-90)' : ''}`);
    this.markup += `<g transform="${transform}" fill="{${color}}">${label.markup}</g>`;
  }

  toDrawing(): Pick<DrawingFigure, 'viewBox' | 'markup'> {
    const x = Math.floor(Math.min(...this.xValues)) - CANVAS_PADDING;
    const y = Math.floor(Math.min(...this.yValues)) - CANVAS_PADDING;
    const width = Math.ceil(Math.max(...this.xValues)) + CANVAS_PADDING - x;
    const height = Math.ceil(Math.max(...this.yValues)) + CANVAS_PADDING - y;
    const defaults = `fill="none" stroke-linejoin="round" font-family="${fonts.serif}" text-anchor="middle"`;
    return { viewBox: { x, y, width, height }, markup: `<g ${defaults}>${this.markup}</g>` };
  }

  /** Returns the size of a label and its markup, centered on the origin. */
  private layOutLabel(text: string, fontSize: number) {
    const tex = /^\$(.+)\$$/.exec(text)?.[1];
    return tex ? this.layOutFormulaLabel(tex, fontSize) : this.layOutTextLabel(text, fontSize);
  }

  private layOutTextLabel(text: string, fontSize: number) {
    if (/[<>&{}\\*^_]|\$.*[a-z].*\$/.test(text)) {
      throw new Error(`label "${text}" must be text without <>&{}\\*^_, or one $TeX$ formula`);
    }
    assertFontCoverage(text);
    const height = fontSize * CAP_HEIGHT_EM;
    return {
      width: measureTextWidth(text, fontSize),
      height,
      markup: `<text y="${(height / 2).toFixed(1)}" font-size="${fontSize}">${text}</text>`,
    };
  }

  private layOutFormulaLabel(tex: string, fontSize: number) {
    const formula = this.typesetter.typesetLabel(tex);
    const { scale, width, ascent, descent } = measureFormula(formula, fontSize);
    const { glyphs, rules } = decodeFormulaLayout(formula);
    const shapes = [
      ...glyphs.map(glyph => `<path d="{${glyph.glyphIndex}}" transform="${glyph.transform}"/>`),
      ...rules.map(rule => `<rect ${formatAttributes(rule)}/>`),
    ];
    const offset = roundCoordinates(`translate(${-width / 2} ${(ascent - descent) / 2})`);
    return {
      width,
      height: ascent + descent,
      markup: `<g transform="${offset} scale(${scale.toFixed(5)})">${shapes.join('')}</g>`,
    };
  }
}
