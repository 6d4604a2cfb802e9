import { curveMonotoneX, line } from 'd3-shape';
import type { LineGraphSource, Point } from '../sources/figureSchemas';
import type { Canvas } from './Canvas';
import {
  buildEllipsePath,
  buildLinePath,
  buildPolygonPath,
  formatTickValue,
  getTickValues,
  offsetPoint,
} from './geometry';
import {
  drawGridLines,
  drawHorizontalAxis,
  drawHorizontalGrid,
  drawLegend,
  drawVerticalAxis,
  normalizeValue,
  PLOT_HEIGHT,
  projectY,
  SERIES_COLORS,
} from './graphFrame';

type SeriesStyle = LineGraphSource['series'][number]['style'];

// Series differ in dash and marker as well as color, so a graph reads without color vision.
const DASH_ARRAYS = [undefined, '7 4', '2 3', '9 3 2 3', '13 4'];
const MARKER_BUILDERS: ((center: Point) => string)[] = [
  center => buildEllipsePath(center, 3.4),
  center => buildRegularPolygonPath(center, 4, 0),
  center => buildRegularPolygonPath(center, 3, -Math.PI / 2),
  center => buildRegularPolygonPath(center, 4, Math.PI / 4),
  center => buildRegularPolygonPath(center, 3, Math.PI / 2),
];

function buildRegularPolygonPath(center: Point, sideCount: number, rotation: number): string {
  return buildPolygonPath(
    Array.from({ length: sideCount }, (_, index) =>
      offsetPoint(center, rotation + (2 * Math.PI * index) / sideCount, 4.6),
    ),
  );
}

function drawSeries(
  canvas: Canvas,
  seriesIndex: number,
  style: SeriesStyle,
  points: Point[],
  markerPoints: Point[],
): void {
  const color = SERIES_COLORS[seriesIndex];
  if (style !== 'scatter') {
    const pathData =
      style === 'curve' ? line().curve(curveMonotoneX)(points) : buildLinePath(points);
    canvas.drawPath(pathData ?? '', {
      stroke: color,
      strokeWidth: 1.8,
      dashArray: DASH_ARRAYS[seriesIndex],
    });
  }
  if (style !== 'curve') {
    canvas.drawPath(markerPoints.map(MARKER_BUILDERS[seriesIndex]).join(''), { fill: color });
  }
}

export function drawLineGraph(canvas: Canvas, graph: LineGraphSource): void {
  const { xAxis, yAxis, rightAxis } = graph;
  const plotWidth = rightAxis ? 236 : 272;
  const projectX = (value: number) => plotWidth * normalizeValue(value, xAxis);
  const xTicks = getTickValues(xAxis).map(value => ({
    x: projectX(value),
    text: formatTickValue(value, xAxis),
  }));

  drawGridLines(canvas, xAxis, value => [
    [projectX(value), 0],
    [projectX(value), PLOT_HEIGHT],
  ]);
  drawHorizontalGrid(canvas, yAxis, plotWidth);
  drawHorizontalAxis(canvas, xAxis.label, xTicks, plotWidth);
  drawVerticalAxis(canvas, yAxis, 0, 'left');
  if (rightAxis) {
    drawVerticalAxis(canvas, rightAxis, plotWidth, 'right');
  }

  graph.series.forEach((series, seriesIndex) => {
    const valueAxis = series.usesRightAxis ? rightAxis : yAxis;
    if (!valueAxis) {
      throw new Error(`series ${seriesIndex} sets usesRightAxis, but rightAxis is missing`);
    }
    const points = series.points.map(([x, y]): Point => [projectX(x), projectY(y, valueAxis)]);
    drawSeries(canvas, seriesIndex, series.style, points, points);
  });

  drawLegend(canvas, graph.series, plotWidth, (seriesIndex, center) => {
    const swatchLine = [offsetPoint(center, 0, -13), offsetPoint(center, 0, 13)];
    drawSeries(canvas, seriesIndex, graph.series[seriesIndex].style, swatchLine, [center]);
  });
}
