import '@shopify/flash-list/jestSetup';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { unexpectedErrors } from './fakes/FakeDevice';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The preset's Modal never calls `onDismiss`, as iOS does once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: require('./fakes/FakeModal').FakeModal,
}));

// The test renderer performs no layout, so measured views get a phone's size.
jest.mock('../src/hooks/useLayoutSize', () => ({
  useLayoutSize: () => ({ width: 340, height: 500, onLayout: () => {} }),
}));

/** Replaces `emitter.addEventListener`, and returns the set of its current listeners. */
function trackListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = trackListeners(AppState);
AppState.emitChange = status => [...appStateListeners].forEach(listener => listener(status));

const backPressListeners = trackListeners(BackHandler);
BackHandler.emitBackPress = () => [...backPressListeners].reverse().some(listener => listener());

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction(act);

// React Query's five-minute cache timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

afterEach(() => expect(unexpectedErrors.splice(0)).toEqual([]));

afterEach(() => {
  if (jest.isMockFunction(Date.now)) {
    Date.now.mockRestore();
  }
});
