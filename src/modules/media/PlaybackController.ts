import type { AudioPlayer } from '../../services/types';
import { SerialQueue } from '../../utils/SerialQueue';
import { Store } from '../../utils/Store';

interface PlaybackState {
  playingUri: string | null;
  positionMs: number;
}

const IDLE_STATE: PlaybackState = { playingUri: null, positionMs: 0 };

/** Owns the app's one audio player, so that starting a clip stops any other. */
export class PlaybackController extends Store<PlaybackState> {
  private readonly queue = new SerialQueue();

  constructor(private readonly player: AudioPlayer) {
    super(IDLE_STATE);
  }

  playClip(uri: string): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.stopPlayer();
      await this.player.startPlayback(uri, {
        onProgress: positionMs => this.setState({ positionMs }),
        onEnd: () => this.stopClip(uri),
      });
      this.setState({ playingUri: uri });
    });
  }

  /** Stops the clip at `uri` if it is playing, or any clip without `uri`. */
  stopClip(uri?: string): Promise<void> {
    return this.queue.enqueue(async () => {
      if (uri === undefined || uri === this.getState().playingUri) {
        await this.stopPlayer();
      }
    });
  }

  private async stopPlayer(): Promise<void> {
    if (this.getState().playingUri !== null) {
      this.setState(IDLE_STATE);
      await this.player.stopPlayback();
    }
  }
}
