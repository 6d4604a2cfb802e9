import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../types';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const permissions: Permissions = {
  requestAccess: async name => (await request(NATIVE_PERMISSIONS[name])) === RESULTS.GRANTED,
  hasAccess: async name => (await check(NATIVE_PERMISSIONS[name])) === RESULTS.GRANTED,
  openSettings: () => openSettings(),
};
