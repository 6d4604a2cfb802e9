import { MAX_SCALED_SCORE } from '../../config/limits';
import { EXAM_FORMATS, SUBJECTS, type ExamFormat, type Subject } from '../../types/content';
import { createRange } from '../../utils/collections';
import type { ExamResult } from '../exam/history';

/** A subject's scores, or a format's composites. The two composites follow different rules. */
export type SeriesId = Subject | ExamFormat;

export interface ScorePoint {
  resultIndex: number;
  score: number;
  /** False for an untimed attempt or a retake, which the trend line leaves out. */
  isTestLike: boolean;
}

export interface ScoreSeries {
  id: SeriesId;
  points: ScorePoint[];
}

export function buildScoreSeries(results: ExamResult[]): ScoreSeries[] {
  const sectionSeries = SUBJECTS.map(subject => ({
    id: subject,
    points: results.flatMap(({ attempt, scores }, resultIndex) =>
      scores
        .filter(score => score.subject === subject)
        .map(score => ({
          resultIndex,
          score: score.scaled,
          isTestLike: attempt.timed && !score.isRetake,
        })),
    ),
  }));
  const compositeSeries = EXAM_FORMATS.map(format => ({
    id: format,
    points: results.flatMap(({ attempt, form, scores }, resultIndex) =>
      form.format === format && attempt.compositeScore !== null
        ? {
            resultIndex,
            score: attempt.compositeScore,
            isTestLike: attempt.timed && !scores.some(score => score.isRetake),
          }
        : [],
    ),
  }));
  return [...sectionSeries, ...compositeSeries].filter(series => series.points.length > 0);
}

/** Returns ascending, evenly spaced axis values that enclose `scores`. */
export function computeScoreTicks(scores: number[]): number[] {
  const step = Math.max(...scores) - Math.min(...scores) > 16 ? 6 : 4;
  const lowestTick = Math.floor((Math.min(...scores) - 1) / step) * step;
  const highestTick = Math.min(MAX_SCALED_SCORE, Math.ceil(Math.max(...scores) / step) * step);
  return createRange((highestTick - lowestTick) / step + 1).map(index => lowestTick + index * step);
}
