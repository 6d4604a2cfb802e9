import { Platform } from 'react-native';

/** The HTTPS address of the deployed server. Set it before building a release. */
const RELEASE_API_URL = '';

// The Android emulator reaches its host at 10.0.2.2.
const DEBUG_API_URL = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export function getApiUrl(): string {
  if (__DEV__) {
    return DEBUG_API_URL;
  }
  if (!RELEASE_API_URL.startsWith('https://')) {
    throw new Error(`RELEASE_API_URL must be an HTTPS address, got "${RELEASE_API_URL}"`);
  }
  return RELEASE_API_URL;
}
