export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns `count` as a whole percentage of `totalCount`, or 0 if the total is 0. */
export function computePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.round((100 * count) / totalCount);
}
