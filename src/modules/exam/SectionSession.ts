import dayjs from 'dayjs';
import type { UserScope } from '../../services/database/Table';
import type { Reporter } from '../../services/types';
import type { ExamForm, ExamSection, QuestionItem } from '../../types/content';
import type { Attempt } from '../../types/records';
import { applyChoice, applyElimination } from '../../utils/choiceSelection';
import { replaceItem } from '../../utils/collections';
import { clampNumber } from '../../utils/numbers';
import { Store } from '../../utils/Store';
import { toTimestamp } from '../../utils/time';
import { saveOpenSection, submitSection, type ExamProgress } from './attemptRepository';
import {
  compensateClockChange,
  getDeadlineMs,
  getSectionStartMs,
  setSectionStart,
} from './sectionClock';
import type { DraftResponse } from './submission';

export interface OpenSection {
  attempt: Attempt;
  form: ExamForm;
  sections: ExamSection[];
  items: QuestionItem[];
  drafts: DraftResponse[];
  progress: ExamProgress | null;
}

export interface SectionOutcome {
  /** The attempt after the submission. */
  attempt: Attempt;
  wasAutoSubmitted: boolean;
}

interface SectionState {
  phase: 'directions' | 'running' | 'paused' | 'submitting';
  questionIndex: number;
  drafts: DraftResponse[];
  /** Remaining seconds when timed, and elapsed seconds otherwise. */
  clockSec: number;
  hasSaveError: boolean;
  outcome: SectionOutcome | null;
}

/** A longer gap between two clock readings means that the app was suspended. */
const MAX_FOREGROUND_GAP_MS = 5000;
const HEARTBEAT_INTERVAL_MS = 10_000;

/**
 * The current section of an attempt. A change shows at once and is written straight away; if the
 * write fails, the change stays in memory and goes out with the next write or the submission.
 */
export class SectionSession extends Store<SectionState> {
  readonly section: ExamSection;
  private attempt: Attempt;
  private lastObservedMs: number;
  private lastSavedMs = Date.now();
  private pausedElapsedMs: number | null;
  private readonly timeSpentMs: number[];
  private readonly unsavedIndexes = new Set<number>();

  constructor(
    readonly exam: OpenSection,
    private readonly scope: UserScope,
    private readonly reporter: Reporter,
  ) {
    const { attempt, drafts, progress } = exam;
    super({
      phase: 'directions',
      questionIndex: progress?.questionIndex ?? 0,
      drafts,
      clockSec: 0,
      hasSaveError: false,
      outcome: null,
    });
    this.section = exam.sections[attempt.currentSection];
    this.attempt = attempt;
    this.lastObservedMs = dayjs(progress?.lastObservedAt).valueOf();
    this.pausedElapsedMs = progress?.pausedElapsedMs ?? null;
    this.timeSpentMs = drafts.map(draft => draft.timeSpentMs);
    if (getSectionStartMs(attempt) !== null) {
      this.setState({
        phase: this.pausedElapsedMs === null ? 'running' : 'paused',
        clockSec: this.getClockSec(),
      });
    }
  }

  /** Starts the clock after the directions, or after a pause. */
  startClock(): void {
    const { phase } = this.getState();
    if (phase === 'directions' || phase === 'paused') {
      this.lastObservedMs = Date.now();
      this.attempt = setSectionStart(
        this.attempt,
        this.lastObservedMs - (this.pausedElapsedMs ?? 0),
      );
      this.pausedElapsedMs = null;
      this.setState({ phase: 'running', clockSec: this.getClockSec() });
      this.saveChanges();
    }
  }

  pauseClock(): void {
    if (!this.attempt.timed && this.advanceClock()) {
      this.pausedElapsedMs = this.getElapsedMs();
      this.setState({ phase: 'paused' });
      this.saveChanges();
    }
  }

  /** Reads the device clock, submits at the deadline, and returns whether the section is running. */
  advanceClock(): boolean {
    const { phase, questionIndex } = this.getState();
    if (phase !== 'running') {
      return false;
    }
    const nowMs = Date.now();
    const gapMs = nowMs - this.lastObservedMs;
    this.attempt = compensateClockChange(this.attempt, this.lastObservedMs, nowMs);
    this.lastObservedMs = nowMs;
    if (gapMs > 0 && gapMs <= MAX_FOREGROUND_GAP_MS) {
      this.timeSpentMs[questionIndex] += gapMs;
    }
    this.setState({ clockSec: this.getClockSec() });

    if (this.isPastDeadline()) {
      this.writeSubmission();
      return false;
    }
    if (gapMs < 0 || nowMs - this.lastSavedMs >= HEARTBEAT_INTERVAL_MS) {
      this.saveChanges();
    }
    return true;
  }

  /** Saves the clock reading now, before the app is suspended and its heartbeat stops. */
  checkpointClock(): void {
    if (this.advanceClock()) {
      this.saveChanges();
    }
  }

  openQuestion(questionIndex: number): void {
    if (this.advanceClock()) {
      this.unsavedIndexes.add(this.getState().questionIndex);
      this.setState({ questionIndex: clampNumber(questionIndex, 0, this.exam.items.length - 1) });
      this.saveChanges();
    }
  }

  selectChoice(choiceIndex: number): void {
    this.updateDraft(draft => applyChoice(draft, choiceIndex));
  }

  toggleElimination(choiceIndex: number): void {
    this.updateDraft(draft => applyElimination(draft, choiceIndex));
  }

  toggleFlag(): void {
    this.updateDraft(({ flagged }) => ({ flagged: !flagged }));
  }

  async submitAnswers(): Promise<void> {
    if (this.advanceClock()) {
      await this.writeSubmission();
    }
  }

  retrySave(): Promise<void> {
    return this.getState().phase === 'submitting' ? this.writeSubmission() : this.saveChanges();
  }

  private getElapsedMs(): number {
    return (
      this.pausedElapsedMs ??
      this.lastObservedMs - (getSectionStartMs(this.attempt) ?? this.lastObservedMs)
    );
  }

  private getClockSec(): number {
    const elapsedSec = Math.floor(this.getElapsedMs() / 1000);
    return this.attempt.timed ? Math.max(0, this.section.timeLimitSec - elapsedSec) : elapsedSec;
  }

  private isPastDeadline(): boolean {
    return this.attempt.timed && this.getClockSec() === 0;
  }

  private getTimedDrafts(): DraftResponse[] {
    return this.getState().drafts.map((draft, index) => ({
      ...draft,
      timeSpentMs: this.timeSpentMs[index],
    }));
  }

  private updateDraft(getChanges: (draft: DraftResponse) => Partial<DraftResponse>): void {
    if (this.advanceClock()) {
      const { drafts, questionIndex } = this.getState();
      const draft = drafts[questionIndex];
      this.setState({
        drafts: replaceItem(drafts, questionIndex, { ...draft, ...getChanges(draft) }),
      });
      this.saveChanges();
    }
  }

  private async saveChanges(): Promise<void> {
    const { questionIndex } = this.getState();
    const indexes = [...this.unsavedIndexes.add(questionIndex)];
    const drafts = this.getTimedDrafts().filter((_, index) => indexes.includes(index));
    const progress = {
      questionIndex,
      lastObservedAt: toTimestamp(this.lastObservedMs),
      pausedElapsedMs: this.pausedElapsedMs,
    };
    this.unsavedIndexes.clear();
    this.lastSavedMs = this.lastObservedMs;
    try {
      await saveOpenSection(this.scope, this.attempt, progress, drafts);
      this.setState({ hasSaveError: this.unsavedIndexes.size > 0 });
    } catch (error) {
      indexes.forEach(index => this.unsavedIndexes.add(index));
      this.reportSaveError(error);
    }
  }

  private async writeSubmission(): Promise<void> {
    const wasAutoSubmitted = this.isPastDeadline();
    const deadlineMs = getDeadlineMs(this.attempt, this.section) ?? Infinity;
    this.setState({ phase: 'submitting', hasSaveError: false });
    try {
      const attempt = await submitSection(this.scope, {
        attempt: this.attempt,
        form: this.exam.form,
        questions: this.exam.items.map(item => item.question),
        drafts: this.getTimedDrafts(),
        timeUsedSec: wasAutoSubmitted
          ? this.section.timeLimitSec
          : Math.floor(this.getElapsedMs() / 1000),
        submittedAt: toTimestamp(Math.min(this.lastObservedMs, deadlineMs)),
      });
      this.setState({ outcome: { attempt, wasAutoSubmitted } });
    } catch (error) {
      this.reportSaveError(error);
    }
  }

  private reportSaveError(error: unknown): void {
    if (!this.getState().hasSaveError) {
      this.reporter.recordError(error);
      this.setState({ hasSaveError: true });
    }
  }
}
