import { createHmac, hkdfSync, randomInt, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { type Environment, InjectEnvironment } from '../config/environment.config.js';
import { DatabaseService, type Transaction } from '../database/database.service.js';
import { ApiException, RateLimitException } from '../errors/api.exception.js';
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from './duration.constants.js';
import { computeRetryAfterSec, type RateLimit } from './rate-limit.util.js';
import { SignInCodeRepository, type StoredCode } from './sign-in-code.repository.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;

interface IssuedCode {
  codeId: string;
  code: string;
  resendAfterSec: number;
}

function isCodeActive({ isUsed, failureCount, ageSec }: StoredCode): boolean {
  return !isUsed && failureCount < MAX_FAILURE_COUNT && ageSec < CODE_LIFETIME_MINUTES * MINUTE_SEC;
}

@Injectable()
export class SignInCodeService {
  private readonly hashKey: Buffer;
  private readonly emailLimits: RateLimit[];
  private readonly ipLimit: RateLimit;

  constructor(
    @InjectEnvironment() environment: Environment,
    private readonly database: DatabaseService,
    private readonly codeRepository: SignInCodeRepository,
  ) {
    // A derived key ensures that no stored hash is also a valid token signature.
    this.hashKey = Buffer.from(hkdfSync('sha256', environment.JWT_SECRET, '', 'sign-in-code', 32));
    this.emailLimits = [
      { maxCount: 1, windowSec: environment.CODE_RESEND_INTERVAL_SEC },
      { maxCount: environment.CODES_PER_EMAIL_PER_HOUR, windowSec: HOUR_SEC },
      { maxCount: environment.CODES_PER_EMAIL_PER_DAY, windowSec: DAY_SEC },
    ];
    this.ipLimit = { maxCount: environment.CODES_PER_IP_PER_HOUR, windowSec: HOUR_SEC };
  }

  /** Stores a code that supersedes the earlier codes of `email`, or throws `rate_limited`. */
  issueCode(email: string, ipAddress: string): Promise<IssuedCode> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = this.computeHash(email, code);
    const ipHash = this.computeHash(ipAddress);
    return this.database.runTransaction(async transaction => {
      await this.codeRepository.lockRateLimits(transaction, email, ipHash);
      const emailAgesSec = await this.codeRepository.listAgesByEmail(transaction, email);
      const ipAgesSec = await this.codeRepository.listAgesByIp(
        transaction,
        ipHash,
        this.ipLimit.maxCount,
      );
      const retryAfterSec = Math.max(
        computeRetryAfterSec(emailAgesSec, this.emailLimits),
        computeRetryAfterSec(ipAgesSec, [this.ipLimit]),
      );
      if (retryAfterSec > 0) {
        throw new RateLimitException(retryAfterSec);
      }
      const codeId = await this.codeRepository.insertCode(transaction, { email, ipHash, codeHash });
      const resendAfterSec = computeRetryAfterSec([0, ...emailAgesSec], this.emailLimits);
      return { codeId, code, resendAfterSec };
    });
  }

  /** Removes a code that was not sent, so that it counts against no limit and supersedes none. */
  revokeCode(codeId: string): Promise<void> {
    return this.codeRepository.deleteCode(codeId);
  }

  /** Marks the latest code of `email` as used and returns null, or returns why `code` failed. */
  async consumeCode(
    transaction: Transaction,
    email: string,
    code: string,
  ): Promise<ApiException | null> {
    const storedCode = await this.codeRepository.lockLatestCode(transaction, email);
    if (storedCode === null || !isCodeActive(storedCode)) {
      return new ApiException('expired_code', 'code is expired, used or void; request a new one');
    }
    if (!timingSafeEqual(storedCode.codeHash, this.computeHash(email, code))) {
      await this.codeRepository.incrementFailureCount(transaction, storedCode.id);
      return new ApiException('invalid_code', 'code does not match the latest code sent to email');
    }
    await this.codeRepository.markCodeUsed(transaction, storedCode.id);
    return null;
  }

  /** Deletes the codes that have left the longest rate limit window. */
  @Cron(CronExpression.EVERY_HOUR)
  purgeOldCodes(): Promise<void> {
    return this.codeRepository.deleteCodesOlderThan(DAY_SEC);
  }

  private computeHash(...values: string[]): Buffer {
    return createHmac('sha256', this.hashKey).update(values.join('\n')).digest();
  }
}
