import {
  SUBJECTS,
  type Concept,
  type ConceptSummary,
  type ExamForm,
  type Manifest,
  type PackCard,
  type QuestionChunk,
} from '../../../src/types/content';
import { ErrorCollector } from '../ErrorCollector';
import { Typesetter } from '../formulas/Typesetter';
import { findQuestionSets, getActiveQuestions, getChunkId } from '../sources/sourceQueries';
import type { ContentSources, FormSource } from '../sources/sourceSchemas';
import { compileConcepts } from './compileConcepts';
import { compileDeck } from './compileDeck';
import { compileQuestionSet } from './compileQuestionSet';
import type { CompileContext } from './ItemCompiler';

export interface ContentPack {
  manifest: Manifest;
  glyphPaths: string[];
  questionChunks: Record<string, QuestionChunk>;
  conceptChunks: Record<string, Concept[]>;
  deckChunks: Record<string, PackCard[]>;
}

function reportDuplicateIds(sources: ContentSources, errors: ErrorCollector): void {
  const files = [
    ...sources.questionSets.map(({ filePath, passage, questions }) => ({
      filePath,
      items: passage ? [passage, ...questions] : questions,
    })),
    ...sources.decks.map(({ filePath, cards }) => ({ filePath, items: cards })),
  ];
  const filePathsById = new Map<string, string>();
  for (const { filePath, items } of files) {
    for (const { id } of items) {
      if (filePathsById.has(id)) {
        errors.addError(`${filePath}: ${id}: id`, `already used in ${filePathsById.get(id)}`);
      }
      filePathsById.set(id, filePath);
    }
  }
}

function compileForm(form: FormSource, sources: ContentSources): ExamForm {
  const formQuestions = getActiveQuestions(
    sources.questionSets.filter(set => set.bankId === form.id),
  );
  return {
    id: form.id,
    title: form.title,
    format: form.format,
    sections: form.sections.map(section => ({
      ...section,
      questionIds: getActiveQuestions(findQuestionSets(sources, form.id, section.subject)).map(
        ({ id }) => id,
      ),
    })),
    scaleTables: form.scaleTables,
    compositeSubjects: form.compositeSubjects,
    optionalSubjects: form.optionalSubjects,
    unscoredQuestionIds: formQuestions.filter(question => question.unscored).map(({ id }) => id),
  };
}

function compileQuestionChunks(sources: ContentSources, context: CompileContext) {
  const chunks: Record<string, QuestionChunk> = {};
  for (const set of sources.questionSets) {
    const { questions, passages } = compileQuestionSet(set, sources, context);
    const chunkId = getChunkId(set);
    chunks[chunkId] ??= { questions: [], passages: [] };
    chunks[chunkId].questions.push(...questions);
    chunks[chunkId].passages.push(...passages);
  }
  return chunks;
}

function summarizeConcept(concept: Concept): ConceptSummary {
  const { id, subject, name, order, reportingCategory, testShare } = concept;
  return { id, subject, name, order, reportingCategory, testShare };
}

/**
 * Compiles `sources`, or throws one error that lists every invalid field. Speech is the slowest
 * step, so callers that only validate omit `getSpeech`.
 */
export function compilePack(
  sources: ContentSources,
  getSpeech: (tex: string) => string = () => '',
): ContentPack {
  const context = { typesetter: new Typesetter(getSpeech), errors: new ErrorCollector() };
  reportDuplicateIds(sources, context.errors);
  const questionChunks = compileQuestionChunks(sources, context);
  const concepts = compileConcepts(sources, context);
  const decks = [...sources.decks].sort((left, right) => left.order - right.order);
  const deckChunks = Object.fromEntries(decks.map(deck => [deck.id, compileDeck(deck, context)]));
  context.errors.throwIfAny();

  return {
    manifest: {
      version: sources.version,
      concepts: concepts.map(summarizeConcept),
      forms: sources.forms.map(form => compileForm(form, sources)),
      decks: decks.map(({ id, name, subject, cards }) => ({
        id,
        name,
        subject,
        cardIds: cards.map(card => card.id),
      })),
    },
    glyphPaths: context.typesetter.getGlyphPaths(),
    questionChunks,
    conceptChunks: Object.fromEntries(
      SUBJECTS.map(subject => [subject, concepts.filter(concept => concept.subject === subject)]),
    ),
    deckChunks,
  };
}
