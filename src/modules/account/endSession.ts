import type { Runtime } from '../runtime/createRuntime';
import { DEFAULT_EXAM_SETTINGS } from '../settings/settings';
import { removeToken } from './tokens';

/** Removes what the next user must not inherit. A sync without its token discards its response. */
export async function endSession(
  { services, settingsStore }: Runtime,
  userId: string,
): Promise<void> {
  await removeToken(services.tokenStore, userId);
  await settingsStore.updateState(() => DEFAULT_EXAM_SETTINGS);
}
