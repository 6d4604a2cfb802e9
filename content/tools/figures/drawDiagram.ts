import type { DiagramElement, DiagramSource } from '../sources/figureSchemas';
import type { Canvas, PathStyle } from './Canvas';
import { drawCoordinateAxes, type Projection } from './drawCoordinateAxes';
import {
  DIAGRAM_FONT_SIZE,
  drawAngle,
  drawArrowhead,
  drawCongruenceTicks,
  drawRightAngle,
} from './drawMarks';
import {
  buildEllipsePath,
  buildEllipticalArcPath,
  buildLinePath,
  buildPolygonPath,
} from './geometry';
import { getExtentPoints, sampleCurve } from './sampleShapes';

type ElementOf<Shape> = Extract<DiagramElement, { shape: Shape }>;

const MAX_WIDTH = 260;
const MAX_HEIGHT = 180;
const MAX_PLANE_HEIGHT = 230;

const FILL_STYLES: Record<ElementOf<'polygon'>['fill'], PathStyle> = {
  none: {},
  light: { fill: 'math', fillOpacity: 0.1 },
  shaded: { fill: 'math', fillOpacity: 0.38 },
  blank: { fill: 'surface' },
};

function getStrokeStyle({ dashed, accent }: { dashed: boolean; accent: boolean }) {
  return {
    stroke: accent ? 'math' : 'text',
    strokeWidth: accent ? 2.4 : 1.5,
    dashArray: dashed ? '5 4' : undefined,
  } as const;
}

function getShapeStyle(element: ElementOf<'polygon' | 'circle' | 'arc'>): PathStyle {
  return { ...getStrokeStyle(element), ...FILL_STYLES[element.fill] };
}

/** Fits the diagram to the canvas, with one scale for both axes unless it `stretches`. */
function createProjection({ elements, xAxis, yAxis, stretches }: DiagramSource): Projection {
  const points = elements.flatMap(element => getExtentPoints(element, yAxis));
  if (xAxis) {
    points.push([xAxis.min, yAxis?.min ?? 0], [xAxis.max, yAxis?.max ?? 0]);
  }
  const getRange = (values: number[]) => Math.max(...values) - Math.min(...values) || 1;
  const fitX = MAX_WIDTH / getRange(points.map(([x]) => x));
  const fitY =
    (yAxis && !stretches ? MAX_PLANE_HEIGHT : MAX_HEIGHT) / getRange(points.map(([, y]) => y));
  const [scaleX, scaleY] = stretches ? [fitX, fitY] : [Math.min(fitX, fitY), Math.min(fitX, fitY)];
  return ([x, y]) => [x * scaleX, -y * scaleY];
}

function projectRadii(element: ElementOf<'circle' | 'arc'>, project: Projection): number[] {
  return project([element.radius, element.radiusY ?? element.radius]).map(Math.abs);
}

function drawArc(canvas: Canvas, arc: ElementOf<'arc'>, project: Projection): void {
  const sweepDegrees = arc.to - arc.from;
  if (sweepDegrees <= 0 || sweepDegrees >= 360) {
    throw new RangeError(`arc "to" minus "from" must be between 0 and 360, got ${sweepDegrees}`);
  }
  const arcPath = buildEllipticalArcPath(
    project(arc.center),
    projectRadii(arc, project),
    arc.from,
    sweepDegrees,
  );
  const sectorPath = `${arcPath}L${project(arc.center).join(' ')}Z`;
  canvas.drawPath(arc.fill === 'none' ? arcPath : sectorPath, getShapeStyle(arc));
}

function drawLine(canvas: Canvas, line: ElementOf<'line'>, project: Projection): void {
  const points = line.points.map(project);
  const style = getStrokeStyle(line);
  canvas.drawPath(buildLinePath(points), style);
  drawCongruenceTicks(canvas, points[0], points[1], line.tickCount);
  if (line.arrow !== 'none') {
    drawArrowhead(canvas, points[points.length - 2], points[points.length - 1], style.stroke);
  }
  if (line.arrow === 'both') {
    drawArrowhead(canvas, points[1], points[0], style.stroke);
  }
}

function drawText(
  canvas: Canvas,
  element: ElementOf<'point' | 'label'>,
  project: Projection,
): void {
  if (element.text) {
    canvas.drawLabel(element.text, project(element.at), {
      fontSize: DIAGRAM_FONT_SIZE,
      position: element.position,
    });
  }
}

export function drawDiagram(canvas: Canvas, diagram: DiagramSource): void {
  const project = createProjection(diagram);
  drawCoordinateAxes(canvas, diagram, project);
  for (const element of diagram.elements) {
    switch (element.shape) {
      case 'polygon':
        canvas.drawPath(buildPolygonPath(element.points.map(project)), getShapeStyle(element));
        break;
      case 'line':
        drawLine(canvas, element, project);
        break;
      case 'circle': {
        const [radiusX, radiusY] = projectRadii(element, project);
        canvas.drawPath(
          buildEllipsePath(project(element.center), radiusX, radiusY),
          getShapeStyle(element),
        );
        break;
      }
      case 'arc':
        drawArc(canvas, element, project);
        break;
      case 'curve':
        for (const branch of sampleCurve(element, diagram.yAxis)) {
          canvas.drawPath(
            buildLinePath(branch.map(project)),
            getStrokeStyle({ ...element, accent: true }),
          );
        }
        break;
      case 'angle':
        if (element.right) {
          drawRightAngle(canvas, element.points.map(project));
        } else {
          drawAngle(canvas, element.points.map(project), element.text);
        }
        break;
      case 'point':
        canvas.drawPath(buildEllipsePath(project(element.at), element.open ? 3.6 : 2.6), {
          stroke: 'text',
          strokeWidth: 1.5,
          fill: element.open ? 'surface' : 'text',
        });
        drawText(canvas, element, project);
        break;
      case 'label':
        drawText(canvas, element, project);
        break;
    }
  }
}
