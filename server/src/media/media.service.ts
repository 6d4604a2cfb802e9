import { Injectable, Logger, StreamableFile } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { AccountRepository } from '../account/account.repository.js';
import { AccountService } from '../account/account.service.js';
import { type Environment, InjectEnvironment } from '../config/environment.config.js';
import { DatabaseService, type Transaction } from '../database/database.service.js';
import { ApiException } from '../errors/api.exception.js';
import { mediaIdSchema } from '../validation/field.schema.js';
import { getMediaFormat } from './media-format.util.js';
import type { MediaFile, UploadMediaResponse } from './media.dto.js';
import { MediaRepository } from './media.repository.js';

const UNREFERENCED_RETENTION_DAYS = 30;

@Injectable()
export class MediaService {
  private readonly logger = new Logger(MediaService.name);

  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly database: DatabaseService,
    private readonly accountRepository: AccountRepository,
    private readonly accountService: AccountService,
    private readonly mediaRepository: MediaRepository,
  ) {}

  async uploadMedia(accountId: string, file: MediaFile): Promise<UploadMediaResponse> {
    const isStored = await this.database.runTransaction(async transaction => {
      // The lock prevents concurrent uploads from exceeding the quota together.
      if (!(await this.accountRepository.lockAccount(transaction, accountId))) {
        return false;
      }
      await this.storeFile(transaction, accountId, file);
      return true;
    });
    if (!isStored) {
      throw await this.accountService.createMissingAccountException(accountId);
    }
    return { id: file.id };
  }

  async downloadMedia(accountId: string, mediaId: string): Promise<StreamableFile> {
    if (!(await this.accountRepository.hasAccount(accountId))) {
      throw await this.accountService.createMissingAccountException(accountId);
    }
    const isValidId = mediaIdSchema.safeParse(mediaId).success;
    const content = isValidId ? await this.mediaRepository.findContent(accountId, mediaId) : null;
    if (content === null) {
      throw new ApiException('not_found', 'id: the account has no media with this id');
    }
    return new StreamableFile(content, { type: getMediaFormat(mediaId).contentType });
  }

  @Cron(CronExpression.EVERY_DAY_AT_8AM, { timeZone: 'UTC' })
  async purgeUnreferencedMedia(): Promise<void> {
    await this.database.runTransaction(async transaction => {
      if (!(await this.mediaRepository.tryLockPurge(transaction))) {
        return;
      }
      await this.mediaRepository.updateUnreferencedSince(transaction);
      const deletedCount = await this.mediaRepository.deleteUnreferencedMedia(
        transaction,
        UNREFERENCED_RETENTION_DAYS,
      );
      this.logger.log({ deletedCount }, 'Purged unreferenced media');
    });
  }

  /** A repeated upload keeps the first content and succeeds even when the quota is used up. */
  private async storeFile(
    transaction: Transaction,
    accountId: string,
    file: MediaFile,
  ): Promise<void> {
    const isAlreadyStored = await this.mediaRepository.resetRetention(
      transaction,
      accountId,
      file.id,
    );
    if (isAlreadyStored) {
      return;
    }
    const quotaBytes = this.environment.MEDIA_QUOTA_BYTES;
    const usedBytes = await this.mediaRepository.getUsedBytes(transaction, accountId);
    if (usedBytes + file.content.length > quotaBytes) {
      throw new ApiException(
        'media_quota_exceeded',
        `file: ${file.content.length} bytes exceed the quota; ${usedBytes} of ${quotaBytes} are used`,
      );
    }
    await this.mediaRepository.insertMedia(transaction, accountId, file);
  }
}
