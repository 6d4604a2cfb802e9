import type { Concept } from '../../../src/types/content';
import { findQuestionSets, getActiveQuestions } from '../sources/sourceQueries';
import { DRILL_BANK_ID, type ContentSources } from '../sources/sourceSchemas';
import { ItemCompiler, type CompileContext } from './ItemCompiler';

function computeTestShare(conceptId: string, sources: ContentSources): number {
  const formQuestions = getActiveQuestions(
    sources.questionSets.filter(set => set.bankId !== DRILL_BANK_ID),
  );
  const conceptQuestions = formQuestions.filter(question => question.conceptId === conceptId);
  return Number((conceptQuestions.length / formQuestions.length).toFixed(4));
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
        testShare: computeTestShare(id, sources),
        drillQuestionIds,
        lessonMarkdown: lesson ? compiler.compileBlocks('body', lesson.body, lesson.figures) : '',
        assets: compiler.assets,
      };
    });
}
