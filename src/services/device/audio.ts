import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Sound from 'react-native-nitro-sound';
import { clampNumber } from '../../utils/numbers';
import type { AudioPlayer, AudioRecorder } from '../types';
import { convertPathToUri, deleteFileIfPresent } from './files';

const RECORDING_PATH = `${CachesDirectoryPath}/recording.m4a`;
const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DECIBELS = -60;

/** A progress event that is already queued still arrives after its listener is removed. */
let isRecording = false;

export const audioRecorder: AudioRecorder = {
  async startRecording(onProgress) {
    await deleteFileIfPresent(RECORDING_PATH);
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    Sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DECIBELS }) => {
      if (isRecording) {
        onProgress({
          positionMs: currentPosition,
          level: clampNumber(1 - currentMetering / SILENCE_DECIBELS, 0, 1),
        });
      }
    });
    isRecording = true;
    // iOS release builds can corrupt an audio settings object, so the defaults apply.
    await Sound.startRecorder(RECORDING_PATH, undefined, true);
  },

  async stopRecording() {
    isRecording = false;
    Sound.removeRecordBackListener();
    // The resolved value is not a path when the recorder has already stopped.
    await Sound.stopRecorder();
    return convertPathToUri(RECORDING_PATH);
  },
};

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, listener) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    Sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
    Sound.addPlaybackEndListener(() => listener.onEnd());
    await Sound.startPlayer(uri);
  },

  async stopPlayback() {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
