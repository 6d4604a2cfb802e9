import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../services/api/ApiError';
import type { VerifyResponse } from '../../services/api/types';
import { createStatement } from '../../services/database/statements';
import type { UserScope } from '../../services/database/Table';
import { USER_TABLE_NAMES } from '../../services/database/tables';
import type { Attempt } from '../../types/records';
import { buildAbandonment, findActiveAttempt } from '../exam/attemptRepository';
import type { Runtime } from '../runtime/createRuntime';
import { buildMergedSchedules } from '../study/scheduleRepository';
import { buildFullUpload } from '../sync/outbox';
import { removeSyncState } from '../sync/syncState';
import { retryPendingDeletion, wipeLocalUser } from './deletion';
import { removeToken, saveToken } from './tokens';
import { activateUser, createGuestUser, findCurrentUser, removeUser, type User } from './users';

/** An accepted code. `completeSignIn` applies it to the device. */
export interface Verification extends VerifyResponse {
  email: string;
  /** Set if the guest and the account each have an exam in progress on this device. */
  examConflict: { guestAttempt: Attempt; accountAttempt: Attempt } | null;
}

export type ExamOwner = 'guest' | 'account';

function getScope({ database }: Runtime, user: User): UserScope {
  return { database, userId: user.id, isGuest: user.isGuest };
}

function findLocalUsers({ userStore }: Runtime, email: string) {
  const { users } = userStore.getState();
  return {
    guest: users.find(user => user.isGuest),
    account: users.find(user => user.email === email),
  };
}

export function continueAsGuest({ userStore }: Runtime): Promise<void> {
  return activateUser(
    userStore,
    userStore.getState().users.find(user => user.isGuest) ?? createGuestUser(),
  );
}

/** Emails a code and returns the number of seconds before another may be requested. */
export async function requestSignInCode(runtime: Runtime, email: string): Promise<number> {
  // A deletion that reached the server after this sign-in would erase the new backup.
  if (!(await retryPendingDeletion(runtime))) {
    throw new ApiError('unreachable');
  }
  return (await runtime.services.apiClient.requestCode(email)).resendAfterSec;
}

export async function verifySignInCode(
  runtime: Runtime,
  email: string,
  code: string,
): Promise<Verification> {
  const { guest, account } = findLocalUsers(runtime, email);
  const response = await runtime.services.apiClient.verifyCode({
    email,
    code,
    previousAccountId: account?.authId ?? null,
  });
  const hasBothUsers = guest && account && !response.isPreviousAccountDeleted;
  const guestAttempt = hasBothUsers && (await findActiveAttempt(getScope(runtime, guest)));
  const accountAttempt = hasBothUsers && (await findActiveAttempt(getScope(runtime, account)));
  return {
    ...response,
    email,
    examConflict: guestAttempt && accountAttempt ? { guestAttempt, accountAttempt } : null,
  };
}

function buildAccountUser(verification: Verification, account?: User, guest?: User): User {
  const { accountId, email, user: serverRecord } = verification;
  if (account?.authId === accountId) {
    return account;
  }
  const baseUser = account ?? { ...(guest ?? createGuestUser()), id: createUuid() };
  return {
    ...baseUser,
    ...serverRecord,
    authId: accountId,
    email,
    isGuest: false,
    revision: 1,
    syncedRevision: serverRecord ? 1 : 0,
  };
}

async function buildGuestMerge(
  guestScope: UserScope,
  accountScope: UserScope,
  discardedExam: ExamOwner | null,
) {
  const abandonment = discardedExam
    ? await buildAbandonment(discardedExam === 'guest' ? guestScope : accountScope)
    : [];
  const reassignments = USER_TABLE_NAMES.map(tableName =>
    // Both users can have a schedule for the same ready-made card.
    createStatement(
      `UPDATE OR REPLACE ${tableName} SET user_id = ? WHERE user_id = ?`,
      accountScope.userId,
      guestScope.userId,
    ),
  );
  return [
    ...abandonment,
    ...reassignments,
    ...(await buildMergedSchedules(guestScope, accountScope)),
  ];
}

/** Makes the account current, with the guest's records assigned to it and queued for upload. */
export async function completeSignIn(
  runtime: Runtime,
  verification: Verification,
  discardedExam: ExamOwner | null = null,
): Promise<void> {
  const { services, database, userStore } = runtime;
  const deletedAccount =
    verification.isPreviousAccountDeleted && findLocalUsers(runtime, verification.email).account;
  if (deletedAccount) {
    await wipeLocalUser(runtime, deletedAccount.id);
  }

  const { guest, account } = findLocalUsers(runtime, verification.email);
  const user = buildAccountUser(verification, account, guest);
  const scope = getScope(runtime, user);
  const hasNewAccountId = user !== account;

  await saveToken(services.tokenStore, user.id, verification.token);
  if (!account) {
    // The owner is on record before it receives rows, so that a crash cannot orphan them.
    await userStore.updateState(({ users }) => ({ users: [...users, user] }));
  }
  if (hasNewAccountId) {
    await removeSyncState(services.keyValueStore, user.id);
  }
  await database.runTransaction(async () => [
    ...(hasNewAccountId ? buildFullUpload(user.id) : []),
    ...(guest
      ? [
          ...buildFullUpload(guest.id),
          ...(await buildGuestMerge(
            { ...getScope(runtime, guest), isGuest: false },
            scope,
            discardedExam,
          )),
        ]
      : []),
  ]);
  await activateUser(userStore, user);
  if (guest) {
    await removeUser(userStore, guest.id);
  }
}

/** Returns to onboarding. The account's rows stay on the device, hidden, until it signs in again. */
export async function signOut({ services, userStore }: Runtime): Promise<void> {
  const user = findCurrentUser(userStore.getState());
  await userStore.updateState(() => ({ currentUserId: null }));
  if (user) {
    await removeToken(services.tokenStore, user.id);
  }
}
