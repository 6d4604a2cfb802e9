import { createEmptyChangeSet, ENTITY_NAMES } from '../../src/modules/sync/entities';
import { createApiClient } from '../../src/services/api/createApiClient';
import type { ChangeSet } from '../../src/services/api/types';
import { splitIntoChunks } from '../../src/utils/collections';
import { takeSignInCode, type BackendUrls } from './inbox';

const PUSH_BATCH_SIZE = 500;

/** Signs in as `email` through the inbox and uploads `history`, unless the account has data. */
export async function seedAccount(
  { apiUrl, inboxUrl }: BackendUrls,
  email: string,
  history: ChangeSet,
): Promise<void> {
  const apiClient = createApiClient(apiUrl);
  await apiClient.requestCode(email);
  const { token, user } = await apiClient.verifyCode({
    email,
    code: await takeSignInCode(inboxUrl, email),
    previousAccountId: null,
  });
  if (user) {
    return;
  }
  const batches = ENTITY_NAMES.flatMap(entity =>
    splitIntoChunks<object>(history[entity], PUSH_BATCH_SIZE).map(records => ({
      [entity]: records,
    })),
  );
  let cursor: string | null = null;
  // The User record marks the account as seeded, so it is pushed last.
  for (const batch of [...batches, { user: history.user }]) {
    ({ cursor } = await apiClient.syncChanges(token, {
      cursor,
      changes: { ...createEmptyChangeSet(), ...batch },
    }));
  }
}
