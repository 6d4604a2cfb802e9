import type { Subject } from '../../../src/types/content';
import { getCorrectIndex, stripMarkdown } from '../sources/sourceQueries';
import type { QuestionSource } from '../sources/sourceSchemas';
import {
  computePercent,
  countViolations,
  createMeasurement,
  type Measurement,
} from './measurement';

const KEY_SHARE_TOLERANCE = 7;
const CHOICE_LETTER_PATTERN = /\b([Cc]hoices?|[Oo]ptions?|[Aa]nswer) \(?[A-K]\b/;

function checkKeyPositions(questions: QuestionSource[]): Measurement[] {
  const choiceCount = Math.max(...questions.map(question => question.choices.length));
  const uniformPercent = 100 / choiceCount;
  return Array.from({ length: choiceCount }, (_, index) =>
    createMeasurement(
      `% keys at position ${index + 1}`,
      computePercent(questions, question => getCorrectIndex(question) === index),
      [uniformPercent - KEY_SHARE_TOLERANCE, uniformPercent + KEY_SHARE_TOLERANCE],
    ),
  );
}

/** Returns the key's length minus the length of each distractor. */
function getKeyLengthDifferences(question: QuestionSource): number[] {
  const lengths = question.choices.map(choice => stripMarkdown(choice.text).length);
  const [keyLength] = lengths.splice(getCorrectIndex(question), 1);
  return lengths.map(length => keyLength - length);
}

function checkKeyLengths(questions: QuestionSource[], subject: Subject): Measurement[] {
  const differences = questions.map(getKeyLengthDifferences);
  const longestPercent = computePercent(differences, values => values.every(value => value > 0));
  const shortestPercent = computePercent(differences, values => values.every(value => value < 0));
  const longest = createMeasurement('% keys uniquely longest', longestPercent, [0, 30]);
  const shortest = createMeasurement('% keys uniquely shortest', shortestPercent, [0, 30]);
  // English rewards concision, so its key is often the shortest choice on the real test too.
  return {
    english: [longest],
    math: [],
    reading: [longest, shortest],
    science: [longest, shortest],
  }[subject];
}

function hasChoiceLetter(question: QuestionSource): boolean {
  const texts = [question.explanation, ...question.choices.map(choice => choice.rationale)];
  return texts.some(text => CHOICE_LETTER_PATTERN.test(text));
}

/** Checks one subject of a form, or of the drill pool, for difficulty and for cues to the key. */
export function checkQuestionQuality(questions: QuestionSource[], subject: Subject): Measurement[] {
  return [
    ...checkKeyPositions(questions),
    ...checkKeyLengths(questions, subject),
    createMeasurement(
      '% easy',
      computePercent(questions, ({ difficulty }) => difficulty === 1),
      [0, 35],
    ),
    createMeasurement(
      '% hard',
      computePercent(questions, ({ difficulty }) => difficulty === 3),
      [25, 100],
    ),
    countViolations(
      'explanations that name a choice letter',
      questions.filter(hasChoiceLetter).map(({ id }) => id),
    ),
  ];
}
