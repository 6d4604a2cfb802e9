import type { UserScope } from '../../services/database/Table';
import type { Services } from '../../services/types';
import { hasCardChanges } from './cardContent';
import { readCardDraft, type CardDraft } from './cardDraft';
import { CardEditSession } from './CardEditSession';

/** Returns the stored draft if it has changes, and otherwise removes it. No editor may be open. */
export async function recoverCardDraft(
  services: Services,
  scope: UserScope,
): Promise<CardDraft | null> {
  const draft = await readCardDraft(services.keyValueStore, scope.userId);
  if (draft && !hasCardChanges(draft.baseCard, draft.values)) {
    await new CardEditSession(services, scope, draft).closeSession();
    return null;
  }
  return draft;
}
