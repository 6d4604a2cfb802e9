import type { Database } from '../../services/database/Database';
import { createStatement } from '../../services/database/statements';
import { Table, type UserScope } from '../../services/database/Table';
import type { SqlStatement } from '../../services/database/types';
import type { Card } from '../../types/records';

export interface MediaTransfer {
  fileName: string;
  direction: 'upload' | 'download';
}

const transfersTable = new Table<MediaTransfer>('media_transfers', {
  fileName: 'scalar',
  direction: 'scalar',
});

const MEDIA_REFERENCES_SQL = [
  'front_image_uri',
  'front_audio_uri',
  'back_image_uri',
  'back_audio_uri',
]
  .map(column => `SELECT user_id, ${column} AS file_name FROM cards WHERE deleted = 0`)
  .join(' UNION ALL ');

/** Selects the `user_id` and `file_name` of each file that one user's cards reference. */
export const USER_MEDIA_SQL = `SELECT user_id, file_name FROM (${MEDIA_REFERENCES_SQL})
  WHERE user_id = ? AND file_name IS NOT NULL`;

export function getCardMediaFileNames(
  card: Pick<Card, 'frontImageUri' | 'frontAudioUri' | 'backImageUri' | 'backAudioUri'>,
): string[] {
  return [card.frontImageUri, card.frontAudioUri, card.backImageUri, card.backAudioUri].filter(
    fileName => fileName !== null,
  );
}

export async function listUserMediaFileNames(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database.query<{ file_name: string }>(USER_MEDIA_SQL, [userId]);
  return rows.map(row => row.file_name);
}

export function buildMediaTransfers(
  scope: UserScope,
  fileNames: string[],
  direction: MediaTransfer['direction'],
): SqlStatement[] {
  const transfers = scope.isGuest ? [] : fileNames.map(fileName => ({ fileName, direction }));
  return transfersTable.buildInserts(scope, transfers, 'IGNORE');
}

export function listMediaTransfers(
  scope: UserScope,
  direction: MediaTransfer['direction'],
): Promise<MediaTransfer[]> {
  return transfersTable.findRecords(scope, 'direction = ?', [direction]);
}

export function buildTransferCompletion(
  scope: UserScope,
  { fileName, direction }: MediaTransfer,
): SqlStatement {
  return createStatement(
    'DELETE FROM media_transfers WHERE user_id = ? AND file_name = ? AND direction = ?',
    scope.userId,
    fileName,
    direction,
  );
}
