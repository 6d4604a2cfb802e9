import type { Subject } from '../../../src/types/content';
import type { ContentSources, QuestionSetSource, QuestionSource } from './sourceSchemas';

/** The choice letters of exported questions and of a solver's answer file. */
export const EXPORT_LETTERS = 'ABCDE';

export function findQuestionSets(
  sources: ContentSources,
  bankId: string,
  subject: Subject,
): QuestionSetSource[] {
  return sources.questionSets.filter(set => set.bankId === bankId && set.subject === subject);
}

export function getActiveQuestions(questionSets: QuestionSetSource[]): QuestionSource[] {
  return questionSets.flatMap(set => set.questions).filter(question => !question.retired);
}

export function getCorrectIndex(question: QuestionSource): number {
  return question.choices.findIndex(choice => choice.correct);
}

/** Returns the id of the pack chunk that holds `questionSet`. It prefixes every id in the set. */
export function getChunkId(questionSet: QuestionSetSource): string {
  return `${questionSet.bankId}-${questionSet.subject}`;
}

export function stripMarkdown(markdown: string): string {
  return markdown
    .replace(/!\[\]\([^)]*\)/g, '')
    .replace(/\[([^[\]]*)\]\(#[^)]*\)/g, '$1')
    .replace(/^(#+|>) /gm, '')
    .replace(/(?<!\\)\*/g, '')
    .replace(/\\([*$_\n])/g, '$1')
    .trim();
}

export function countWords(markdown: string): number {
  return stripMarkdown(markdown)
    .replace(/\[\w+\]/g, '')
    .split(/[\s—]+/).length;
}
