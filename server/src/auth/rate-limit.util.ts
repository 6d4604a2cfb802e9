export interface RateLimit {
  maxCount: number;
  windowSec: number;
}

/**
 * Returns the whole seconds until every sliding window in `limits` admits another request, or 0.
 * `requestAgesSec` holds the ages of the earlier requests in ascending order.
 */
export function computeRetryAfterSec(requestAgesSec: number[], limits: RateLimit[]): number {
  const delaysSec = limits
    .filter(({ maxCount }) => requestAgesSec.length >= maxCount)
    .map(({ maxCount, windowSec }) => windowSec - requestAgesSec[maxCount - 1]);
  return Math.ceil(Math.max(0, ...delaysSec));
}
