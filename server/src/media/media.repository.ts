import { Injectable } from '@nestjs/common';
import { DatabaseService, type Transaction } from '../database/database.service.js';
import type { MediaFile } from './media.dto.js';

@Injectable()
export class MediaRepository {
  constructor(private readonly database: DatabaseService) {}

  async findContent(accountId: string, mediaId: string): Promise<Buffer | null> {
    const rows = await this.database.query<{ content: Buffer }>(
      'SELECT content FROM media WHERE account_id = $1 AND id = $2',
      [accountId, mediaId],
    );
    return rows.at(0)?.content ?? null;
  }

  async getUsedBytes(transaction: Transaction, accountId: string): Promise<number> {
    // octet_length reads the size from the TOAST pointer without fetching the content.
    const [row] = await transaction.query<{ usedBytes: string }>(
      `SELECT coalesce(sum(octet_length(content)), 0) AS "usedBytes"
       FROM media WHERE account_id = $1`,
      [accountId],
    );
    return Number(row.usedBytes);
  }

  async insertMedia(transaction: Transaction, accountId: string, file: MediaFile): Promise<void> {
    await transaction.query('INSERT INTO media (account_id, id, content) VALUES ($1, $2, $3)', [
      accountId,
      file.id,
      file.content,
    ]);
  }

  /** Restarts the retention period of `mediaId`. Returns false if it is not stored. */
  async resetRetention(
    transaction: Transaction,
    accountId: string,
    mediaId: string,
  ): Promise<boolean> {
    const rows = await transaction.query(
      'UPDATE media SET unreferenced_since = NULL WHERE account_id = $1 AND id = $2 RETURNING id',
      [accountId, mediaId],
    );
    return rows.length > 0;
  }

  /** Returns false while another server instance runs the purge. */
  async tryLockPurge(transaction: Transaction): Promise<boolean> {
    const [row] = await transaction.query<{ isLocked: boolean }>(
      `SELECT pg_try_advisory_xact_lock(hashtextextended('media-purge', 0)) AS "isLocked"`,
    );
    return row.isLocked;
  }

  /** Sets `unreferenced_since` on media that no card references, and clears it on the rest. */
  async updateUnreferencedSince(transaction: Transaction): Promise<void> {
    const referencingCards = `
      SELECT 1
      FROM cards,
        unnest(ARRAY[front_image_uri, front_audio_uri, back_image_uri, back_audio_uri]) AS media_id
      WHERE cards.account_id = media.account_id AND media_id = media.id`;
    await transaction.query(
      `UPDATE media SET unreferenced_since = now()
       WHERE unreferenced_since IS NULL AND NOT EXISTS (${referencingCards})`,
    );
    await transaction.query(
      `UPDATE media SET unreferenced_since = NULL
       WHERE unreferenced_since IS NOT NULL AND EXISTS (${referencingCards})`,
    );
  }

  /** Returns the number of deleted files. */
  async deleteUnreferencedMedia(transaction: Transaction, retentionDays: number): Promise<number> {
    const rows = await transaction.query(
      'DELETE FROM media WHERE unreferenced_since < now() - make_interval(days => $1) RETURNING id',
      [retentionDays],
    );
    return rows.length;
  }
}
