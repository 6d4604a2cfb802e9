import { hasErrorCode } from '../../services/api/ApiError';
import { createStatement } from '../../services/database/statements';
import { USER_TABLE_NAMES } from '../../services/database/tables';
import { readJson } from '../../services/PersistedStore';
import { readCardDraft, removeCardDraft } from '../decks/cardDraft';
import { listUserMediaFileNames } from '../media/mediaRepository';
import type { Runtime } from '../runtime/createRuntime';
import { removeSyncState } from '../sync/syncState';
import { readToken, removeToken } from './tokens';
import { removeUser } from './users';

interface PendingDeletion {
  userId: string;
  token: string;
}

const PENDING_DELETION_KEY = 'pendingDeletion';

/** At most one exists, because a sign-in waits for it. It holds a token, so it is encrypted. */
export function readPendingDeletion({ services }: Runtime): Promise<PendingDeletion | null> {
  return readJson<PendingDeletion>(services.tokenStore, PENDING_DELETION_KEY);
}

/** Erases everything that this device holds for `userId`. Each step can safely run again. */
export async function wipeLocalUser(
  { services, database, userStore }: Runtime,
  userId: string,
): Promise<void> {
  const { keyValueStore, mediaStore, tokenStore } = services;
  // Without its token, a sync in progress discards its response instead of writing rows again.
  await removeToken(tokenStore, userId);
  await database.runTransaction(async () => {
    const draft = await readCardDraft(keyValueStore, userId);
    const fileNames = [
      ...(await listUserMediaFileNames(database, userId)),
      ...(draft?.createdFileNames ?? []),
    ];
    await Promise.all(fileNames.map(fileName => mediaStore.deleteFile(fileName)));
    return USER_TABLE_NAMES.map(tableName =>
      createStatement(`DELETE FROM ${tableName} WHERE user_id = ?`, userId),
    );
  });
  await removeCardDraft(keyValueStore, userId);
  await removeSyncState(keyValueStore, userId);
  await removeUser(userStore, userId);
}

/** Completes a pending account deletion. Returns false if it is still pending afterwards. */
export async function retryPendingDeletion(runtime: Runtime): Promise<boolean> {
  const { apiClient, tokenStore, reporter } = runtime.services;
  const deletion = await readPendingDeletion(runtime);
  if (!deletion) {
    return true;
  }
  await wipeLocalUser(runtime, deletion.userId);
  try {
    await apiClient.deleteAccount(deletion.token);
  } catch (error) {
    // The server accepts expired tokens here, so a refused token can never succeed.
    if (!hasErrorCode(error, 'unauthorized')) {
      return false;
    }
    reporter.recordError(error);
  }
  await tokenStore.removeItem(PENDING_DELETION_KEY);
  return true;
}

/** Wipes the user locally, then on the server. The request is stored first, so it is never lost. */
export async function deleteUserData(runtime: Runtime, userId: string): Promise<void> {
  const { tokenStore } = runtime.services;
  const token = await readToken(tokenStore, userId);
  if (token === null) {
    await wipeLocalUser(runtime, userId);
    return;
  }
  await tokenStore.setItem(
    PENDING_DELETION_KEY,
    JSON.stringify({ userId, token } satisfies PendingDeletion),
  );
  await retryPendingDeletion(runtime);
}
