import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { Reporter } from '../types';

/** Reports to Crashlytics, or nowhere in a build without Firebase configuration files. */
export function createReporter(): Reporter {
  if (getApps().length === 0) {
    return { setUserId: () => {}, recordError: () => {} };
  }
  // The first call installs the global error handler.
  const crashlytics = getCrashlytics();
  return {
    setUserId: userId => setUserId(crashlytics, userId ?? ''),
    recordError: error =>
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}
