import type { Subject } from '../../../src/types/content';
import { countWords, findQuestionSets, getActiveQuestions } from '../sources/sourceQueries';
import type {
  CategorySource,
  ContentSources,
  FormSource,
  QuestionSetSource,
  QuestionSource,
} from '../sources/sourceSchemas';
import { ANCHOR_SCORES, BLUEPRINTS, type SectionBlueprint } from './blueprints';
import {
  computePercent,
  countViolations,
  createMeasurement,
  type Measurement,
} from './measurement';

const RAW_SCORE_TOLERANCE = 1;

export function checkScaleTable(scaleTable: number[], blueprint: SectionBlueprint): Measurement[] {
  const missedAnchors = ANCHOR_SCORES.filter((anchorScore, index) => {
    const lowestRawScore = scaleTable.findIndex(scaledScore => scaledScore >= anchorScore);
    const [min, max] = blueprint.scaleAnchors[index];
    return lowestRawScore < min - RAW_SCORE_TOLERANCE || lowestRawScore > max + RAW_SCORE_TOLERANCE;
  });
  const decreases = scaleTable.filter(
    (scaledScore, rawScore) => scaledScore < scaleTable[rawScore - 1],
  );
  return [
    createMeasurement(
      'scale entries',
      scaleTable.length,
      blueprint.questionCount - blueprint.unscoredCount + 1,
    ),
    createMeasurement('lowest scaled score', scaleTable[0], 1),
    createMeasurement('highest scaled score', scaleTable[scaleTable.length - 1], 36),
    countViolations('scale decreases', decreases.map(String)),
    countViolations('missed scale anchors', missedAnchors.map(String)),
  ];
}

function checkCategoryShares(
  scoredQuestions: QuestionSource[],
  categories: CategorySource[],
  blueprint: SectionBlueprint,
): Measurement[] {
  return categories.map(({ reportingCategory, concepts }) =>
    createMeasurement(
      `% ${reportingCategory}`,
      Math.round(computePercent(scoredQuestions, question => question.conceptId in concepts)),
      blueprint.categoryPercents[reportingCategory],
    ),
  );
}

function isScoredSet(set: QuestionSetSource): boolean {
  return set.questions.some(question => !question.unscored);
}

function checkPassageLayout(sets: QuestionSetSource[], blueprint: SectionBlueprint): Measurement[] {
  const {
    passageCount,
    questionsPerPassage,
    passageTypeCounts,
    passageTypeQuestionCounts = {},
  } = blueprint;
  if (!passageCount || !questionsPerPassage) {
    return [];
  }
  const findScoredSets = (passageType: string) =>
    sets.filter(set => isScoredSet(set) && set.passage?.passageType === passageType);
  return [
    createMeasurement('passages', sets.filter(set => set.passage).length, passageCount),
    ...sets.map(set =>
      createMeasurement(
        `questions in ${set.passage?.id}`,
        getActiveQuestions([set]).length,
        questionsPerPassage,
      ),
    ),
    ...Object.entries(passageTypeCounts).map(([passageType, range]) =>
      createMeasurement(
        `scored ${passageType} passages`,
        findScoredSets(passageType).length,
        range,
      ),
    ),
    ...Object.entries(passageTypeQuestionCounts).map(([passageType, range]) =>
      createMeasurement(
        `scored ${passageType} questions`,
        getActiveQuestions(findScoredSets(passageType)).length,
        range,
      ),
    ),
  ];
}

function getPassageFigures(set: QuestionSetSource) {
  return Object.values(set.passage?.figures ?? {});
}

function checkEnglishPassages(sets: QuestionSetSource[]): Measurement[] {
  return sets.map(({ passage, questions }) =>
    createMeasurement(
      `words in ${passage?.id}`,
      countWords(passage?.body ?? ''),
      questions.length > 5 ? [290, 400] : [160, 220],
    ),
  );
}

function checkMathFigures(sets: QuestionSetSource[]): Measurement[] {
  const figureFlags = sets.flatMap(set =>
    getActiveQuestions([set]).map(question => question.figure ?? getPassageFigures(set)[0]),
  );
  return [
    createMeasurement('% with a figure or table', computePercent(figureFlags, Boolean), [20, 100]),
  ];
}

function checkReadingPassages(sets: QuestionSetSource[]): Measurement[] {
  const integrationSets = sets.filter(
    set => isScoredSet(set) && (set.passage?.paired || getPassageFigures(set).length > 0),
  );
  return [
    createMeasurement('scored sets that are paired or have a graphic', integrationSets.length, 1),
    ...sets.map(({ passage }) =>
      createMeasurement(`words in ${passage?.id}`, countWords(passage?.body ?? ''), [650, 900]),
    ),
  ];
}

function checkScienceFigures(sets: QuestionSetSource[]): Measurement[] {
  const getDataFigures = (set: QuestionSetSource) =>
    getPassageFigures(set).filter(figure => figure.type !== 'diagram');
  const setsWithoutData = sets.filter(
    set =>
      set.passage?.passageType !== 'conflicting-viewpoints' && getDataFigures(set).length === 0,
  );
  const graphs = sets.flatMap(getDataFigures).filter(figure => figure.type !== 'table');
  return [
    countViolations(
      'passages without a graph or table',
      setsWithoutData.map(set => set.filePath),
    ),
    createMeasurement('graphs', graphs.length, [3, Infinity]),
  ];
}

const SUBJECT_CHECKS = {
  english: checkEnglishPassages,
  math: checkMathFigures,
  reading: checkReadingPassages,
  science: checkScienceFigures,
};

/** Compares one section of `form` with the blueprint of its format. */
export function checkFormSection(
  form: FormSource,
  subject: Subject,
  sources: ContentSources,
): Measurement[] {
  const blueprint = BLUEPRINTS[form.format][subject];
  const sets = findQuestionSets(sources, form.id, subject);
  const questions = getActiveQuestions(sets);
  const scoredQuestions = questions.filter(question => !question.unscored);
  const timeLimitSec =
    form.sections.find(section => section.subject === subject)?.timeLimitSec ?? 0;
  const categories = sources.categories.filter(category => category.subject === subject);
  return [
    createMeasurement('questions', questions.length, blueprint.questionCount),
    createMeasurement(
      'unscored questions',
      questions.length - scoredQuestions.length,
      blueprint.unscoredCount,
    ),
    createMeasurement('minutes', timeLimitSec / 60, blueprint.timeLimitMin),
    countViolations(
      `questions without ${blueprint.choiceCount} choices`,
      questions
        .filter(({ choices }) => choices.length !== blueprint.choiceCount)
        .map(({ id }) => id),
    ),
    ...checkCategoryShares(scoredQuestions, categories, blueprint),
    ...checkPassageLayout(sets, blueprint),
    ...SUBJECT_CHECKS[subject](sets),
    ...checkScaleTable(form.scaleTables[subject], blueprint),
  ];
}
