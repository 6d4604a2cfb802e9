import { hasErrorCode } from '../../services/api/ApiError';
import { createStatement } from '../../services/database/statements';
import { USER_TABLE_NAMES } from '../../services/database/tables';
import { readJson } from '../../services/PersistedStore';
import { getDraftFileNames, readCardDraft, removeCardDraft } from '../decks/cardDraft';
import { listUserMediaFileNames } from '../media/mediaRepository';
import type { Runtime } from '../runtime/createRuntime';
import { removeSyncState } from '../sync/syncState';
import { endSession } from './endSession';
import { readToken, removeToken } from './tokens';
import { findUser, removeUser, type User } from './users';

interface PendingDeletion {
  userId: string;
  accountId: string;
  /** Null once the server has refused it. The next sign-in to the account supplies another. */
  token: string | null;
}

const PENDING_DELETIONS_KEY = 'pendingDeletions';

/** They hold tokens, so they are in encrypted storage. */
export async function readPendingDeletions({ services }: Runtime): Promise<PendingDeletion[]> {
  return (await readJson<PendingDeletion[]>(services.tokenStore, PENDING_DELETIONS_KEY)) ?? [];
}

/** Replaces the pending deletion of `accountId` with `deletion`, or removes it. */
async function setPendingDeletion(
  runtime: Runtime,
  accountId: string,
  deletion: PendingDeletion | null,
): Promise<void> {
  const otherDeletions = (await readPendingDeletions(runtime)).filter(
    other => other.accountId !== accountId,
  );
  await runtime.services.tokenStore.setItem(
    PENDING_DELETIONS_KEY,
    JSON.stringify(deletion ? [...otherDeletions, deletion] : otherDeletions),
  );
}

async function eraseStoredData({ database, services }: Runtime, userId: string): Promise<void> {
  const { keyValueStore, mediaStore } = services;
  await database.runTransaction(async () => {
    const draft = await readCardDraft(keyValueStore, userId);
    const fileNames = [
      ...(await listUserMediaFileNames(database, userId)),
      ...getDraftFileNames(draft),
    ];
    await Promise.all(fileNames.map(fileName => mediaStore.deleteFile(fileName)));
    return USER_TABLE_NAMES.map(tableName =>
      createStatement(`DELETE FROM ${tableName} WHERE user_id = ?`, userId),
    );
  });
  await removeCardDraft(keyValueStore, userId);
  await removeSyncState(keyValueStore, userId);
}

/** Erases everything that this device holds for `userId`. Each step can safely run again. */
export async function wipeLocalUser(runtime: Runtime, userId: string): Promise<void> {
  const { services, userStore } = runtime;
  const directory = userStore.getState();
  if (!findUser(directory, userId)) {
    return;
  }
  if (directory.pendingSignIn) {
    const pendingUserId = directory.pendingSignIn.user.id;
    await removeToken(services.tokenStore, pendingUserId);
    // An unfinished sign-in may have moved the guest's rows to an id that no stored user has.
    if (!findUser(directory, pendingUserId)) {
      await eraseStoredData(runtime, pendingUserId);
    }
  }
  await endSession(runtime, userId);
  await eraseStoredData(runtime, userId);
  await removeUser(userStore, userId);
}

/** Returns false if the server was not reached. */
async function executeDeletion(runtime: Runtime, deletion: PendingDeletion): Promise<boolean> {
  await wipeLocalUser(runtime, deletion.userId);
  if (deletion.token === null) {
    return true;
  }
  try {
    await runtime.services.apiClient.deleteAccount(deletion.token);
    await setPendingDeletion(runtime, deletion.accountId, null);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) {
      return false;
    }
    await setPendingDeletion(runtime, deletion.accountId, { ...deletion, token: null });
  }
  return true;
}

/** The request is stored first, so that it survives a failure or the end of the process. */
async function startDeletion(runtime: Runtime, deletion: PendingDeletion): Promise<void> {
  await setPendingDeletion(runtime, deletion.accountId, deletion);
  await executeDeletion(runtime, deletion);
}

/** Returns false if a deletion is still waiting for a connection. */
export async function retryPendingDeletions(runtime: Runtime): Promise<boolean> {
  for (const deletion of await readPendingDeletions(runtime)) {
    if (!(await executeDeletion(runtime, deletion))) {
      return false;
    }
  }
  return true;
}

/** Uses a new token for the pending deletion of `accountId`. Returns false if there is none. */
export async function resumeDeletion(
  runtime: Runtime,
  accountId: string,
  token: string,
): Promise<boolean> {
  const deletion = (await readPendingDeletions(runtime)).find(
    pending => pending.accountId === accountId,
  );
  if (deletion) {
    await startDeletion(runtime, { ...deletion, token });
  }
  return deletion !== undefined;
}

/** Wipes `user` from this device, and then from the server. */
export async function deleteUserData(
  runtime: Runtime,
  { id: userId, authId: accountId }: User,
): Promise<void> {
  if (accountId === null) {
    await wipeLocalUser(runtime, userId);
  } else {
    await startDeletion(runtime, {
      userId,
      accountId,
      token: await readToken(runtime.services.tokenStore, userId),
    });
  }
}
