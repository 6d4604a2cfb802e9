import type { ExamFormat } from '../../types/content';
import type { TimeMultiplier } from '../../types/records';

/** Preferences of this device. They are not backed up. */
export interface Settings {
  appearance: 'system' | 'light' | 'dark';
  isTimedByDefault: boolean;
  examFormat: ExamFormat;
  includesScience: boolean;
  timeMultiplier: TimeMultiplier;
  passageFontScale: number;
}

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  isTimedByDefault: true,
  examFormat: 'classic',
  includesScience: true,
  timeMultiplier: 1,
  passageFontScale: 1,
};
