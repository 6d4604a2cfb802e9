import type { ColorName } from '../../../src/theme/colors';
import type { Axis, Point } from '../sources/figureSchemas';
import type { Canvas } from './Canvas';
import { buildLinePath, formatTickValue, getTickValues } from './geometry';

export const PLOT_HEIGHT = 168;
const GRAPH_FONT_SIZE = 13;
export const SERIES_COLORS: ColorName[] = ['science', 'reading', 'math', 'english', 'text'];

const LEGEND_SWATCH_WIDTH = 26;
const LEGEND_ROW_HEIGHT = 18;
const LEGEND_ENTRY_GAP = 20;

/** Returns the position of `value` on `axis` as a fraction from 0 to 1. */
export function normalizeValue(value: number, axis: Axis): number {
  if (value < axis.min || value > axis.max) {
    throw new RangeError(`value ${value} is outside the axis range ${axis.min} to ${axis.max}`);
  }
  return (value - axis.min) / (axis.max - axis.min);
}

export function projectY(value: number, axis: Axis): number {
  return PLOT_HEIGHT * (1 - normalizeValue(value, axis));
}

export function drawGridLines(
  canvas: Canvas,
  axis: Axis,
  getLine: (value: number) => Point[],
): void {
  const buildGridPath = (step: number) =>
    getTickValues(axis, step)
      .map(value => buildLinePath(getLine(value)))
      .join('');
  if (axis.minorStep) {
    canvas.drawPath(buildGridPath(axis.minorStep), { stroke: 'border', strokeWidth: 0.7 });
  }
  canvas.drawPath(buildGridPath(axis.step), { stroke: 'borderStrong', strokeWidth: 0.4 });
}

export function drawHorizontalGrid(canvas: Canvas, yAxis: Axis, plotWidth: number): void {
  drawGridLines(canvas, yAxis, value => [
    [0, projectY(value, yAxis)],
    [plotWidth, projectY(value, yAxis)],
  ]);
}

export function drawVerticalAxis(
  canvas: Canvas,
  axis: Axis,
  x: number,
  side: 'left' | 'right',
): void {
  canvas.drawPath(`M${x} 0V${PLOT_HEIGHT}`, { stroke: 'borderStrong' });
  const style = { fontSize: GRAPH_FONT_SIZE, position: side };
  let maxTickWidth = 0;
  for (const value of getTickValues(axis)) {
    const text = formatTickValue(value, axis);
    canvas.drawLabel(text, [x, projectY(value, axis)], { ...style, color: 'textSecondary' });
    maxTickWidth = Math.max(maxTickWidth, canvas.measureLabel(text, GRAPH_FONT_SIZE).width);
  }
  if (axis.label) {
    const offset = (maxTickWidth + 10) * (side === 'left' ? -1 : 1);
    canvas.drawLabel(axis.label, [x + offset, PLOT_HEIGHT / 2], { ...style, isVertical: true });
  }
}

export function drawHorizontalAxis(
  canvas: Canvas,
  label: string | undefined,
  ticks: { x: number; text: string }[],
  plotWidth: number,
): void {
  canvas.drawPath(`M0 ${PLOT_HEIGHT}H${plotWidth}`, { stroke: 'borderStrong' });
  const style = { fontSize: GRAPH_FONT_SIZE, position: 'below' } as const;
  const maxTextWidth = ticks[1].x - ticks[0].x - 3;
  const isTooWide = (text: string) =>
    canvas.measureLabel(text, GRAPH_FONT_SIZE).width > maxTextWidth;
  const lineHeight = GRAPH_FONT_SIZE + 1;
  let maxLineCount = 1;
  for (const { x, text } of ticks) {
    const lines = isTooWide(text) ? text.split(' ') : [text];
    if (lines.some(isTooWide)) {
      throw new Error(`xAxis label "${text}" overlaps its neighbor; shorten it or use fewer ticks`);
    }
    lines.forEach((line, lineIndex) => {
      const y = PLOT_HEIGHT + lineIndex * lineHeight;
      canvas.drawLabel(line, [x, y], { ...style, color: 'textSecondary' });
    });
    maxLineCount = Math.max(maxLineCount, lines.length);
  }
  if (label) {
    canvas.drawLabel(label, [plotWidth / 2, PLOT_HEIGHT + maxLineCount * lineHeight + 5], style);
  }
}

/** Draws the names of `series` in wrapping rows above the plot. */
export function drawLegend(
  canvas: Canvas,
  series: { name?: string }[],
  plotWidth: number,
  drawSwatch: (seriesIndex: number, center: Point) => void,
): void {
  const entries = [];
  let x = 0;
  let rowIndex = 0;
  for (const [seriesIndex, { name }] of series.entries()) {
    if (name) {
      const width = LEGEND_SWATCH_WIDTH + canvas.measureLabel(name, GRAPH_FONT_SIZE).width;
      if (x > 0 && x + width > plotWidth) {
        x = 0;
        rowIndex += 1;
      }
      entries.push({ name, seriesIndex, x, rowIndex });
      x += width + LEGEND_ENTRY_GAP;
    }
  }
  const rowCount = rowIndex + 1;
  for (const entry of entries) {
    const y = (entry.rowIndex - rowCount) * LEGEND_ROW_HEIGHT;
    drawSwatch(entry.seriesIndex, [entry.x + LEGEND_SWATCH_WIDTH / 2, y]);
    canvas.drawLabel(entry.name, [entry.x + LEGEND_SWATCH_WIDTH, y], {
      fontSize: GRAPH_FONT_SIZE,
      position: 'right',
    });
  }
}
