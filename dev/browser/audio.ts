import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';
import type { AudioPlayer, AudioRecorder } from '../../src/services/types';
import { clampNumber } from '../../src/utils/numbers';

const PROGRESS_INTERVAL_MS = 100;
// At its default of 192 kbit/s, the encoder can hang on mono input with a sound after silence.
const AAC_BITS_PER_SEC = 64_000;

/** The server accepts only AAC, which MediaRecorder cannot encode in Debian's Chromium. */
async function convertToAac(recording: Blob): Promise<Blob> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BlobSource(recording), formats: ALL_FORMATS }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    audio: { codec: 'aac', quality: new Quality({ bitrate: AAC_BITS_PER_SEC }) },
  });
  await conversion.execute();
  return new Blob([target.buffer as ArrayBuffer], { type: 'audio/mp4' });
}

function stopMediaRecorder(recorder: MediaRecorder): Promise<Blob> {
  return new Promise(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
    recorder.stop();
  });
}

export function createBrowserAudioRecorder(): AudioRecorder {
  registerAacEncoder();
  let finishRecording = (): Promise<string> =>
    Promise.reject(new Error('no recording is in progress'));

  return {
    async startRecording(onProgress) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const recorder = new MediaRecorder(stream);
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      const samples = new Float32Array(analyser.fftSize);
      audioContext.createMediaStreamSource(stream).connect(analyser);

      recorder.start();
      const startMs = Date.now();
      const interval = setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        onProgress({
          positionMs: Date.now() - startMs,
          level: Math.sqrt(clampNumber(Math.max(...samples), 0, 1)),
        });
      }, PROGRESS_INTERVAL_MS);

      finishRecording = async () => {
        clearInterval(interval);
        const recording = await stopMediaRecorder(recorder);
        stream.getTracks().forEach(track => track.stop());
        audioContext.close();
        return URL.createObjectURL(await convertToAac(recording));
      };
    },

    stopRecording: () => finishRecording(),
  };
}

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  return {
    startPlayback(uri, listener) {
      audio.src = uri;
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      return audio.play();
    },
    stopPlayback: async () => audio.pause(),
  };
}
