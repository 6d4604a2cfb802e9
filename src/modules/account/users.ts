import { v4 as createUuid } from 'uuid';
import { MAX_SCALED_SCORE } from '../../config/limits';
import type { PersistedStore } from '../../services/PersistedStore';
import { getCurrentTimestamp } from '../../utils/time';

export interface User {
  /** The local id, which owns this user's rows. */
  id: string;
  /** The server's account id. */
  authId: string | null;
  email: string | null;
  isGuest: boolean;
  targetScore: number;
  /** A calendar date, YYYY-MM-DD. */
  testDate: string | null;
  createdAt: string;
  /** The record needs a backup while `revision` is above `syncedRevision`. */
  revision: number;
  syncedRevision: number;
}

export type UserGoals = Pick<User, 'targetScore' | 'testDate'>;

/** Everyone with rows on this device. It is one stored value, so each change to it is atomic. */
export interface UserDirectory {
  currentUserId: string | null;
  users: User[];
  /** Set from an accepted code until the guest's records are merged into that account. */
  pendingSignIn?: { user: User; discardedExam: ExamOwner };
}

export type ExamOwner = 'guest' | 'account';

type UserStore = PersistedStore<UserDirectory>;

export const NO_USERS: UserDirectory = { currentUserId: null, users: [] };

export function createGuestUser(): User {
  return {
    id: createUuid(),
    authId: null,
    email: null,
    isGuest: true,
    targetScore: MAX_SCALED_SCORE,
    testDate: null,
    createdAt: getCurrentTimestamp(),
    revision: 1,
    syncedRevision: 0,
  };
}

export function findUser(directory: UserDirectory, userId: string | null): User | null {
  return directory.users.find(user => user.id === userId) ?? null;
}

export function findCurrentUser(directory: UserDirectory): User | null {
  return findUser(directory, directory.currentUserId);
}

/** Saves `user` as the current one, in place of any guest. */
export function activateUser(userStore: UserStore, user: User): Promise<void> {
  return userStore.updateState(({ users }) => ({
    currentUserId: user.id,
    users: [...users.filter(({ id, isGuest }) => id !== user.id && !isGuest), user],
    pendingSignIn: undefined,
  }));
}

export function updateUser(
  userStore: UserStore,
  userId: string,
  getChanges: (user: User) => Partial<User>,
): Promise<void> {
  return userStore.updateState(({ users }) => ({
    users: users.map(user => (user.id === userId ? { ...user, ...getChanges(user) } : user)),
  }));
}

export function updateUserGoals(
  userStore: UserStore,
  userId: string,
  getChanges: (goals: UserGoals) => Partial<UserGoals>,
): Promise<void> {
  return updateUser(userStore, userId, user => ({
    ...getChanges(user),
    revision: user.revision + 1,
  }));
}

export function removeUser(userStore: UserStore, userId: string): Promise<void> {
  return userStore.updateState(({ currentUserId, users }) => ({
    currentUserId: currentUserId === userId ? null : currentUserId,
    users: users.filter(({ id }) => id !== userId),
    pendingSignIn: undefined,
  }));
}
