import type { Typesetter } from '../formulas/Typesetter';
import type { FigureSource, TableSource } from '../sources/figureSchemas';
import { Canvas } from './Canvas';
import { drawBarGraph } from './drawBarGraph';
import { drawDiagram } from './drawDiagram';
import { drawLineGraph } from './drawLineGraph';

export function drawFigure(source: Exclude<FigureSource, TableSource>, typesetter: Typesetter) {
  const canvas = new Canvas(typesetter);
  if (source.type === 'diagram') {
    drawDiagram(canvas, source);
  } else if (source.type === 'line-graph') {
    drawLineGraph(canvas, source);
  } else {
    drawBarGraph(canvas, source);
  }
  return canvas.toDrawing();
}
