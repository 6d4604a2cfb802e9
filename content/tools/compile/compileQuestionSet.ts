import type { Passage, Question, QuestionChunk } from '../../../src/types/content';
import { getChunkId, getCorrectIndex } from '../sources/sourceQueries';
import type {
  ContentSources,
  PassageSource,
  QuestionSetSource,
  QuestionSource,
} from '../sources/sourceSchemas';
import { ItemCompiler, type CompileContext } from './ItemCompiler';
import { findAnchorIds } from './markdown';

function compilePassage(
  passage: PassageSource,
  set: QuestionSetSource,
  context: CompileContext,
): Passage {
  const compiler = new ItemCompiler(context, `${set.filePath}: ${passage.id}`);
  const anchorIds = findAnchorIds(passage.body);
  anchorIds.forEach((anchorId, index) => {
    if (!set.questions.some(question => question.anchorId === anchorId)) {
      compiler.reportError('body', `no question has anchorId "${anchorId}"`);
    }
    if (anchorIds.indexOf(anchorId) !== index) {
      compiler.reportError('body', `anchor "${anchorId}" appears twice`);
    }
  });
  return {
    id: passage.id,
    subject: set.subject,
    passageType: passage.passageType,
    title: compiler.compileTitle(passage.title),
    body: compiler.compileBlocks('body', passage.body, passage.figures),
    assets: compiler.assets,
  };
}

function compileQuestion(
  question: QuestionSource,
  set: QuestionSetSource,
  sources: ContentSources,
  context: CompileContext,
): Question {
  const compiler = new ItemCompiler(context, `${set.filePath}: ${question.id}`);
  if (!question.id.startsWith(`${getChunkId(set)}-`)) {
    compiler.reportError('id', `expected the prefix "${getChunkId(set)}-"`);
  }
  const isKnownConcept = sources.categories.some(
    category => category.subject === set.subject && question.conceptId in category.concepts,
  );
  if (!isKnownConcept) {
    compiler.reportError('conceptId', `"${question.conceptId}" is not a ${set.subject} concept`);
  }
  if (question.anchorId && !findAnchorIds(set.passage?.body ?? '').includes(question.anchorId)) {
    compiler.reportError('anchorId', `the passage has no anchor "${question.anchorId}"`);
  }
  return {
    id: question.id,
    subject: set.subject,
    conceptId: question.conceptId,
    passageId: set.passage?.id ?? null,
    anchorId: question.anchorId ?? null,
    stem: compiler.compileBlocks('stem', question.stem),
    imageAsset: compiler.addFigure('figure', question.figure),
    choices: question.choices.map((choice, index) =>
      compiler.compileInline(`choices.${index}.text`, choice.text),
    ),
    choiceRationales: question.choices.map((choice, index) =>
      compiler.compileInline(`choices.${index}.rationale`, choice.rationale),
    ),
    correctIndex: getCorrectIndex(question),
    explanation: compiler.compileBlocks('explanation', question.explanation),
    difficulty: question.difficulty,
    contentVersion: sources.version,
    assets: compiler.assets,
  };
}

export function compileQuestionSet(
  set: QuestionSetSource,
  sources: ContentSources,
  context: CompileContext,
): QuestionChunk {
  return {
    passages: set.passage ? [compilePassage(set.passage, set, context)] : [],
    questions: set.questions.map(question => compileQuestion(question, set, sources, context)),
  };
}
