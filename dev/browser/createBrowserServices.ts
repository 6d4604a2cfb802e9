import { version } from '../../package.json';
import { createApiClient } from '../../src/services/api/createApiClient';
import type { Permissions, Services } from '../../src/services/types';
import { createBrowserAudioPlayer, createBrowserAudioRecorder } from './audio';
import { openDatabaseConnection } from './database';
import { browserDocumentPicker, browserImageSource } from './pickers';
import { createBrowserMediaStore, createLocalStorageStore } from './storage';

const API_URL: string = import.meta.env.VITE_API_URL ?? 'http://localhost:3000';

/** `?deny=camera,microphone` refuses those permissions until the app opens Settings. */
function createBrowserPermissions(): Permissions {
  const deniedNames = new Set(new URLSearchParams(location.search).get('deny')?.split(','));
  return {
    requestAccess: async name => !deniedNames.has(name),
    hasAccess: async name => !deniedNames.has(name),
    async openSettings() {
      deniedNames.clear();
      // Returning from Settings brings the app to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

export function createBrowserServices(): Services {
  return {
    openDatabaseConnection,
    hideBootSplash: () => {},
    setNativeAppearance: () => {},
    moveAccessibilityFocus: () => {},
    appVersion: version,
    keyValueStore: createLocalStorageStore(''),
    tokenStore: createLocalStorageStore('encrypted/'),
    mediaStore: createBrowserMediaStore(),
    imageSource: browserImageSource,
    audioRecorder: createBrowserAudioRecorder(),
    audioPlayer: createBrowserAudioPlayer(),
    permissions: createBrowserPermissions(),
    networkStatus: {
      addReconnectListener(listener) {
        window.addEventListener('online', listener);
        return () => window.removeEventListener('online', listener);
      },
    },
    reporter: { setUserId: () => {}, recordError: error => console.error(error) },
    haptics: { triggerHaptic: () => {} },
    keepAwake: { acquireWakeLock: () => () => {} },
    documentPicker: browserDocumentPicker,
    apiClient: createApiClient(API_URL),
  };
}
