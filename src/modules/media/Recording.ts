import { MAX_AUDIO_DURATION_SEC } from '../../config/limits';
import type { AudioRecorder, RecordingProgress } from '../../services/types';
import { clampNumber } from '../../utils/numbers';
import { Store } from '../../utils/Store';

interface RecordingState {
  positionMs: number;
  levels: number[];
}

const MAX_DURATION_MS = MAX_AUDIO_DURATION_SEC * 1000;
/** The recorder has no interruption event. During a call, its progress events just stop. */
const PROGRESS_TIMEOUT_MS = 2000;

/** One use of the microphone. It calls `onAutoStop` at the length limit or on an interruption. */
export class Recording extends Store<RecordingState> {
  private autoStopTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly onAutoStop: () => void,
  ) {
    super({ positionMs: 0, levels: [] });
  }

  async startRecording(): Promise<void> {
    await this.recorder.startRecording(progress => this.handleProgress(progress));
    this.scheduleAutoStop();
  }

  async finishRecording(): Promise<{ uri: string; durationSec: number }> {
    clearTimeout(this.autoStopTimeout);
    const durationSec = clampNumber(
      Math.round(this.getState().positionMs / 1000),
      1,
      MAX_AUDIO_DURATION_SEC,
    );
    return { uri: await this.recorder.stopRecording(), durationSec };
  }

  private handleProgress({ positionMs, level }: RecordingProgress): void {
    this.setState({
      positionMs: Math.min(positionMs, MAX_DURATION_MS),
      levels: [...this.getState().levels, level],
    });
    this.scheduleAutoStop();
  }

  private scheduleAutoStop(): void {
    clearTimeout(this.autoStopTimeout);
    const remainingMs = MAX_DURATION_MS - this.getState().positionMs;
    this.autoStopTimeout = setTimeout(this.onAutoStop, Math.min(remainingMs, PROGRESS_TIMEOUT_MS));
  }
}
