import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { MediaFile } from '../../src/media/media.dto.js';
import type {
  Attempt,
  Card,
  CardReview,
  Deck,
  DrillSession,
  Response,
  SectionScore,
  UserRecord,
} from '../../src/sync/record.dto.js';
import type { ChangeSet } from '../../src/sync/sync.dto.js';

const TIMESTAMP = '2026-03-14T15:09:26.530Z';

export function createEmail(): string {
  return `student-${randomUUID()}@example.com`;
}

export function createList<Item>(length: number, createItem: () => Item): Item[] {
  return Array.from({ length }, () => createItem());
}

export function createUserRecord(overrides?: Partial<UserRecord>): UserRecord {
  return { targetScore: 32, testDate: '2026-06-13', createdAt: TIMESTAMP, ...overrides };
}

export function createAttempt(overrides?: Partial<Attempt>): Attempt {
  return {
    id: randomUUID(),
    kind: 'full',
    formId: 'classic-1',
    subject: null,
    timed: true,
    timeMultiplier: 1.5,
    includesScience: true,
    state: 'abandoned',
    currentSection: 1,
    sectionStartedAt: ['2026-03-14T14:00:00.000Z', '2026-03-14T14:45:00.001Z'],
    sectionSubmittedAt: ['2026-03-14T14:44:59.999Z', null],
    startedAt: '2026-03-14T14:00:00.000Z',
    completedAt: null,
    compositeScore: null,
    ...overrides,
  };
}

export function createSectionScore(): SectionScore {
  return {
    id: randomUUID(),
    attemptId: randomUUID(),
    subject: 'english',
    raw: 61,
    scaled: 27,
    scoredQuestionCount: 75,
    timeUsedSec: 2699,
  };
}

export function createResponse(overrides?: Partial<Response>): Response {
  return {
    id: randomUUID(),
    attemptId: randomUUID(),
    drillSessionId: null,
    questionId: 'math-017',
    conceptId: 'linear-equations',
    subject: 'math',
    questionIndex: 16,
    chosenIndex: 4,
    isCorrect: true,
    flagged: false,
    timeSpentMs: 41_250,
    answeredAt: TIMESTAMP,
    ...overrides,
  };
}

export function createDrillSession(overrides?: Partial<DrillSession>): DrillSession {
  return {
    id: randomUUID(),
    conceptId: 'commas',
    startedAt: TIMESTAMP,
    endedAt: null,
    ...overrides,
  };
}

export function createDeck(overrides?: Partial<Deck>): Deck {
  return {
    id: randomUUID(),
    name: 'Ions',
    subject: 'Chemistry',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createCard(overrides?: Partial<Card>): Card {
  return {
    id: randomUUID(),
    originalCardId: randomUUID(),
    deckId: randomUUID(),
    sourceCardId: 'chemistry-001',
    frontText: 'What is the formula of the sulfate ion?',
    frontImageUri: `${randomUUID()}.jpg`,
    frontAudioUri: null,
    frontAudioSec: null,
    backText: 'SO₄²⁻',
    backImageUri: null,
    backAudioUri: `${randomUUID()}.m4a`,
    backAudioSec: 60,
    order: 3,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createCardReview(overrides?: Partial<CardReview>): CardReview {
  return {
    id: randomUUID(),
    cardId: randomUUID(),
    result: 'knew',
    reviewedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns one row of every entity. */
export function createFullChangeSet(): ChangeSet {
  return {
    user: createUserRecord(),
    attempts: [createAttempt()],
    sectionScores: [createSectionScore()],
    responses: [createResponse()],
    drillSessions: [createDrillSession()],
    decks: [createDeck()],
    cards: [createCard()],
    cardReviews: [createCardReview()],
    tombstones: [{ entity: 'cards', id: randomUUID() }],
  };
}

/** Returns a JFIF header, zero-padded to `byteCount`. */
export function createImageFile(byteCount = 100): MediaFile {
  const content = Buffer.alloc(byteCount);
  content.write('\xff\xd8\xff\xe0\0\x10JFIF', 'latin1');
  return { id: `${randomUUID()}.jpg`, content };
}

/** Returns the content of `test/fixtures/<fixtureName>` with an audio id. */
export function createAudioFile(fixtureName = 'aac.m4a'): MediaFile {
  const content = readFileSync(new URL(`../fixtures/${fixtureName}`, import.meta.url));
  return { id: `${randomUUID()}.m4a`, content };
}
