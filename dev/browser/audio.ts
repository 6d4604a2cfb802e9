import type { AudioPlayer, AudioRecorder } from '../../src/services/types';
import { clampNumber } from '../../src/utils/numbers';

const PROGRESS_INTERVAL_MS = 100;

export function createBrowserAudioRecorder(): AudioRecorder {
  let finishRecording = (): Promise<string> =>
    Promise.reject(new Error('no recording is in progress'));

  return {
    async startRecording(onProgress) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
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

      finishRecording = () =>
        new Promise(resolve => {
          clearInterval(interval);
          recorder.ondataavailable = event => resolve(URL.createObjectURL(event.data));
          recorder.stop();
          stream.getTracks().forEach(track => track.stop());
          audioContext.close();
        });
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
