import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { createReporter } from './reporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{ name: '[DEFAULT]' }]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => mockCrashlytics),
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
}));

const mockCrashlytics = { isCrashlyticsCollectionEnabled: true };

beforeEach(() => {
  jest.clearAllMocks();
});

it('initializes Crashlytics on creation, which installs its global error handler', () => {
  createReporter();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

it('does not call Crashlytics without a Firebase app', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  const reporter = createReporter();
  reporter.setUserId('user-1');
  reporter.recordError(new Error('write failed'));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(setUserId).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

it('records the same Error instance, with its stack', () => {
  const error = new Error('write failed');
  createReporter().recordError(error);
  expect(jest.mocked(recordError).mock.lastCall?.[1]).toBe(error);
});

it('wraps any other value in an Error, because Crashlytics would ignore it', () => {
  createReporter().recordError('write failed');
  expect(recordError).toHaveBeenCalledWith(mockCrashlytics, new Error('write failed'));
});

it('sets the user id', () => {
  createReporter().setUserId('user-1');
  expect(setUserId).toHaveBeenCalledWith(mockCrashlytics, 'user-1');
});

it('clears the user id with an empty string, because Crashlytics throws for null', () => {
  createReporter().setUserId(null);
  expect(setUserId).toHaveBeenCalledWith(mockCrashlytics, '');
});
