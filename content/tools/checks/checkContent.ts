import { SUBJECTS, type Subject } from '../../../src/types/content';
import { countWords, findQuestionSets, getActiveQuestions } from '../sources/sourceQueries';
import {
  DRILL_BANK_ID,
  type ContentSources,
  type DeckSource,
  type LessonSource,
} from '../sources/sourceSchemas';
import { checkFormSection } from './checkFormSection';
import { checkQuestionQuality } from './checkQuestionQuality';
import { findNearDuplicates } from './findNearDuplicates';
import { countViolations, createMeasurement, type Measurement } from './measurement';

export interface CheckGroup {
  title: string;
  measurements: Measurement[];
}

const MIN_DECK_CARD_COUNT = 60;
const MIN_DRILL_QUESTION_COUNT = 12;
const LESSON_HEADINGS = ['## The rule', '## Worked example', '## The usual trap'];

function checkDeck({ cards }: DeckSource): Measurement[] {
  const fronts = cards.map(card => JSON.stringify(card.front));
  const repeatedCards = cards.filter((_, index) => fronts.indexOf(fronts[index]) !== index);
  return [
    createMeasurement('cards', cards.length, [MIN_DECK_CARD_COUNT, Infinity]),
    countViolations(
      'repeated fronts',
      repeatedCards.map(card => card.id),
    ),
  ];
}

function checkLessons(lessons: LessonSource[]): Measurement[] {
  const incompleteLessons = lessons.filter(
    ({ body }) => !LESSON_HEADINGS.every(heading => body.includes(heading)),
  );
  return [
    countViolations(
      'lessons without the three headings',
      incompleteLessons.map(lesson => lesson.conceptId),
    ),
    ...lessons.map(({ conceptId, body }) =>
      createMeasurement(`words in ${conceptId}`, countWords(body), [180, 450]),
    ),
  ];
}

function checkDrillPool(sources: ContentSources, subject: Subject): Measurement[] {
  const questions = getActiveQuestions(findQuestionSets(sources, DRILL_BANK_ID, subject));
  const conceptIds = [...new Set(questions.map(question => question.conceptId))];
  return conceptIds.map(conceptId =>
    createMeasurement(
      `${conceptId} questions`,
      questions.filter(question => question.conceptId === conceptId).length,
      [MIN_DRILL_QUESTION_COUNT, Infinity],
    ),
  );
}

function checkSubject(sources: ContentSources, subject: Subject): CheckGroup[] {
  const subjectSets = sources.questionSets.filter(set => set.subject === subject);
  if (subjectSets.length === 0) {
    return [];
  }
  const bankGroups = [...new Set(subjectSets.map(set => set.bankId))].map(bankId => {
    const form = sources.forms.find(candidate => candidate.id === bankId);
    const questions = getActiveQuestions(findQuestionSets(sources, bankId, subject));
    return {
      title: `${bankId} ${subject}`,
      measurements: [
        ...(form ? checkFormSection(form, subject, sources) : checkDrillPool(sources, subject)),
        ...checkQuestionQuality(questions, subject),
      ],
    };
  });
  const duplicates = countViolations('near-duplicate pairs', findNearDuplicates(subjectSets));
  return [...bankGroups, { title: `all ${subject}`, measurements: [duplicates] }];
}

/** Checks whatever `sources` holds, which may be a part of the bank. */
export function checkContent(sources: ContentSources): CheckGroup[] {
  return [
    ...SUBJECTS.flatMap(subject => checkSubject(sources, subject)),
    ...sources.decks.map(deck => ({ title: `${deck.id} deck`, measurements: checkDeck(deck) })),
    { title: 'lessons', measurements: checkLessons(sources.lessons) },
  ];
}

/** Checks that nothing is missing from the whole bank. */
export function checkCompleteness(sources: ContentSources): CheckGroup {
  const emptySections = sources.forms.flatMap(form =>
    SUBJECTS.filter(subject => findQuestionSets(sources, form.id, subject).length === 0).map(
      subject => `${form.id} ${subject}`,
    ),
  );
  const conceptIds = sources.categories.flatMap(category => Object.keys(category.concepts));
  const drillQuestions = getActiveQuestions(
    sources.questionSets.filter(set => set.bankId === DRILL_BANK_ID),
  );
  const listMissingIds = (items: { conceptId: string }[]) =>
    conceptIds.filter(id => !items.some(item => item.conceptId === id));
  return {
    title: 'completeness',
    measurements: [
      countViolations('empty sections', emptySections),
      countViolations('concepts without a lesson', listMissingIds(sources.lessons)),
      countViolations('concepts without a drill', listMissingIds(drillQuestions)),
    ],
  };
}
