import { useEffect, useMemo, type ReactNode } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { SyncProvider } from '../sync/SyncProvider';
import { UserContext, UserScopeContext } from './UserContext';
import type { User } from './users';

export function UserProvider({ user, children }: { user: User; children: ReactNode }) {
  const { database, services } = useRuntime();
  const { id: userId, isGuest } = user;
  const scope = useMemo(() => ({ database, userId, isGuest }), [database, userId, isGuest]);

  useEffect(() => {
    services.reporter.setUserId(userId);
    return () => services.reporter.setUserId(null);
  }, [services, userId]);

  return (
    <UserContext value={user}>
      <UserScopeContext value={scope}>
        <SyncProvider>{children}</SyncProvider>
      </UserScopeContext>
    </UserContext>
  );
}
