import type { Axis, Point } from '../sources/figureSchemas';

export function buildLinePath(points: Point[]): string {
  return `M${points.map(point => point.join(' ')).join('L')}`;
}

export function buildPolygonPath(points: Point[]): string {
  return `${buildLinePath(points)}Z`;
}

export function buildRectanglePath([x, y]: Point, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/**
 * Returns a counterclockwise arc in pieces of at most 90°. SVG derives an arc's center from its end
 * points, so rounding them would visibly distort a single piece of about 180°.
 */
export function buildEllipticalArcPath(
  [x, y]: Point,
  [radiusX, radiusY]: number[],
  startDegrees: number,
  sweepDegrees: number,
): string {
  const pieceCount = Math.ceil(sweepDegrees / 90);
  const points = Array.from({ length: pieceCount + 1 }, (_, index) => {
    const radians = ((startDegrees + (sweepDegrees * index) / pieceCount) * Math.PI) / 180;
    return `${x + radiusX * Math.cos(radians)} ${y - radiusY * Math.sin(radians)}`;
  });
  return `M${points.join(`A${radiusX} ${radiusY} 0 0 0 `)}`;
}

export function buildEllipsePath(center: Point, radiusX: number, radiusY = radiusX): string {
  return `${buildEllipticalArcPath(center, [radiusX, radiusY], 0, 360)}Z`;
}

/** Returns the direction from `start` to `end` in radians. */
export function getHeading(start: Point, end: Point): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

export function offsetPoint([x, y]: Point, heading: number, distance: number): Point {
  return [x + Math.cos(heading) * distance, y + Math.sin(heading) * distance];
}

/** Returns `origin` plus each multiple of `step` that lies on `axis`. */
export function getTickValues(axis: Axis, step = axis.step, origin = axis.min): number[] {
  const tolerance = 1e-9;
  const firstIndex = Math.ceil((axis.min - origin) / step - tolerance);
  const lastIndex = Math.floor((axis.max - origin) / step + tolerance);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number((origin + (firstIndex + index) * step).toFixed(9)),
  );
}

export function formatTickValue(value: number, axis: Axis): string {
  const fractionDigitCount = Math.max(
    ...[axis.step, value].map(number => String(number).split('.')[1]?.length ?? 0),
  );
  const magnitude = Math.abs(value).toLocaleString('en-US', {
    minimumFractionDigits: fractionDigitCount,
    useGrouping: axis.max >= 10000,
  });
  return value < 0 ? `−${magnitude}` : magnitude;
}
