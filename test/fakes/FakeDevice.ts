import initSqlJs from 'sql.js';
import type { DatabaseConnection } from '../../src/services/database/types';
import type {
  AppearanceName,
  HapticType,
  KeyValueStore,
  MediaStore,
  PermissionName,
  PickedDocument,
  RecordingProgress,
  Services,
} from '../../src/services/types';
import { createSqlJsConnection } from '../sqlJsConnection';
import { FakeApi } from './FakeApi';

function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/** Reported errors other than the injected SQLite faults. Any of them fails its test. */
export const unexpectedErrors: unknown[] = [];

function recordError(error: unknown) {
  if (!String(error).startsWith('Error: SQLite: database')) {
    unexpectedErrors.push(error);
  }
}

/** A phone whose storage outlives the app, so that a test can kill the app and launch it again. */
export class FakeDevice {
  readonly mediaFileNames = new Set<string>();
  readonly storedValues = new Map<string, string>();
  readonly deniedPermissions = new Set<PermissionName>();

  readonly hapticTypes: HapticType[] = [];
  readonly services: Services;

  isStorageFull = false;
  isDatabaseLocked = false;
  /** Each database write waits for this. */
  writeBarrier = Promise.resolve();
  wakeLockCount = 0;
  focusedLabel: string | null = null;
  nativeAppearance: AppearanceName = 'system';
  playingUri: string | null = null;
  pickedDocument: PickedDocument | null = null;
  savedFile: { fileName: string; text: string } | null = null;
  /** Set while the microphone is recording. */
  emitRecordingProgress: ((progress: RecordingProgress) => void) | null = null;

  private readonly reconnectListeners = new Set<() => void>();
  private connection: DatabaseConnection | null = null;

  constructor(readonly api = new FakeApi()) {
    const hasAccess = async (name: PermissionName) => !this.deniedPermissions.has(name);
    this.services = {
      openDatabaseConnection: () => this.openConnection(),
      hideBootSplash: () => {},
      moveAccessibilityFocus: view => {
        this.focusedLabel = view.props['aria-label'] ?? view.props.children;
      },
      setNativeAppearance: appearance => {
        this.nativeAppearance = appearance;
      },
      appVersion: '1.2.3',
      apiClient: api,
      keyValueStore: createMemoryStore(this.storedValues),
      tokenStore: createMemoryStore(),
      mediaStore: this.createMediaStore(),
      imageSource: { pickImage: async () => 'file:///tmp/photo.jpg' },
      audioRecorder: {
        startRecording: async onProgress => {
          this.emitRecordingProgress = onProgress;
        },
        stopRecording: async () => {
          this.emitRecordingProgress = null;
          return 'file:///tmp/clip.m4a';
        },
      },
      audioPlayer: {
        startPlayback: async uri => {
          this.playingUri = uri;
        },
        stopPlayback: async () => {
          this.playingUri = null;
        },
      },
      permissions: {
        hasAccess,
        requestAccess: hasAccess,
        openSettings: async () => this.deniedPermissions.clear(),
      },
      networkStatus: {
        addReconnectListener: listener => {
          this.reconnectListeners.add(listener);
          return () => this.reconnectListeners.delete(listener);
        },
      },
      reporter: { setUserId: () => {}, recordError },
      haptics: { triggerHaptic: type => this.hapticTypes.push(type) },
      keepAwake: {
        acquireWakeLock: () => {
          this.wakeLockCount += 1;
          return () => (this.wakeLockCount -= 1);
        },
      },
      documentPicker: {
        pickDocument: async () => this.pickedDocument,
        saveCsvFile: async (fileName, text) => {
          this.savedFile = { fileName, text };
          return true;
        },
      },
    };
  }

  reconnect() {
    this.api.failure = null;
    this.reconnectListeners.forEach(listener => listener());
  }

  private async openConnection(): Promise<DatabaseConnection> {
    if (this.isDatabaseLocked) {
      throw new Error('SQLite: database is locked');
    }
    this.connection ??= createSqlJsConnection(new (await initSqlJs()).Database());
    return {
      query: this.connection.query,
      executeBatch: async statements => {
        await this.writeBarrier;
        if (this.isStorageFull) {
          throw new Error('SQLite: database or disk is full');
        }
        await this.connection.executeBatch(statements);
      },
    };
  }

  private createMediaStore(): MediaStore {
    const writeFile = async (fileName: string) => {
      this.mediaFileNames.add(fileName);
    };
    return {
      writeFile,
      importFile: (_sourceUri, fileName) => writeFile(fileName),
      getUri: async fileName =>
        this.mediaFileNames.has(fileName) ? `file:///media/${fileName}` : null,
      deleteFile: async fileName => {
        this.mediaFileNames.delete(fileName);
      },
      createUploadBody: async fileName => {
        const body = new FormData();
        body.append('file', fileName);
        return body;
      },
    };
  }
}
