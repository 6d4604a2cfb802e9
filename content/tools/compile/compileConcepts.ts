import type { Concept } from '../../../src/types/content';
import { BLUEPRINTS } from '../checks/blueprints';
import { findQuestionSets, getActiveQuestions } from '../sources/sourceQueries';
import { DRILL_BANK_ID, type CategorySource, type ContentSources } from '../sources/sourceSchemas';
import { ItemCompiler, type CompileContext } from './ItemCompiler';

/** Divides the midpoint of the category's share of the current test equally among its concepts. */
function computeSectionShare(category: CategorySource): number {
  const { categoryPercents } = BLUEPRINTS.enhanced[category.subject];
  const [minPercent, maxPercent] = categoryPercents[category.reportingCategory];
  const categoryShare = (minPercent + maxPercent) / 2 / 100;
  return Number((categoryShare / Object.keys(category.concepts).length).toFixed(4));
}

export function compileConcepts(sources: ContentSources, context: CompileContext): Concept[] {
  return sources.categories
    .flatMap(category =>
      Object.entries(category.concepts).map(([id, name]) => ({ id, name, category })),
    )
    .map(({ id, name, category }, order) => {
      const lesson = sources.lessons.find(candidate => candidate.conceptId === id);
      const compiler = new ItemCompiler(context, `${lesson?.filePath}: ${id}`);
      const drillQuestionIds = getActiveQuestions(
        findQuestionSets(sources, DRILL_BANK_ID, category.subject),
      )
        .filter(question => question.conceptId === id)
        .map(question => question.id);
      return {
        id,
        subject: category.subject,
        name,
        order,
        reportingCategory: category.reportingCategory,
        sectionShare: computeSectionShare(category),
        drillQuestionCount: drillQuestionIds.length,
        drillQuestionIds,
        lessonMarkdown: lesson ? compiler.compileBlocks('body', lesson.body, lesson.figures) : '',
        assets: compiler.assets,
      };
    });
}
