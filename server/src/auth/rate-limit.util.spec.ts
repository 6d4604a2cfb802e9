import { describe, expect, it } from 'vitest';
import { computeRetryAfterSec } from './rate-limit.util.js';

const TWO_PER_MINUTE = { maxCount: 2, windowSec: 60 };

describe('computeRetryAfterSec', () => {
  it('returns 0 below maxCount', () => {
    expect(computeRetryAfterSec([5], [TWO_PER_MINUTE])).toBe(0);
  });

  it('returns 0 when the oldest request has left the window', () => {
    expect(computeRetryAfterSec([5, 60], [TWO_PER_MINUTE])).toBe(0);
  });

  it('rounds a fractional delay up', () => {
    expect(computeRetryAfterSec([5, 59.9], [TWO_PER_MINUTE])).toBe(1);
  });

  it('returns the longest delay of several limits', () => {
    expect(computeRetryAfterSec([5, 50], [TWO_PER_MINUTE, { maxCount: 1, windowSec: 30 }])).toBe(
      25,
    );
  });
});
