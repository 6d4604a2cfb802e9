import { Platform } from 'react-native';

/** Babel inlines this variable, and requires an HTTPS address in a release build. */
declare const process: { env: { AIM36_API_URL?: string } };

// The Android emulator reaches its host at 10.0.2.2.
const DEBUG_API_URL = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export const API_URL = process.env.AIM36_API_URL ?? DEBUG_API_URL;
