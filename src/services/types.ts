import type { HostInstance } from 'react-native';
import type { ApiClient } from './api/types';
import type { DatabaseConnection } from './database/types';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Resolves even if `key` is absent. */
  removeItem(key: string): Promise<void>;
}

/** The media directory. Files are addressed by name, because its path changes between builds. */
export interface MediaStore {
  /** Moves the temporary file at `sourceUri` into the directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  writeFile(fileName: string, bytes: ArrayBuffer): Promise<void>;
  /** Returns a URI to display or play, or null if the file is missing. */
  getUri(fileName: string): Promise<string | null>;
  /** Returns a multipart body with the file in the part named `file`. */
  createUploadBody(fileName: string): Promise<FormData>;
  /** Resolves even if the file is missing. */
  deleteFile(fileName: string): Promise<void>;
}

export type ImageOrigin = 'camera' | 'library';

export interface ImageSource {
  /** Returns the temporary URI of an upright, downscaled JPEG without metadata; null on cancel. */
  pickImage(origin: ImageOrigin): Promise<string | null>;
}

export interface RecordingProgress {
  positionMs: number;
  /** The input level from 0 to 1. */
  level: number;
}

export interface AudioRecorder {
  startRecording(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Returns the temporary URI of the finished clip. */
  stopRecording(): Promise<string>;
}

interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface AudioPlayer {
  startPlayback(uri: string, listener: PlaybackListener): Promise<void>;
  stopPlayback(): Promise<void>;
}

export type PermissionName = 'camera' | 'microphone';

export interface Permissions {
  /** Prompts if the system still allows it, and returns whether access is granted. */
  requestAccess(name: PermissionName): Promise<boolean>;
  hasAccess(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` whenever the device comes back online. Returns the unsubscribe function. */
  addReconnectListener(listener: () => void): () => void;
}

export interface Reporter {
  setUserId(userId: string | null): void;
  recordError(error: unknown): void;
}

export type AppearanceName = 'system' | 'light' | 'dark';

export type HapticType = 'selection' | 'light' | 'success' | 'warning' | 'error';

export interface Haptics {
  triggerHaptic(type: HapticType): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8, with U+FFFD for invalid bytes. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Returns null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Returns false on cancel. */
  saveCsvFile(fileName: string, text: string): Promise<boolean>;
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  openDatabaseConnection(): Promise<DatabaseConnection>;
  hideBootSplash(): void;
  /** Sets the color scheme of native UI, such as pickers, the keyboard and the navigation bar. */
  setNativeAppearance(appearance: AppearanceName): void;
  /** Moves the screen reader's focus to `view`. */
  moveAccessibilityFocus(view: HostInstance): void;
  appVersion: string;
  keyValueStore: KeyValueStore;
  /** Encrypted storage. */
  tokenStore: KeyValueStore;
  mediaStore: MediaStore;
  imageSource: ImageSource;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  permissions: Permissions;
  networkStatus: NetworkStatus;
  reporter: Reporter;
  haptics: Haptics;
  keepAwake: KeepAwake;
  documentPicker: DocumentPicker;
  apiClient: ApiClient;
}
