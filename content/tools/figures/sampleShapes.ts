import { compile } from 'mathjs/number';
import type { Axis, DiagramElement, Point } from '../sources/figureSchemas';

type Ellipse = Extract<DiagramElement, { shape: 'circle' | 'arc' }>;
type Curve = Extract<DiagramElement, { shape: 'curve' }>;

const ARC_SAMPLE_COUNT = 72;
const CURVE_SAMPLE_COUNT = 1440;
const CURVE_SAMPLE_STRIDE = 16;

function sampleRange(from: number, to: number, intervalCount: number): number[] {
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => from + ((to - from) * index) / intervalCount,
  );
}

function getEllipsePoint(ellipse: Ellipse, degrees: number): Point {
  const { center, radius, radiusY = radius } = ellipse;
  const radians = (degrees * Math.PI) / 180;
  return [center[0] + radius * Math.cos(radians), center[1] + radiusY * Math.sin(radians)];
}

/** Returns the polylines of `curve` that lie within `yAxis`. */
export function sampleCurve(curve: Curve, yAxis: Axis | undefined): Point[][] {
  const expression = compile(curve.expression);
  const { min = -Infinity, max = Infinity } = yAxis ?? {};
  const branches: Point[][] = [[]];
  for (const x of sampleRange(curve.from, curve.to, CURVE_SAMPLE_COUNT)) {
    const y = expression.evaluate({ x });
    if (Number.isFinite(y) && y >= min && y <= max) {
      branches[branches.length - 1].push([x, y]);
    } else {
      branches.push([]);
    }
  }
  // Dense samples locate the edges of the plot; a sparse subset is enough to draw between them.
  return branches
    .filter(branch => branch.length > 1)
    .map(branch =>
      branch.filter((_, index) => index % CURVE_SAMPLE_STRIDE === 0 || index === branch.length - 1),
    );
}

/** Returns points whose bounding box is that of `element`. */
export function getExtentPoints(element: DiagramElement, yAxis: Axis | undefined): Point[] {
  switch (element.shape) {
    case 'polygon':
    case 'line':
      return element.points;
    case 'circle':
      return [0, 90, 180, 270].map(degrees => getEllipsePoint(element, degrees));
    case 'arc':
      return sampleRange(element.from, element.to, ARC_SAMPLE_COUNT).map(degrees =>
        getEllipsePoint(element, degrees),
      );
    case 'curve':
      return sampleCurve(element, yAxis).flat();
    case 'angle':
      return [element.points[1]];
    case 'point':
    case 'label':
      return [element.at];
  }
}
