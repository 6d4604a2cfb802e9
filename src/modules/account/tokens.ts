import { jwtDecode } from 'jwt-decode';
import type { KeyValueStore } from '../../services/types';

/** The key names a local user, so a keychain entry that outlives an uninstall is never read. */
function getTokenKey(userId: string): string {
  return `token:${userId}`;
}

export function readToken(tokenStore: KeyValueStore, userId: string): Promise<string | null> {
  return tokenStore.getItem(getTokenKey(userId));
}

export function saveToken(tokenStore: KeyValueStore, userId: string, token: string): Promise<void> {
  return tokenStore.setItem(getTokenKey(userId), token);
}

export function removeToken(tokenStore: KeyValueStore, userId: string): Promise<void> {
  return tokenStore.removeItem(getTokenKey(userId));
}

export function isTokenExpired(token: string, nowMs: number): boolean {
  const { exp: expirySec = Infinity } = jwtDecode(token);
  return expirySec * 1000 <= nowMs;
}
