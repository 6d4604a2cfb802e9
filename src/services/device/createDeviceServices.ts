import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { API_URL } from '../../config/api';
import { createApiClient } from '../api/createApiClient';
import type { Services } from '../types';
import { setNativeAppearance } from './appearance';
import { audioPlayer, audioRecorder } from './audio';
import { openDatabaseConnection } from './databaseConnection';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { imageSource } from './imageSource';
import { keepAwake } from './keepAwake';
import { mediaStore } from './mediaStore';
import { createNetworkStatus } from './networkStatus';
import { permissions } from './permissions';
import { createReporter } from './reporter';
import { tokenStore } from './tokenStore';

export function createDeviceServices(): Services {
  return {
    reporter: createReporter(),
    openDatabaseConnection,
    hideBootSplash: () => BootSplash.hide({ fade: true }),
    setNativeAppearance,
    moveAccessibilityFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    appVersion: getVersion(),
    keyValueStore: AsyncStorage,
    tokenStore,
    mediaStore,
    imageSource,
    audioRecorder,
    audioPlayer,
    permissions,
    networkStatus: createNetworkStatus(),
    haptics,
    keepAwake,
    documentPicker,
    apiClient: createApiClient(API_URL),
  };
}
