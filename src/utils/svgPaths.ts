export type Point = [x: number, y: number];

/** Returns the point at `radius` from the origin, `turns` of a circle clockwise from the top. */
export function getPolarPoint(turns: number, radius: number): Point {
  const radians = turns * 2 * Math.PI;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildPolylinePath(points: Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

/** Returns a radial line at each of `turnsList`. */
export function buildTicksPath(
  turnsList: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return turnsList
    .map(turns =>
      buildPolylinePath([getPolarPoint(turns, innerRadius), getPolarPoint(turns, outerRadius)]),
    )
    .join('');
}

export function buildArcPath(startTurns: number, endTurns: number, radius: number): string {
  const largeArcFlag = Number(endTurns - startTurns > 0.5);
  const start = formatPoint(getPolarPoint(startTurns, radius));
  const end = formatPoint(getPolarPoint(endTurns, radius));
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}
