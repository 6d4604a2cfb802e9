import type { ExamFormat } from '../../types/content';
import { isCompleted, type ExamResult } from '../exam/history';
import { averageScaledScores } from '../exam/scoring';

/** Averages the best timed first attempt at each composite subject; null until each has one. */
export function computeSuperscore(history: ExamResult[], format: ExamFormat) {
  const results = history.filter(
    result => isCompleted(result) && result.attempt.timed && result.form.format === format,
  );
  const firstScores = results.flatMap(result => result.scores).filter(score => !score.isRetake);
  const bestScores = (results[0]?.form.compositeSubjects ?? []).map(subject => ({
    subject,
    scaled: Math.max(
      0,
      ...firstScores.filter(score => score.subject === subject).map(score => score.scaled),
    ),
  }));
  if (bestScores.length === 0 || bestScores.some(score => score.scaled === 0)) {
    return null;
  }
  return { format, bestScores, score: averageScaledScores(bestScores.map(score => score.scaled)) };
}
