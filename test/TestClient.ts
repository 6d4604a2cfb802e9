import { randomUUID } from 'node:crypto';
import {
  completeSignIn,
  continueAsGuest,
  requestSignInCode,
  verifySignInCode,
} from '../src/modules/account/signIn';
import { findCurrentUser, type User } from '../src/modules/account/users';
import {
  createTextCardValues,
  toCardContent,
  toCardFormValues,
  type CardContent,
} from '../src/modules/decks/cardContent';
import { CardEditSession } from '../src/modules/decks/CardEditSession';
import { addCard, updateCard } from '../src/modules/decks/cardRepository';
import { createDeck } from '../src/modules/decks/deckRepository';
import { listDeckSummaries } from '../src/modules/decks/deckSummaries';
import { loadInitialDraft } from '../src/modules/decks/loadInitialDraft';
import { loadOpenSection } from '../src/modules/exam/activeExam';
import { startAttempt } from '../src/modules/exam/attemptRepository';
import type { ExamOptions } from '../src/modules/exam/attempts';
import { SectionSession } from '../src/modules/exam/SectionSession';
import { getCardMediaFileNames } from '../src/modules/media/mediaRepository';
import { createRuntime, type Runtime } from '../src/modules/runtime/createRuntime';
import { createCardReview, saveCardReview } from '../src/modules/study/reviewRepository';
import { SyncEngine, type SyncOutcome } from '../src/modules/sync/SyncEngine';
import type { UserScope } from '../src/services/database/Table';
import { cardsTable, responsesTable } from '../src/services/database/tables';
import type { Card, Response, ReviewResult } from '../src/types/records';
import { getCurrentTimestamp } from '../src/utils/time';
import { buildResponse, DEFAULT_EXAM_OPTIONS } from './factories';
import { FakeApi, VALID_CODE } from './fakes/FakeApi';
import { FakeDevice } from './fakes/FakeDevice';

export const STUDENT_EMAIL = 'student@example.com';

/** The app's modules running on a fake device, without screens. */
export class TestClient {
  private syncEngine: { userId: string; engine: SyncEngine } | null = null;

  private constructor(
    readonly device: FakeDevice,
    readonly runtime: Runtime,
  ) {}

  static async launchClient(device = new FakeDevice()): Promise<TestClient> {
    return new TestClient(device, await createRuntime(device.services));
  }

  static async createGuest(api?: FakeApi): Promise<TestClient> {
    const client = await TestClient.launchClient(new FakeDevice(api));
    await continueAsGuest(client.runtime);
    return client;
  }

  static async createSignedIn(api?: FakeApi): Promise<TestClient> {
    const client = await TestClient.launchClient(new FakeDevice(api));
    await client.signIn();
    return client;
  }

  get user(): User | null {
    return findCurrentUser(this.runtime.userStore.getState());
  }

  get scope(): UserScope {
    return { database: this.runtime.database, userId: this.user.id, isGuest: this.user.isGuest };
  }

  /** Fails the second write of the user directory, which makes the account current. */
  async failSignInAfterMerge() {
    jest
      .spyOn(this.device.services.keyValueStore, 'setItem')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('write failed'));
    await expect(this.signIn()).rejects.toThrow('write failed');
  }

  async signIn(email = STUDENT_EMAIL, readCode = async () => VALID_CODE) {
    await requestSignInCode(this.runtime, email);
    await completeSignIn(
      this.runtime,
      await verifySignInCode(this.runtime, email, await readCode()),
    );
  }

  syncNow({ retriesTransfers = false } = {}): Promise<SyncOutcome> {
    const { scope } = this;
    if (this.syncEngine?.userId !== scope.userId) {
      this.syncEngine = {
        userId: scope.userId,
        engine: new SyncEngine(this.runtime, scope, {
          onDataChanged: () => {},
          onOutcome: () => {},
        }),
      };
    }
    return this.syncEngine.engine.requestSync({ retriesTransfers });
  }

  createDeck(name: string, frontTexts: string[] = []): Promise<string> {
    return createDeck(
      this.scope,
      { name, subject: '' },
      frontTexts.map(frontText => ({ frontText, backText: `${frontText} answer` })),
    );
  }

  /** Adds a card, and the files that `content` names. */
  async addCard(deckId: string, content: Partial<CardContent>) {
    const fullContent = { ...toCardContent(createTextCardValues('Front', 'Back')), ...content };
    this.addMediaFiles(fullContent);
    await addCard(this.scope, deckId, fullContent, randomUUID());
  }

  editCard(card: Card, changes: Partial<CardContent>) {
    return updateCard(
      this.scope,
      card,
      toCardContent(toCardFormValues({ ...card, ...changes })),
      randomUUID(),
    );
  }

  /** Stores a draft of `card`, as the editor has done when the process is killed. */
  async saveDraft(card: Card, changes: Partial<CardContent> = {}) {
    const { services } = this.device;
    const content = { ...card, ...changes };
    this.addMediaFiles(content);
    const draft = await loadInitialDraft(services.keyValueStore, this.scope, card.deckId, card.id);
    await new CardEditSession(services, this.scope, draft).saveDraft(toCardFormValues(content));
  }

  reviewCard(cardId: string, result: ReviewResult = 'knew', reviewedAt = getCurrentTimestamp()) {
    return saveCardReview(this.scope, { ...createCardReview(cardId, result), reviewedAt });
  }

  listAllCards(): Promise<Card[]> {
    return cardsTable.findRecords(this.scope, 'deleted = 0 ORDER BY front_text, id');
  }

  async listFrontTexts(): Promise<string[]> {
    return (await this.listAllCards()).map(card => card.frontText);
  }

  async listDeckNames(): Promise<string[]> {
    return (await listDeckSummaries(this.scope))
      .filter(deck => !deck.readOnly)
      .map(deck => deck.name);
  }

  addResponses(responses: Partial<Response>[]) {
    return this.scope.database.runTransaction(() =>
      responsesTable.buildInserts(this.scope, responses.map(buildResponse)),
    );
  }

  async startExam(options: Partial<ExamOptions> = {}): Promise<SectionSession> {
    await startAttempt(this.scope, { ...DEFAULT_EXAM_OPTIONS, ...options });
    const session = await this.openSection();
    session.startClock();
    return session;
  }

  /** Loads the current section from storage, as a new launch of the app does. */
  async openSection(): Promise<SectionSession> {
    await this.waitForWrites();
    return new SectionSession(
      await loadOpenSection(this.scope),
      this.scope,
      this.device.services.reporter,
    );
  }

  /** Submits an exam, answering the first questions of each section correctly. */
  async submitSections(correctCounts: number[], options: Partial<ExamOptions> = {}) {
    await this.startExam(options);
    for (const correctCount of correctCounts) {
      const session = await this.openSection();
      session.startClock();
      session.exam.items.slice(0, correctCount).forEach(({ question }, index) => {
        session.openQuestion(index);
        session.selectChoice(question.correctIndex);
      });
      await session.submitAnswers();
    }
  }

  waitForWrites() {
    return this.scope.database.waitForWrites();
  }

  private addMediaFiles(content: CardContent) {
    getCardMediaFileNames(content).forEach(fileName => this.device.mediaFileNames.add(fileName));
  }
}
