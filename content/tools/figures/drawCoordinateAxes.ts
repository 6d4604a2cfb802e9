import type { Axis, DiagramSource, Point } from '../sources/figureSchemas';
import type { Canvas } from './Canvas';
import { drawArrowhead } from './drawMarks';
import { buildLinePath, formatTickValue, getHeading, getTickValues, offsetPoint } from './geometry';

/** Maps a diagram's own coordinates to canvas points. */
export type Projection = (point: Point) => Point;

const AXIS_OVERHANG = 11;
const TICK_STYLE = { fontSize: 12, color: 'textSecondary' } as const;

function drawAxisLine(canvas: Canvas, start: Point, end: Point): Point {
  const tip = offsetPoint(end, getHeading(start, end), AXIS_OVERHANG);
  canvas.drawPath(buildLinePath([start, tip]), { stroke: 'textSecondary', strokeWidth: 1.2 });
  drawArrowhead(canvas, start, tip, 'textSecondary');
  return tip;
}

function drawNumberLine(canvas: Canvas, axis: Axis, project: Projection): void {
  const start = project([axis.min, 0]);
  const end = project([axis.max, 0]);
  drawAxisLine(canvas, start, end);
  drawAxisLine(canvas, end, start);
  for (const value of getTickValues(axis)) {
    const [x, y] = project([value, 0]);
    canvas.drawPath(`M${x} ${y - 4}v8`, { stroke: 'textSecondary' });
    canvas.drawLabel(formatTickValue(value, axis), [x, y + 4], {
      ...TICK_STYLE,
      position: 'below',
    });
  }
  if (axis.label) {
    canvas.drawLabel(axis.label, [(start[0] + end[0]) / 2, start[1] + 34], { fontSize: 13 });
  }
}

function drawGrid(canvas: Canvas, xAxis: Axis, yAxis: Axis, project: Projection): void {
  const lines = [
    ...getTickValues(xAxis, xAxis.minorStep, 0).map(x => [
      project([x, yAxis.min]),
      project([x, yAxis.max]),
    ]),
    ...getTickValues(yAxis, yAxis.minorStep, 0).map(y => [
      project([xAxis.min, y]),
      project([xAxis.max, y]),
    ]),
  ];
  canvas.drawPath(lines.map(buildLinePath).join(''), { stroke: 'borderStrong', strokeWidth: 0.35 });
  for (const x of getTickValues(xAxis, xAxis.step, 0).filter(value => value !== 0)) {
    canvas.drawLabel(formatTickValue(x, xAxis), project([x, 0]), {
      ...TICK_STYLE,
      position: 'below',
    });
  }
  for (const y of getTickValues(yAxis, yAxis.step, 0).filter(value => value !== 0)) {
    canvas.drawLabel(formatTickValue(y, yAxis), project([0, y]), {
      ...TICK_STYLE,
      position: 'left',
    });
  }
}

/** Draws a coordinate plane for two axes, a number line for `xAxis` alone, or nothing. */
export function drawCoordinateAxes(
  canvas: Canvas,
  diagram: DiagramSource,
  project: Projection,
): void {
  const { xAxis, yAxis } = diagram;
  if (!xAxis) {
    return;
  }
  if (!yAxis) {
    drawNumberLine(canvas, xAxis, project);
    return;
  }
  if ([xAxis, yAxis].some(axis => axis.min > 0 || axis.max < 0)) {
    throw new RangeError('xAxis and yAxis of a diagram must include 0; use a line-graph otherwise');
  }
  if (!diagram.hidesGrid) {
    drawGrid(canvas, xAxis, yAxis, project);
  }
  const xTip = drawAxisLine(canvas, project([xAxis.min, 0]), project([xAxis.max, 0]));
  const yTip = drawAxisLine(canvas, project([0, yAxis.min]), project([0, yAxis.max]));
  canvas.drawLabel(xAxis.label ?? '$x$', xTip, { fontSize: 14, position: 'right' });
  canvas.drawLabel(yAxis.label ?? '$y$', yTip, { fontSize: 14, position: 'above' });
}
