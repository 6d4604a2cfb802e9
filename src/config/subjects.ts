import { SUBJECTS, type ExamFormat, type Subject } from '../types/content';
import type { Option } from '../types/options';

export const SUBJECT_NAMES: Record<Subject, string> = {
  english: 'English',
  math: 'Math',
  reading: 'Reading',
  science: 'Science',
};

export const FORMAT_NAMES: Record<ExamFormat, string> = {
  classic: 'Classic',
  enhanced: 'Enhanced',
};

export const SUBJECT_OPTIONS: Option<Subject>[] = SUBJECTS.map(value => ({
  value,
  label: SUBJECT_NAMES[value],
}));

export const SUBJECT_FILTER_OPTIONS: Option<Subject | null>[] = [
  { value: null, label: 'All subjects' },
  ...SUBJECT_OPTIONS,
];
