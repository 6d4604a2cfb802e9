import { createHmac, hkdfSync, randomInt, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { type Environment, InjectEnvironment } from '../config/environment.config.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiException, RateLimitException } from '../errors/api.exception.js';
import { MailService } from '../mail/mail.service.js';
import { renderSignInCodeMail } from '../mail/sign-in-code.template.js';
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from './duration.constants.js';
import { computeRetryAfterSec, type RateLimit } from './rate-limit.util.js';
import { SignInCodeRepository, type StoredCode } from './sign-in-code.repository.js';

const CODE_LIFETIME_MINUTES = 10;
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
    private readonly mailService: MailService,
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

  /**
   * Emails a code that supersedes the earlier codes of `email`, and returns the seconds until
   * `email` may request another.
   */
  async sendCode(email: string, ipAddress: string): Promise<number> {
    const { codeId, code, resendAfterSec } = await this.issueCode(email, ipAddress);
    try {
      await this.mailService.sendMail(email, renderSignInCodeMail(code, CODE_LIFETIME_MINUTES));
    } catch (error) {
      await this.codeRepository.deleteCode(codeId);
      throw error;
    }
    // A failed send counts against no limit. If its code could be verified in the meantime, an SMTP
    // outage would allow unlimited guesses.
    await this.codeRepository.markCodeSent(codeId);
    return resendAfterSec;
  }

  /** Marks the latest code of `email` as used, or throws `expired_code` or `invalid_code`. */
  async consumeCode(email: string, code: string): Promise<void> {
    const isCorrect = await this.database.runTransaction(async transaction => {
      const storedCode = await this.codeRepository.lockLatestSentCode(transaction, email);
      if (storedCode === null || !isCodeActive(storedCode)) {
        throw new ApiException('expired_code', 'code is expired, used or void; request a new one');
      }
      if (!timingSafeEqual(storedCode.codeHash, this.computeHash(email, code))) {
        await this.codeRepository.incrementFailureCount(transaction, storedCode.id);
        return false;
      }
      await this.codeRepository.markCodeUsed(transaction, storedCode.id);
      return true;
    });
    // Throwing inside the transaction would roll back the failure count.
    if (!isCorrect) {
      throw new ApiException('invalid_code', 'code does not match the latest code sent to email');
    }
  }

  /** Deletes the codes that have left the longest rate limit window. */
  @Cron(CronExpression.EVERY_HOUR)
  purgeOldCodes(): Promise<void> {
    return this.codeRepository.deleteCodesOlderThan(DAY_SEC);
  }

  /** Stores a new, unsent code, or throws `rate_limited`. */
  private issueCode(email: string, ipAddress: string): Promise<IssuedCode> {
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

  private computeHash(...values: string[]): Buffer {
    return createHmac('sha256', this.hashKey).update(values.join('\n')).digest();
  }
}
