import type { DrawingFigure } from '../types/content';

/** Returns a standalone SVG document with the placeholders of `figure.markup` resolved. */
export function buildDrawingSvg(
  figure: Pick<DrawingFigure, 'viewBox' | 'markup'>,
  colors: Record<string, string>,
  glyphPaths: string[],
): string {
  const { x, y, width, height } = figure.viewBox;
  const markup = figure.markup
    .replace(/\{(\d+)\}/g, (_placeholder, glyphIndex) => glyphPaths[Number(glyphIndex)])
    .replace(/"\{([a-z]+)\}"/gi, (_placeholder, colorName) => `"${colors[colorName]}"`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">${markup}</svg>`;
}
