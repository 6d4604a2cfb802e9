import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../services/api/ApiError';
import type { VerifyResponse } from '../../services/api/types';
import { createStatement } from '../../services/database/statements';
import type { UserScope } from '../../services/database/Table';
import { USER_TABLE_NAMES } from '../../services/database/tables';
import type { Attempt } from '../../types/records';
import { moveGuestDraft } from '../decks/cardDraft';
import { buildAbandonment, findActiveAttempt } from '../exam/attemptRepository';
import type { Runtime } from '../runtime/createRuntime';
import { buildMergedSchedules } from '../study/scheduleRepository';
import { buildFullUpload } from '../sync/outbox';
import { removeSyncState } from '../sync/syncState';
import { resumeDeletion, retryPendingDeletions, wipeLocalUser } from './deletion';
import { endSession } from './endSession';
import { saveToken } from './tokens';
import { activateUser, createGuestUser, findCurrentUser, type ExamOwner, type User } from './users';

/** An accepted code. `completeSignIn` applies it to the device. */
export interface Verification extends VerifyResponse {
  email: string;
  /** Set if the guest and the account each have an exam in progress on this device. */
  examConflict: { guestAttempt: Attempt; accountAttempt: Attempt } | null;
}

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
  if (!(await retryPendingDeletions(runtime))) {
    throw new ApiError('unreachable');
  }
  return (await runtime.services.apiClient.requestCode(email)).resendAfterSec;
}

/** Returns null if the account was waiting to be deleted, which the code has now authorized. */
export async function verifySignInCode(
  runtime: Runtime,
  email: string,
  code: string,
): Promise<Verification | null> {
  const { guest, account } = findLocalUsers(runtime, email);
  const response = await runtime.services.apiClient.verifyCode({
    email,
    code,
    previousAccountId: account?.authId ?? null,
  });
  if (await resumeDeletion(runtime, response.accountId, response.token)) {
    return null;
  }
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
  discardedExam: ExamOwner,
) {
  const hasConflict =
    (await findActiveAttempt(guestScope)) && (await findActiveAttempt(accountScope));
  const discardedScope = discardedExam === 'guest' ? guestScope : accountScope;
  const reassignments = USER_TABLE_NAMES.map(tableName =>
    // Both users can have a schedule for the same ready-made card.
    createStatement(
      `UPDATE OR REPLACE ${tableName} SET user_id = ? WHERE user_id = ?`,
      accountScope.userId,
      guestScope.userId,
    ),
  );
  return [
    ...(hasConflict ? await buildAbandonment(discardedScope) : []),
    ...buildFullUpload(guestScope.userId),
    ...reassignments,
    ...(await buildMergedSchedules(guestScope, accountScope)),
  ];
}

/** Assigns the guest's records to the pending account and makes it current. It can run twice. */
export async function finishPendingSignIn(runtime: Runtime): Promise<void> {
  const { services, database, userStore } = runtime;
  const { pendingSignIn } = userStore.getState();
  if (!pendingSignIn) {
    return;
  }
  const { user, discardedExam } = pendingSignIn;
  const { guest, account } = findLocalUsers(runtime, user.email ?? '');
  const hasNewAccountId = account?.authId !== user.authId;

  if (hasNewAccountId) {
    await removeSyncState(services.keyValueStore, user.id);
  }
  if (guest) {
    // The draft moves first: closing it as a guest without rows would delete its card's files.
    await moveGuestDraft(services.keyValueStore, guest.id, user.id);
  }
  await database.runTransaction(async () => [
    ...(hasNewAccountId ? buildFullUpload(user.id) : []),
    ...(guest
      ? await buildGuestMerge(getScope(runtime, guest), getScope(runtime, user), discardedExam)
      : []),
  ]);
  await activateUser(userStore, user);
}

/** `discardedExam` applies only if the guest and the account each have an exam in progress. */
export async function completeSignIn(
  runtime: Runtime,
  verification: Verification,
  discardedExam: ExamOwner = 'guest',
): Promise<void> {
  // An earlier call may already have assigned the guest's rows to its user id.
  await finishPendingSignIn(runtime);
  const currentUser = findCurrentUser(runtime.userStore.getState());
  if (currentUser?.email && currentUser.email !== verification.email) {
    await endSession(runtime, currentUser.id);
  }
  const deletedAccount =
    verification.isPreviousAccountDeleted && findLocalUsers(runtime, verification.email).account;
  if (deletedAccount) {
    await wipeLocalUser(runtime, deletedAccount.id);
  }
  const { guest, account } = findLocalUsers(runtime, verification.email);
  const user = buildAccountUser(verification, account, guest);

  await saveToken(runtime.services.tokenStore, user.id, verification.token);
  // The rows and the current user are in separate stores, so the intent is recorded first.
  await runtime.userStore.updateState(() => ({ pendingSignIn: { user, discardedExam } }));
  await finishPendingSignIn(runtime);
}

/** Returns to onboarding. The account's rows stay on the device, hidden, until it signs in again. */
export async function signOut(runtime: Runtime): Promise<void> {
  const { userStore } = runtime;
  const user = findCurrentUser(userStore.getState());
  await userStore.updateState(() => ({ currentUserId: null }));
  if (user) {
    await endSession(runtime, user.id);
  }
}
