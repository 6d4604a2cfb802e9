import type { SeriesId } from '../../../modules/progress/scoreSeries';
import type { ColorName } from '../../../theme';
import { createRange } from '../../../utils/collections';
import { buildPolylinePath, getPolarPoint, type Point } from '../../../utils/svgPaths';

interface SeriesStyle {
  label: string;
  color: ColorName;
  isComposite: boolean;
  /** The marker is a regular polygon, so that each series is distinct without color. */
  markerSideCount: number;
  markerTurns: number;
}

export const SERIES_STYLES: Record<SeriesId, SeriesStyle> = {
  english: {
    label: 'English',
    color: 'english',
    isComposite: false,
    markerSideCount: 4,
    markerTurns: 1 / 8,
  },
  math: { label: 'Math', color: 'math', isComposite: false, markerSideCount: 3, markerTurns: 0 },
  reading: {
    label: 'Reading',
    color: 'reading',
    isComposite: false,
    markerSideCount: 4,
    markerTurns: 0,
  },
  science: {
    label: 'Science',
    color: 'science',
    isComposite: false,
    markerSideCount: 3,
    markerTurns: 1 / 2,
  },
  classic: {
    label: 'Classic composite',
    color: 'textSecondary',
    isComposite: true,
    markerSideCount: 5,
    markerTurns: 0,
  },
  enhanced: {
    label: 'Enhanced composite',
    color: 'text',
    isComposite: true,
    markerSideCount: 12,
    markerTurns: 0,
  },
};

export function buildMarkersPath(seriesId: SeriesId, centers: Point[], scale = 1): string {
  const { isComposite, markerSideCount, markerTurns } = SERIES_STYLES[seriesId];
  const radius = (isComposite ? 5.5 : 4) * scale;
  const offsets = createRange(markerSideCount).map(index =>
    getPolarPoint(markerTurns + index / markerSideCount, radius),
  );
  return centers
    .map(
      ([x, y]) =>
        `${buildPolylinePath(offsets.map(([offsetX, offsetY]) => [x + offsetX, y + offsetY]))}Z`,
    )
    .join('');
}
