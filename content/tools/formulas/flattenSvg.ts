import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { svgPathBbox } from 'svg-path-bbox';

interface Transform {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

type Rectangle = [x: number, y: number, width: number, height: number];

export interface FormulaGeometry {
  width: number;
  ascent: number;
  descent: number;
  glyphs: { pathData: string; x: number; y: number; scale: number }[];
  rules: Rectangle[];
}

const IDENTITY: Transform = { x: 0, y: 0, scaleX: 1, scaleY: 1 };

function getChildren(element: LiteElement): LiteElement[] {
  return element.children as LiteElement[];
}

function getNumbers(element: LiteElement, attributeNames: string[]): number[] {
  return attributeNames.map(name => Number(element.attributes[name] ?? 0));
}

function getViewBox(element: LiteElement): number[] {
  return String(element.attributes.viewBox).split(' ').map(Number);
}

function composeTransform(parent: Transform, element: LiteElement): Transform {
  const transform = { ...parent };
  const attribute = String(element.attributes.transform ?? '');
  for (const [, operation, argumentList] of attribute.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first, second] = argumentList.split(/[ ,]+/).map(Number);
    if (operation === 'translate') {
      transform.x += first * transform.scaleX;
      transform.y += (second ?? 0) * transform.scaleY;
    } else if (operation === 'scale') {
      transform.scaleX *= first;
      transform.scaleY *= second ?? first;
    } else {
      throw new Error(`unsupported SVG transform "${operation}" in typeset formula`);
    }
  }
  return transform;
}

function transformRectangle([x, y, width, height]: number[], transform: Transform): Rectangle {
  return [
    Math.round(transform.x + x * transform.scaleX),
    Math.round(transform.y + y * transform.scaleY),
    Math.round(width * transform.scaleX),
    Math.round(height * transform.scaleY),
  ];
}

/** MathJax extends overlines and tall brackets with a stretched bar clipped by a nested `<svg>`. */
function getClippedBar(viewport: LiteElement): number[] {
  const [bar] = getChildren(viewport);
  const [minX, minY, maxX, maxY] = svgPathBbox(bar.attributes.d);
  const { scaleX, scaleY } = composeTransform(IDENTITY, bar);
  const [clipX, clipY, clipWidth, clipHeight] = getViewBox(viewport);
  const [x, y] = getNumbers(viewport, ['x', 'y']);
  const left = Math.max(minX * scaleX, clipX);
  const bottom = Math.max(minY * scaleY, clipY);
  const right = Math.min(maxX * scaleX, clipX + clipWidth);
  const top = Math.min(maxY * scaleY, clipY + clipHeight);
  return [x + left - clipX, y + bottom - clipY, right - left, top - bottom];
}

function collectShapes(element: LiteElement, parent: Transform, geometry: FormulaGeometry): void {
  const transform = composeTransform(parent, element);
  switch (element.kind) {
    case 'g':
      getChildren(element).forEach(child => collectShapes(child, transform, geometry));
      break;
    case 'path':
      if (element.attributes.d !== '') {
        geometry.glyphs.push({
          pathData: element.attributes.d,
          x: Math.round(transform.x),
          y: Math.round(transform.y),
          scale: Number(transform.scaleX.toFixed(2)),
        });
      }
      break;
    case 'rect':
      if (element.attributes.fill === 'none') {
        throw new Error('unsupported outlined box in typeset formula');
      }
      geometry.rules.push(
        transformRectangle(getNumbers(element, ['x', 'y', 'width', 'height']), transform),
      );
      break;
    case 'svg':
      geometry.rules.push(transformRectangle(getClippedBar(element), transform));
      break;
    default:
      throw new Error(`unsupported SVG element <${element.kind}> in typeset formula`);
  }
}

/** Reduces MathJax's SVG tree to glyph placements and rectangles. */
export function flattenSvg(svg: LiteElement): FormulaGeometry {
  const [, minY, width, height] = getViewBox(svg);
  if (!(width > 0)) {
    throw new Error('typeset formula has no fixed width');
  }
  const geometry: FormulaGeometry = {
    width: Math.ceil(width),
    ascent: Math.ceil(-minY),
    descent: Math.ceil(height + minY),
    glyphs: [],
    rules: [],
  };
  // The root group only flips the y axis, which the pack format leaves pointing up.
  const [rootGroup] = getChildren(svg);
  getChildren(rootGroup).forEach(child => collectShapes(child, IDENTITY, geometry));
  return geometry;
}
