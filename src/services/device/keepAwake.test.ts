import { keepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => {
    mockKeepsScreenOn = true;
  },
  deactivateKeepAwake: () => {
    mockKeepsScreenOn = false;
  },
}));

let mockKeepsScreenOn = false;

it('keeps the screen on until the lock is released', () => {
  const releaseLock = keepAwake.acquireWakeLock();
  expect(mockKeepsScreenOn).toBe(true);
  releaseLock();
  expect(mockKeepsScreenOn).toBe(false);
});

it('keeps the screen on until the last of two locks is released', () => {
  const releaseFirstLock = keepAwake.acquireWakeLock();
  const releaseSecondLock = keepAwake.acquireWakeLock();
  releaseFirstLock();
  expect(mockKeepsScreenOn).toBe(true);
  releaseSecondLock();
  expect(mockKeepsScreenOn).toBe(false);
});
