/** The content pack format. `content/tools` writes it and `modules/content` reads it. */

export const SUBJECTS = ['english', 'math', 'reading', 'science'] as const;
export type Subject = (typeof SUBJECTS)[number];

export const EXAM_FORMATS = ['classic', 'enhanced'] as const;
export type ExamFormat = (typeof EXAM_FORMATS)[number];

export const PASSAGE_TYPES = [
  'narrative',
  'informational',
  'argumentative',
  'shared-information',
  'literary-narrative',
  'social-science',
  'humanities',
  'natural-science',
  'data-representation',
  'research-summary',
  'conflicting-viewpoints',
] as const;
export type PassageType = (typeof PASSAGE_TYPES)[number];

/** A typeset formula. Lengths are thousandths of an em, and y points up from the baseline. */
export interface Formula {
  width: number;
  ascent: number;
  descent: number;
  /** Comma-separated `glyphIndex x y scale` tuples. Hermes stores equal strings once. */
  glyphs: string;
  /** Comma-separated `x y width height` tuples for fraction bars and other rectangles. */
  rules: string;
  speech: string;
}

interface FigureHeading {
  label: string | null;
  caption: string | null;
}

export interface DrawingFigure extends FigureHeading {
  kind: 'graph' | 'diagram';
  description: string;
  viewBox: { x: number; y: number; width: number; height: number };
  /** SVG elements in which `{name}` is a theme color and `{12}` is a glyph's path data. */
  markup: string;
}

export interface TableFigure extends FigureHeading {
  kind: 'table';
  /** Markdown cells. The first row is the header. */
  rows: string[][];
  minColumnWidths: number[];
}

export type Figure = DrawingFigure | TableFigure;

/** Targets of an item's Markdown: `` `0` `` is `formulas[0]`, and `![](id)` is `figures[id]`. */
export interface ContentAssets {
  formulas: Formula[];
  figures: Record<string, Figure>;
}

export interface Question {
  id: string;
  subject: Subject;
  conceptId: string;
  passageId: string | null;
  /** The `[text](#anchorId)` span of the passage that the question refers to. */
  anchorId: string | null;
  stem: string;
  /** The key in `assets.figures` of the figure below the stem. */
  imageAsset: string | null;
  choices: string[];
  choiceRationales: string[];
  correctIndex: number;
  explanation: string;
  difficulty: number;
  contentVersion: number;
  assets: ContentAssets;
}

export interface Passage {
  id: string;
  subject: Subject;
  passageType: PassageType;
  title: string;
  body: string;
  assets: ContentAssets;
}

export interface QuestionItem {
  question: Question;
  passage: Passage | null;
}

export interface ConceptSummary {
  id: string;
  subject: Subject;
  name: string;
  order: number;
  reportingCategory: string;
  /** The fraction of all exam forms' questions that test this concept. */
  testShare: number;
}

export interface Concept extends ConceptSummary {
  lessonMarkdown: string;
  drillQuestionIds: string[];
  assets: ContentAssets;
}

export interface ExamSection {
  subject: Subject;
  questionIds: string[];
  timeLimitSec: number;
  breakAfterSec: number;
}

export interface ExamForm {
  id: string;
  title: string;
  format: ExamFormat;
  sections: ExamSection[];
  scaleTables: Record<Subject, number[]>;
  compositeSubjects: Subject[];
  optionalSubjects: Subject[];
  unscoredQuestionIds: string[];
}

export interface PackCardSide {
  markdown: string;
  /** The same content without markup, which an editable copy stores. */
  plainText: string;
  imageAsset: string | null;
}

export interface PackCard {
  id: string;
  front: PackCardSide;
  back: PackCardSide;
  assets: ContentAssets;
}

export interface PackDeck {
  id: string;
  name: string;
  subject: Subject;
  cardIds: string[];
}

/** The only part of the pack that is read at start-up. */
export interface Manifest {
  version: number;
  concepts: ConceptSummary[];
  forms: ExamForm[];
  decks: PackDeck[];
}

/** One subject of a form or of the drill pool, retired questions included. */
export interface QuestionChunk {
  questions: Question[];
  passages: Passage[];
}
