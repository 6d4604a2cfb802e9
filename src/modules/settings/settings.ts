import type { AppearanceName } from '../../services/types';
import type { ExamFormat } from '../../types/content';
import type { TimeMultiplier } from '../../types/records';

/** Preferences of this device. They are not backed up. */
export interface Settings {
  appearance: AppearanceName;
  isTimedByDefault: boolean;
  examFormat: ExamFormat;
  includesScience: boolean;
  timeMultiplier: TimeMultiplier;
  passageFontScale: number;
}

/** These include accommodations, so they are reset before another person can use the device. */
export const DEFAULT_EXAM_SETTINGS = {
  isTimedByDefault: true,
  examFormat: 'classic',
  includesScience: true,
  timeMultiplier: 1,
} as const;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_EXAM_SETTINGS,
  appearance: 'system',
  passageFontScale: 1,
};
