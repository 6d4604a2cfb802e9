import { createRequiredContext } from '../../context/createRequiredContext';
import type { UserScope } from '../../services/database/Table';
import type { User } from './users';

export const [UserContext, useCurrentUser] = createRequiredContext<User>('UserContext');

/** Separate from `UserContext`, so that a new target score does not re-render every query. */
export const [UserScopeContext, useUserScope] =
  createRequiredContext<UserScope>('UserScopeContext');
