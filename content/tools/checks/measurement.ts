import type { Range } from './blueprints';

/** One checked figure and the inclusive range in which it passes. */
export interface Measurement {
  name: string;
  value: number;
  expectedRange: Range;
}

export function createMeasurement(
  name: string,
  value: number,
  expected: Range | number,
): Measurement {
  return {
    name,
    value,
    expectedRange: typeof expected === 'number' ? [expected, expected] : expected,
  };
}

/** Returns a measurement that passes only if `violations` is empty, and otherwise names them. */
export function countViolations(name: string, violations: string[]): Measurement {
  const details = violations.length > 0 ? ` (${violations.join(', ')})` : '';
  return createMeasurement(name + details, violations.length, 0);
}

export function isPassing({ value, expectedRange: [min, max] }: Measurement): boolean {
  return value >= min && value <= max;
}

export function computePercent<Item>(items: Item[], predicate: (item: Item) => unknown): number {
  return (100 * items.filter(predicate).length) / items.length;
}
