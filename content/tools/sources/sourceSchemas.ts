import { z } from 'zod';
import { EXAM_FORMATS, PASSAGE_TYPES, SUBJECTS } from '../../../src/types/content';
import { figureSchema } from './figureSchemas';
import { flagSchema, idSchema, numberSchema, textSchema } from './scalarSchemas';

const subjectSchema = z.enum(SUBJECTS);
const figuresSchema = z.record(idSchema, figureSchema).default({});

export const packSchema = z.strictObject({ version: numberSchema });

export const categoriesSchema = z.array(
  z.strictObject({
    subject: subjectSchema,
    reportingCategory: textSchema,
    concepts: z.record(idSchema, textSchema),
  }),
);

export const formSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  format: z.enum(EXAM_FORMATS),
  draft: flagSchema,
  compositeSubjects: z.array(subjectSchema),
  optionalSubjects: z.array(subjectSchema),
  sections: z.array(
    z.strictObject({
      subject: subjectSchema,
      timeLimitSec: numberSchema,
      breakAfterSec: numberSchema.default(0),
    }),
  ),
  scaleTables: z.record(subjectSchema, z.array(numberSchema)),
});

const questionSchema = z.strictObject({
  id: idSchema,
  conceptId: idSchema,
  difficulty: z.enum(['1', '2', '3']).transform(Number),
  anchorId: idSchema.optional(),
  unscored: flagSchema,
  retired: flagSchema,
  stem: textSchema,
  figure: figureSchema.optional(),
  choices: z
    .array(z.strictObject({ text: textSchema, correct: flagSchema, rationale: textSchema }))
    .min(4)
    .max(5)
    .refine(
      choices => choices.filter(choice => choice.correct).length === 1,
      'expected exactly one choice with correct: true',
    )
    .refine(
      choices => new Set(choices.map(choice => choice.text)).size === choices.length,
      'expected distinct choice texts',
    ),
  explanation: textSchema,
});

const passageSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  passageType: z.enum(PASSAGE_TYPES),
  paired: flagSchema,
  body: textSchema,
  figures: figuresSchema,
});

export const questionSetSchema = z.strictObject({
  subject: subjectSchema,
  passage: passageSchema.optional(),
  questions: z.array(questionSchema).min(1),
});

export const lessonSchema = z.strictObject({
  conceptId: idSchema,
  body: textSchema,
  figures: figuresSchema,
});

const cardSideSchema = z.strictObject({
  text: textSchema,
  plainText: textSchema.optional(),
  figure: figureSchema.optional(),
});

export const deckSchema = z.strictObject({
  id: idSchema,
  name: textSchema.max(60),
  subject: subjectSchema,
  order: numberSchema,
  cards: z.array(z.strictObject({ id: idSchema, front: cardSideSchema, back: cardSideSchema })),
});

/** A parsed source file with its path relative to the content directory. */
export type SourceFile<Schema extends z.ZodType> = z.infer<Schema> & { filePath: string };

export type CategorySource = z.infer<typeof categoriesSchema>[number];
export type QuestionSource = z.infer<typeof questionSchema>;
export type PassageSource = z.infer<typeof passageSchema>;
export type CardSideSource = z.infer<typeof cardSideSchema>;
export type FormSource = SourceFile<typeof formSchema>;
export type LessonSource = SourceFile<typeof lessonSchema>;
export type DeckSource = SourceFile<typeof deckSchema>;

/** `bankId` is a form id or `DRILL_BANK_ID`. */
export type QuestionSetSource = SourceFile<typeof questionSetSchema> & { bankId: string };

export const DRILL_BANK_ID = 'drill';

export interface ContentSources {
  version: number;
  categories: CategorySource[];
  forms: FormSource[];
  questionSets: QuestionSetSource[];
  lessons: LessonSource[];
  decks: DeckSource[];
}
