import type { components } from './schema';

type Schemas = components['schemas'];

export type ChangeSet = Schemas['ChangeSet'];
export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
export type Tombstone = Schemas['Tombstone'];
export type UserRecord = Schemas['UserRecord'];
export type VerifyResponse = Schemas['VerifyResponse'];

/** The server's error codes, and `unreachable` for a request without a usable response. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable';

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string): Promise<Schemas['RequestCodeResponse']>;
  verifyCode(request: Schemas['VerifyRequest']): Promise<VerifyResponse>;
  syncChanges(token: string, request: SyncRequest): Promise<SyncResponse>;
  uploadMedia(token: string, body: FormData): Promise<void>;
  downloadMedia(token: string, mediaId: string): Promise<ArrayBuffer>;
  deleteAccount(token: string): Promise<void>;
}
