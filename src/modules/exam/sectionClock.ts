import dayjs from 'dayjs';
import type { ExamSection } from '../../types/content';
import type { Attempt } from '../../types/records';
import { replaceItem } from '../../utils/collections';
import { toTimestamp } from '../../utils/time';

export const LOW_TIME_SEC = 5 * 60;

export function getSectionStartMs(attempt: Attempt): number | null {
  const startedAt = attempt.sectionStartedAt[attempt.currentSection];
  return startedAt === undefined ? null : dayjs(startedAt).valueOf();
}

export function setSectionStart(attempt: Attempt, startMs: number): Attempt {
  return {
    ...attempt,
    sectionStartedAt: replaceItem(
      attempt.sectionStartedAt,
      attempt.currentSection,
      toTimestamp(startMs),
    ),
    sectionSubmittedAt: replaceItem(attempt.sectionSubmittedAt, attempt.currentSection, null),
  };
}

/** Returns null for an untimed attempt, or while the section's directions are open. */
export function getDeadlineMs(attempt: Attempt, section: ExamSection): number | null {
  const startMs = getSectionStartMs(attempt);
  return attempt.timed && startMs !== null ? startMs + section.timeLimitSec * 1000 : null;
}

/** Shifts the start back by as much as the device clock went back, so that no time is gained. */
export function compensateClockChange(
  attempt: Attempt,
  lastObservedMs: number,
  nowMs: number,
): Attempt {
  const startMs = getSectionStartMs(attempt);
  if (startMs === null || nowMs >= lastObservedMs) {
    return attempt;
  }
  return setSectionStart(attempt, startMs - (lastObservedMs - nowMs));
}

/** Returns the end of the break before the current section, or null if there is none. */
export function getBreakEndMs(attempt: Attempt, sections: ExamSection[]): number | null {
  const previousIndex = attempt.currentSection - 1;
  const submittedAt = attempt.sectionSubmittedAt[previousIndex];
  if (!attempt.timed || !submittedAt || sections[previousIndex].breakAfterSec === 0) {
    return null;
  }
  return dayjs(submittedAt).add(sections[previousIndex].breakAfterSec, 'second').valueOf();
}
