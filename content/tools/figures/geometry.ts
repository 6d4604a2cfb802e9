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

export function buildEllipsePath([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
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
