import { filesByPath, resetFileSystem } from '../../../test/mockFileSystem';
import { audioPlayer, audioRecorder } from './audio';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(async (path: string) => encodeURI(`file://${path}`)),
  stopRecorder: jest.fn(async () => 'recorder already stopped'),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startPlayer: jest.fn(async (uri: string) => uri),
  stopPlayer: jest.fn(async () => 'Player stopped'),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};

function emitEvent(addListener: jest.Mock, event: object) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

describe('audioRecorder', () => {
  const onProgress = jest.fn();

  function emitProgress(currentMetering: number | undefined) {
    emitEvent(mockSound.addRecordBackListener, {
      isRecording: true,
      currentPosition: 1500,
      recordSecs: 1500,
      currentMetering,
    });
  }

  it('records to a plain path, with default settings and metering', async () => {
    await audioRecorder.startRecording(onProgress);
    expect(mockSound.startRecorder).toHaveBeenCalledWith(
      '/Users/Sam Lee/Caches/recording.m4a',
      undefined,
      true,
    );
  });

  it('deletes the file of an earlier recording', async () => {
    filesByPath.set('/Users/Sam Lee/Caches/recording.m4a', Buffer.from('clip'));
    await audioRecorder.startRecording(onProgress);
    expect(filesByPath.size).toBe(0);
  });

  it('rejects when the recorder fails to start', async () => {
    mockSound.startRecorder.mockRejectedValueOnce(new Error('Failed to prepare recorder'));
    await expect(audioRecorder.startRecording(onProgress)).rejects.toThrow(
      'Failed to prepare recorder',
    );
  });

  it.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
    [undefined, 0],
  ])('reports a metering of %s dB as level %s', async (decibels, level) => {
    await audioRecorder.startRecording(onProgress);
    emitProgress(decibels);
    expect(onProgress).toHaveBeenCalledWith({ positionMs: 1500, level });
  });

  it('ignores a progress event that arrives after stopRecording', async () => {
    await audioRecorder.startRecording(onProgress);
    await audioRecorder.stopRecording();
    emitProgress(-30);
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('returns the file URI even when stopRecorder resolves with a message', async () => {
    await audioRecorder.startRecording(onProgress);
    expect(await audioRecorder.stopRecording()).toBe(
      'file:///Users/Sam%20Lee/Caches/recording.m4a',
    );
  });
});

describe('audioPlayer', () => {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };

  beforeEach(() => audioPlayer.startPlayback('file:///media/a.m4a', listener));

  it('plays the given URI', () => {
    expect(mockSound.startPlayer).toHaveBeenCalledWith('file:///media/a.m4a');
  });

  it('reports the position in milliseconds', () => {
    emitEvent(mockSound.addPlayBackListener, {
      isMuted: false,
      duration: 4000,
      currentPosition: 1200,
    });
    expect(listener.onProgress).toHaveBeenCalledWith(1200);
  });

  it('reports the end of the clip', () => {
    emitEvent(mockSound.addPlaybackEndListener, { duration: 4000, currentPosition: 4000 });
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it('releases the player and its listeners on stopPlayback', async () => {
    await audioPlayer.stopPlayback();
    expect(mockSound.removePlayBackListener).toHaveBeenCalledTimes(1);
    expect(mockSound.removePlaybackEndListener).toHaveBeenCalledTimes(1);
    expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
  });
});
