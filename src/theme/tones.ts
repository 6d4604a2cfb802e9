import type { ColorName } from './colors';

/** Pairs of fill and content colors with a contrast of at least 4.5 in both color schemes. */
export const TONES = {
  accent: { fill: 'accent', content: 'onAccent' },
  accentLight: { fill: 'accentLight', content: 'onAccent' },
  neutral: { fill: 'surfaceMuted', content: 'text' },
  muted: { fill: 'surfaceMuted', content: 'textSecondary' },
  surface: { fill: 'surface', content: 'text' },
  selected: { fill: 'selected', content: 'onSelected' },
  brand: { fill: 'brandMuted', content: 'onBrand' },
  destructive: { fill: 'danger', content: 'onDanger' },
  success: { fill: 'successSubtle', content: 'success' },
  warning: { fill: 'warningSubtle', content: 'warning' },
  danger: { fill: 'dangerSubtle', content: 'danger' },
  correct: { fill: 'success', content: 'onDanger' },
  english: { fill: 'englishSubtle', content: 'english' },
  math: { fill: 'mathSubtle', content: 'math' },
  reading: { fill: 'readingSubtle', content: 'reading' },
  science: { fill: 'scienceSubtle', content: 'science' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
