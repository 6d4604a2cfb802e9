import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import {
  createDrillResponse,
  DRILL_QUESTION_COUNT,
} from '../../src/modules/concepts/drillRepository';
import {
  findPackDeck,
  loadConcept,
  loadQuestionItems,
  manifest,
} from '../../src/modules/content/contentPack';
import { createTextCardValues, toCardContent } from '../../src/modules/decks/cardContent';
import { createCard } from '../../src/modules/decks/cardRepository';
import { createAttempt, selectSections } from '../../src/modules/exam/attempts';
import { setSectionStart } from '../../src/modules/exam/sectionClock';
import { createBlankDraft, gradeSubmission } from '../../src/modules/exam/submission';
import { createEmptyChangeSet } from '../../src/modules/sync/entities';
import type { ChangeSet } from '../../src/services/api/types';
import type { ExamForm, Question, Subject } from '../../src/types/content';
import type { SectionScore } from '../../src/types/records';
import { createRange, sumBy } from '../../src/utils/collections';
import { CALENDAR_DATE_FORMAT } from '../../src/utils/time';
import { createRandom, pickItem, type Random } from './random';
import { SAMPLE_DECKS } from './sampleDecks';

export interface HistorySize {
  dayCount: number;
  fullExamCount: number;
  subjectTestCount: number;
  drillCount: number;
  deckCount: number;
  cardsPerDeck: number;
  reviewCount: number;
}

export const SAMPLE_STUDENT_SIZE: HistorySize = {
  dayCount: 56,
  fullExamCount: 4,
  subjectTestCount: 1,
  drillCount: 45,
  deckCount: 2,
  cardsPerDeck: 6,
  reviewCount: 420,
};

const SUBJECT_ACCURACIES: Record<Subject, number> = {
  english: 0.72,
  math: 0.56,
  reading: 0.7,
  science: 0.62,
};
const ACCURACY_GAIN = 0.17;
const STUDIED_PACK_DECK_IDS = ['chemistry', 'geometry', 'grammatical-errors'];

/** Simulates a student who improves steadily. `progress` runs from 0 to 1, which is yesterday. */
class HistoryGenerator {
  readonly history = createEmptyChangeSet();

  constructor(
    private readonly size: HistorySize,
    private readonly random: Random,
  ) {}

  getTime(progress: number): dayjs.Dayjs {
    const daysAgo = 1 + Math.round((1 - progress) * (this.size.dayCount - 1));
    return dayjs()
      .subtract(daysAgo, 'day')
      .startOf('day')
      .add(9 + this.random() * 8, 'hour');
  }

  async addExam(form: ExamForm, subject: Subject | null, progress: number): Promise<void> {
    let time = this.getTime(progress);
    let attempt = createAttempt(
      { formId: form.id, subject, timed: true, timeMultiplier: 1, includesScience: true },
      time.toISOString(),
    );
    const scores: SectionScore[] = [];
    for (const section of selectSections(form, attempt)) {
      const questions = (await loadQuestionItems(section.questionIds)).map(item => item.question);
      const budgetMs = (section.timeLimitSec * 1000) / questions.length;
      const drafts = questions.map(question => ({
        ...createBlankDraft(question.id),
        chosenIndex: this.chooseAnswer(question, progress),
        flagged: this.random() < 0.04,
        timeSpentMs: Math.round(budgetMs * (0.3 + this.random() * 0.55 * question.difficulty)),
      }));
      const timeUsedSec = Math.min(
        section.timeLimitSec,
        Math.round(sumBy(drafts, draft => draft.timeSpentMs) / 1000),
      );
      attempt = setSectionStart(attempt, time.valueOf());
      time = time.add(timeUsedSec, 'second');
      const graded = gradeSubmission(
        { attempt, form, questions, drafts, timeUsedSec, submittedAt: time.toISOString() },
        scores,
      );
      attempt = graded.attempt;
      scores.push(graded.score);
      this.history.responses.push(...graded.responses);
    }
    this.history.sectionScores.push(...scores);
    this.history.attempts.push({ ...attempt, state: 'completed' });
  }

  async addDrill(progress: number): Promise<void> {
    const concept = await loadConcept(pickItem(this.random, manifest.concepts).id);
    const items = await loadQuestionItems(concept.drillQuestionIds.slice(0, DRILL_QUESTION_COUNT));
    const time = this.getTime(progress);
    const session = {
      id: randomUUID(),
      conceptId: concept.id,
      startedAt: time.toISOString(),
      endedAt: time.add(items.length, 'minute').toISOString(),
    };
    this.history.drillSessions.push(session);
    items.forEach(({ question }, questionIndex) => {
      const answer = {
        question,
        questionIndex,
        chosenIndex: this.chooseAnswer(question, progress),
        timeSpentMs: 45_000,
      };
      this.history.responses.push(
        createDrillResponse(session, answer, time.add(questionIndex, 'minute').toISOString()),
      );
    });
  }

  addDeck(deckIndex: number): void {
    const { name, subject, cards } = SAMPLE_DECKS[deckIndex % SAMPLE_DECKS.length];
    const deck = {
      id: randomUUID(),
      name: deckIndex < SAMPLE_DECKS.length ? name : `${name} ${deckIndex}`,
      subject,
      updatedAt: this.getTime(0).toISOString(),
    };
    this.history.decks.push(deck);
    for (const order of createRange(this.size.cardsPerDeck)) {
      const [frontText, backText] = cards[order % cards.length];
      const values = createTextCardValues(
        order < cards.length ? frontText : `${frontText} ${order}`,
        backText,
      );
      this.history.cards.push(createCard(deck.id, order, toCardContent(values)));
    }
  }

  addReviews(): void {
    const packCardIds = STUDIED_PACK_DECK_IDS.flatMap(
      deckId => findPackDeck(deckId)?.cardIds.slice(0, 24) ?? [],
    );
    const cardIds = [...this.history.cards.map(card => card.id), ...packCardIds];
    for (const progress of spreadProgress(this.size.reviewCount)) {
      this.history.cardReviews.push({
        id: randomUUID(),
        cardId: pickItem(this.random, cardIds),
        result: this.random() < 0.9 ? 'knew' : 'learning',
        reviewedAt: this.getTime(progress).toISOString(),
      });
    }
  }

  private chooseAnswer(
    { subject, difficulty, correctIndex, choices }: Question,
    progress: number,
  ): number {
    const accuracy =
      SUBJECT_ACCURACIES[subject] + ACCURACY_GAIN * progress + (2 - difficulty) * 0.1;
    return this.random() < accuracy ? correctIndex : (correctIndex + 1) % choices.length;
  }
}

function spreadProgress(count: number): number[] {
  return createRange(count).map(index => (count === 1 ? 0.5 : index / (count - 1)));
}

export async function generateHistory(size: HistorySize, seed = 1): Promise<ChangeSet> {
  const generator = new HistoryGenerator(size, createRandom(seed));
  const getFormAt = (index: number) => manifest.forms[index % manifest.forms.length];
  for (const [index, progress] of spreadProgress(size.fullExamCount).entries()) {
    await generator.addExam(getFormAt(index), null, progress);
  }
  for (const [index, progress] of spreadProgress(size.subjectTestCount).entries()) {
    await generator.addExam(getFormAt(index), 'math', progress);
  }
  for (const progress of spreadProgress(size.drillCount)) {
    await generator.addDrill(progress);
  }
  createRange(size.deckCount).forEach(deckIndex => generator.addDeck(deckIndex));
  generator.addReviews();
  const user = {
    targetScore: 32,
    testDate: dayjs().add(30, 'day').format(CALENDAR_DATE_FORMAT),
    createdAt: generator.getTime(0).toISOString(),
  };
  return { ...generator.history, user };
}
