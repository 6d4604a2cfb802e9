import { type Cursor, encodeCursor } from './cursor.schema.js';
import type { SyncResponse } from './sync.dto.js';

const MAX_PULL_CHANGE_COUNT = 1000;

/** The change numbers after `start` and up to `end`. */
export interface ChangeRange {
  start: number;
  end: number;
}

export interface PushResult {
  epoch: string;
  /** The change numbers of the push. Every earlier change of the account is committed. */
  range: ChangeRange;
  /** Whether a stored row overrode a pushed row. */
  hasConflict: boolean;
}

interface Page extends Pick<SyncResponse, 'cursor' | 'hasMore' | 'isEpochChanged'> {
  range: ChangeRange;
}

/** Returns the change numbers that a device at `cursor` pulls after `push`. */
export function selectPage(cursor: Cursor | null, push: PushResult): Page {
  // A cursor past the account's last change reveals a restore that left the epoch unchanged.
  const isEpochChanged =
    cursor !== null && (cursor.epoch !== push.epoch || cursor.changeNumber > push.range.start);
  const start = cursor === null || isEpochChanged ? 0 : cursor.changeNumber;
  // The device already has the rows of its own push, unless a conflict replaced one of them.
  const lastNeededNumber = push.hasConflict ? push.range.end : push.range.start;
  const end = Math.min(start + MAX_PULL_CHANGE_COUNT, lastNeededNumber);
  const hasMore = end < lastNeededNumber;
  return {
    range: { start, end },
    cursor: encodeCursor({ epoch: push.epoch, changeNumber: hasMore ? end : push.range.end }),
    hasMore,
    isEpochChanged,
  };
}
