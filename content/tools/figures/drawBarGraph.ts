import type { BarGraphSource } from '../sources/figureSchemas';
import type { Canvas, PathStyle } from './Canvas';
import { buildRectanglePath } from './geometry';
import {
  drawHorizontalAxis,
  drawHorizontalGrid,
  drawLegend,
  drawVerticalAxis,
  projectY,
  SERIES_COLORS,
} from './graphFrame';

const PLOT_WIDTH = 280;
const MAX_BAR_WIDTH = 40;
// Series differ in lightness as well as color, so a graph reads without color vision.
const FILL_OPACITIES = [1, 0.25, 0.6, 0];

function getBarStyle(seriesIndex: number): PathStyle {
  const color = SERIES_COLORS[seriesIndex];
  return { stroke: color, fill: color, fillOpacity: FILL_OPACITIES[seriesIndex] };
}

export function drawBarGraph(canvas: Canvas, graph: BarGraphSource): void {
  const { xAxis, yAxis } = graph;
  const categoryCount = xAxis.categories.length;
  const categoryWidth = PLOT_WIDTH / categoryCount;
  const barWidth = Math.min((categoryWidth * 0.72) / graph.series.length, MAX_BAR_WIDTH);
  const baselineY = projectY(Math.max(0, yAxis.min), yAxis);
  const xTicks = xAxis.categories.map((text, index) => ({
    text,
    x: (index + 0.5) * categoryWidth,
  }));

  drawHorizontalGrid(canvas, yAxis, PLOT_WIDTH);
  graph.series.forEach(({ values }, seriesIndex) => {
    if (values.length !== categoryCount) {
      throw new Error(
        `series ${seriesIndex} must have ${categoryCount} values, got ${values.length}`,
      );
    }
    const bars = values.map((value, categoryIndex) => {
      const x = xTicks[categoryIndex].x + (seriesIndex - graph.series.length / 2) * barWidth;
      return buildRectanglePath(
        [x + 1, baselineY],
        barWidth - 2,
        projectY(value, yAxis) - baselineY,
      );
    });
    canvas.drawPath(bars.join(''), getBarStyle(seriesIndex));
  });
  drawHorizontalAxis(canvas, xAxis.label, xTicks, PLOT_WIDTH);
  drawVerticalAxis(canvas, yAxis, 0, 'left');
  drawLegend(canvas, graph.series, PLOT_WIDTH, (seriesIndex, [x, y]) => {
    canvas.drawPath(buildRectanglePath([x - 5, y - 5], 18, 10), getBarStyle(seriesIndex));
  });
}
