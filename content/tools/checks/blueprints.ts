import type { ExamFormat, PassageType, Subject } from '../../../src/types/content';

export type Range = [min: number, max: number];

/** The published layout of one section. Shares and passage types cover scored questions only. */
export interface SectionBlueprint {
  questionCount: number;
  unscoredCount: number;
  choiceCount: number;
  timeLimitMin: number;
  categoryPercents: Record<string, Range>;
  passageTypeCounts: Partial<Record<PassageType, Range>>;
  passageTypeQuestionCounts?: Partial<Record<PassageType, Range>>;
  passageCount?: Range;
  questionsPerPassage?: Range;
  /** For each of `ANCHOR_SCORES`, the lowest raw score that reaches it on published forms. */
  scaleAnchors: Range[];
}

export const ANCHOR_SCORES = [36, 34, 31, 30, 28, 26, 24, 22, 20, 18, 16, 12];

function parseRanges(text: string): Range[] {
  return text.split(' ').map(range => {
    const [min, max = min] = range.split('-').map(Number);
    return [min, max];
  });
}

export const BLUEPRINTS: Record<ExamFormat, Record<Subject, SectionBlueprint>> = {
  classic: {
    english: {
      questionCount: 75,
      unscoredCount: 0,
      choiceCount: 4,
      timeLimitMin: 45,
      categoryPercents: {
        'Production of Writing': [29, 32],
        'Knowledge of Language': [15, 17],
        'Conventions of Standard English': [52, 55],
      },
      passageCount: [5, 5],
      questionsPerPassage: [15, 15],
      passageTypeCounts: {},
      scaleAnchors: parseRanges('75 71 67-68 66-67 63-64 60 56 51 45 40-41 35-36 25-27'),
    },
    math: {
      questionCount: 60,
      unscoredCount: 0,
      choiceCount: 5,
      timeLimitMin: 60,
      categoryPercents: {
        'Number and Quantity': [7, 10],
        Algebra: [12, 15],
        Functions: [12, 15],
        Geometry: [12, 15],
        'Statistics and Probability': [8, 12],
        'Integrating Essential Skills': [40, 43],
      },
      passageTypeCounts: {},
      scaleAnchors: parseRanges('59-60 55-57 52 50 45-47 40-43 36-38 32-34 29-31 24-27 17-19 7-8'),
    },
    reading: {
      questionCount: 40,
      unscoredCount: 0,
      choiceCount: 4,
      timeLimitMin: 35,
      categoryPercents: {
        'Key Ideas and Details': [55, 60],
        'Craft and Structure': [25, 30],
        'Integration of Knowledge and Ideas': [13, 18],
      },
      passageCount: [4, 4],
      questionsPerPassage: [10, 10],
      passageTypeCounts: {
        'literary-narrative': [1, 1],
        'social-science': [1, 1],
        humanities: [1, 1],
        'natural-science': [1, 1],
      },
      scaleAnchors: parseRanges('40 38 34-36 33-35 31-33 29-31 27-29 24-26 21-23 18-20 15-18 9-11'),
    },
    science: {
      questionCount: 40,
      unscoredCount: 0,
      choiceCount: 4,
      timeLimitMin: 35,
      categoryPercents: {
        'Interpretation of Data': [40, 50],
        'Scientific Investigation': [20, 30],
        'Evaluation of Models': [25, 35],
      },
      passageCount: [6, 7],
      questionsPerPassage: [5, 8],
      passageTypeCounts: {
        'data-representation': [2, 3],
        'research-summary': [2, 3],
        'conflicting-viewpoints': [1, 1],
      },
      passageTypeQuestionCounts: { 'research-summary': [18, 22], 'conflicting-viewpoints': [7, 7] },
      scaleAnchors: parseRanges('40 38 36 35 33 30 26 22-23 19 16 13 9'),
    },
  },
  enhanced: {
    english: {
      questionCount: 50,
      unscoredCount: 10,
      choiceCount: 4,
      timeLimitMin: 35,
      categoryPercents: {
        'Production of Writing': [38, 43],
        'Knowledge of Language': [18, 23],
        'Conventions of Standard English': [38, 43],
      },
      passageCount: [6, 7],
      questionsPerPassage: [5, 10],
      passageTypeCounts: { informational: [2, 3], argumentative: [1, 2], narrative: [1, 1] },
      scaleAnchors: parseRanges('40 37-38 36 35-36 34 32 30 27 23-24 21-22 19-20 13-14'),
    },
    math: {
      questionCount: 45,
      unscoredCount: 4,
      choiceCount: 4,
      timeLimitMin: 50,
      categoryPercents: {
        'Number and Quantity': [10, 12],
        Algebra: [17, 20],
        Functions: [17, 20],
        Geometry: [17, 20],
        'Statistics and Probability': [12, 15],
        'Integrating Essential Skills': [20, 20],
      },
      passageTypeCounts: {},
      scaleAnchors: parseRanges(
        '40 37-38 34-36 33-35 30-33 27-30 25-27 23-25 21-23 18-20 13-14 5-6',
      ),
    },
    reading: {
      questionCount: 36,
      unscoredCount: 9,
      choiceCount: 4,
      timeLimitMin: 40,
      categoryPercents: {
        'Key Ideas and Details': [44, 52],
        'Craft and Structure': [26, 33],
        'Integration of Knowledge and Ideas': [19, 26],
      },
      passageCount: [4, 4],
      questionsPerPassage: [9, 9],
      passageTypeCounts: { 'literary-narrative': [1, 1] },
      scaleAnchors: parseRanges('27 25 24 23 22 21 19 17 15 14 12 7-8'),
    },
    science: {
      questionCount: 40,
      unscoredCount: 6,
      choiceCount: 4,
      timeLimitMin: 40,
      categoryPercents: {
        'Interpretation of Data': [38, 50],
        'Scientific Investigation': [18, 32],
        'Evaluation of Models': [24, 38],
      },
      passageCount: [7, 7],
      questionsPerPassage: [5, 7],
      passageTypeCounts: {
        'data-representation': [2, 2],
        'research-summary': [3, 3],
        'conflicting-viewpoints': [1, 1],
      },
      passageTypeQuestionCounts: {
        'data-representation': [10, 12],
        'research-summary': [16, 20],
        'conflicting-viewpoints': [6, 7],
      },
      scaleAnchors: parseRanges('34 32 29-31 28-30 26-29 24-26 21-23 18-20 16-17 13-14 11-12 7-8'),
    },
  },
};
