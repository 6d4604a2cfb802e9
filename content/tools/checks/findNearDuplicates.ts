import { getActiveQuestions } from '../sources/sourceQueries';
import type { QuestionSetSource, QuestionSource } from '../sources/sourceSchemas';

const SHINGLE_LENGTH = 3;
const SIMILARITY_THRESHOLD = 0.8;

/** Returns the token trigrams of `text`, with every number masked. */
function buildShingles(text: string): Set<string> {
  const tokens =
    text
      .toLowerCase()
      .replace(/\d+([.,]\d+)*/g, '0')
      .match(/[a-z]+|[^\s{}$]/g) ?? [];
  return new Set(tokens.map((_, index) => tokens.slice(index, index + SHINGLE_LENGTH).join(' ')));
}

function isSimilar(left: Set<string>, right: Set<string>): boolean {
  const sharedCount = [...left].filter(shingle => right.has(shingle)).length;
  const unionCount = left.size + right.size - sharedCount;
  return sharedCount >= SIMILARITY_THRESHOLD * unionCount;
}

function getQuestionText(question: QuestionSource): string {
  return [question.stem, ...question.choices.map(choice => choice.text).sort()].join(' ');
}

/**
 * Returns the pairs of questions that differ in little but their numbers. Standard stems recur
 * across passages, so a pair also needs similar passages, or none.
 */
export function findNearDuplicates(questionSets: QuestionSetSource[]): string[] {
  const entries = questionSets.flatMap(set => {
    const passageShingles = buildShingles(set.passage?.body ?? '');
    return getActiveQuestions([set]).map(question => ({
      id: question.id,
      passageShingles,
      questionShingles: buildShingles(getQuestionText(question)),
    }));
  });
  return entries.flatMap((entry, index) =>
    entries
      .slice(index + 1)
      .filter(
        other =>
          isSimilar(entry.questionShingles, other.questionShingles) &&
          isSimilar(entry.passageShingles, other.passageShingles),
      )
      .map(other => `${entry.id} ~ ${other.id}`),
  );
}
