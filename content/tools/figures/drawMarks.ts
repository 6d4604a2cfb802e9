import type { ColorName } from '../../../src/theme/colors';
import type { Point } from '../sources/figureSchemas';
import type { Canvas } from './Canvas';
import { buildLinePath, buildPolygonPath, getHeading, offsetPoint } from './geometry';

export const DIAGRAM_FONT_SIZE = 15;

const MARK_STYLE = { stroke: 'text', strokeWidth: 1.1 } as const;
const ANGLE_RADIUS = 17;
const RIGHT_ANGLE_SIZE = 10;
const MAX_ANGLE_LABEL_DISTANCE = 80;

export function drawArrowhead(canvas: Canvas, tail: Point, tip: Point, color: ColorName): void {
  const heading = getHeading(tip, tail);
  const apex = offsetPoint(tip, heading, -2);
  const corners = [offsetPoint(apex, heading - 0.4, 9), offsetPoint(apex, heading + 0.4, 9)];
  canvas.drawPath(buildPolygonPath([apex, ...corners]), { fill: color });
}

/** Draws congruence ticks across the midpoint of the segment from `start` to `end`. */
export function drawCongruenceTicks(
  canvas: Canvas,
  start: Point,
  end: Point,
  tickCount: number,
): void {
  const heading = getHeading(start, end);
  const midpoint: Point = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  for (let index = 0; index < tickCount; index += 1) {
    const center = offsetPoint(midpoint, heading, (index - (tickCount - 1) / 2) * 4);
    const tickEnds = [-5, 5].map(distance => offsetPoint(center, heading + Math.PI / 2, distance));
    canvas.drawPath(buildLinePath(tickEnds), MARK_STYLE);
  }
}

export function drawRightAngle(canvas: Canvas, [first, vertex, second]: Point[]): void {
  const secondHeading = getHeading(vertex, second);
  const start = offsetPoint(vertex, getHeading(vertex, first), RIGHT_ANGLE_SIZE);
  const corner = offsetPoint(start, secondHeading, RIGHT_ANGLE_SIZE);
  const end = offsetPoint(vertex, secondHeading, RIGHT_ANGLE_SIZE);
  canvas.drawPath(buildLinePath([start, corner, end]), MARK_STYLE);
}

/** Marks the angle of at most 180° at `vertex`, with `text` on its bisector. */
export function drawAngle(canvas: Canvas, [first, vertex, second]: Point[], text?: string): void {
  const startHeading = getHeading(vertex, first);
  const difference = getHeading(vertex, second) - startHeading;
  const sweep = Math.atan2(Math.sin(difference), Math.cos(difference));
  const start = offsetPoint(vertex, startHeading, ANGLE_RADIUS).join(' ');
  const end = offsetPoint(vertex, startHeading + sweep, ANGLE_RADIUS).join(' ');
  canvas.drawPath(
    `M${start}A${ANGLE_RADIUS} ${ANGLE_RADIUS} 0 0 ${Number(sweep > 0)} ${end}`,
    MARK_STYLE,
  );
  if (!text) {
    return;
  }

  // The label moves outward until it clears both the arc and the two rays.
  const bisector = startHeading + sweep / 2;
  const { width, height } = canvas.measureLabel(text, DIAGRAM_FONT_SIZE);
  const getHalfExtent = (heading: number) =>
    (Math.abs(Math.cos(heading)) * width + Math.abs(Math.sin(heading)) * height) / 2;
  const rayClearances = [startHeading, startHeading + sweep].map(
    heading => (getHalfExtent(heading + Math.PI / 2) + 2) / Math.sin(Math.abs(sweep) / 2),
  );
  const distance = Math.max(ANGLE_RADIUS + 3 + getHalfExtent(bisector), ...rayClearances);
  const center = offsetPoint(vertex, bisector, Math.min(distance, MAX_ANGLE_LABEL_DISTANCE));
  canvas.drawLabel(text, center, { fontSize: DIAGRAM_FONT_SIZE });
}
