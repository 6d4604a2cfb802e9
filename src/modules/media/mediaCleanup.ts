import { createListStatements } from '../../services/database/statements';
import type { UserScope } from '../../services/database/Table';
import type { Services } from '../../services/types';
import { toCardContent } from '../decks/cardContent';
import { readCardDraft } from '../decks/cardDraft';
import { getCardMediaFileNames, listUserMediaFileNames } from './mediaRepository';

/**
 * Deletes each of `candidateFileNames` that no card or open draft references. Call it after the
 * commit that removed a reference. A failure only leaves a file behind, so it is not rethrown.
 */
export async function deleteUnreferencedMedia(
  services: Services,
  scope: UserScope,
  candidateFileNames: string[],
): Promise<void> {
  if (candidateFileNames.length === 0) {
    return;
  }
  const deleteFiles = async () => {
    const draft = await readCardDraft(services.keyValueStore, scope.userId);
    const referencedFileNames = new Set([
      ...(await listUserMediaFileNames(scope.database, scope.userId)),
      ...(draft ? getCardMediaFileNames(toCardContent(draft.values)) : []),
    ]);
    const fileNames = candidateFileNames.filter(fileName => !referencedFileNames.has(fileName));
    await Promise.all(fileNames.map(fileName => services.mediaStore.deleteFile(fileName)));
    return createListStatements(
      'DELETE FROM media_transfers WHERE user_id = ? AND file_name IN',
      [scope.userId],
      fileNames,
    );
  };
  await scope.database.runTransaction(deleteFiles).catch(services.reporter.recordError);
}
