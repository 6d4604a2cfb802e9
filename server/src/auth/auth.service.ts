import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../account/account.repository.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiException } from '../errors/api.exception.js';
import { MailService } from '../mail/mail.service.js';
import { renderSignInCodeMail } from '../mail/sign-in-code.template.js';
import { SyncRepository } from '../sync/sync.repository.js';
import type { RequestCodeResponse, VerifyRequest, VerifyResponse } from './auth.dto.js';
import { CODE_LIFETIME_MINUTES, SignInCodeService } from './sign-in-code.service.js';
import { TokenService } from './token.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accountRepository: AccountRepository,
    private readonly syncRepository: SyncRepository,
    private readonly codeService: SignInCodeService,
    private readonly mailService: MailService,
    private readonly tokenService: TokenService,
  ) {}

  /** Never reads accounts, so neither the response nor its timing reveals whether one exists. */
  async requestCode(email: string, ipAddress: string): Promise<RequestCodeResponse> {
    const { codeId, code, resendAfterSec } = await this.codeService.issueCode(email, ipAddress);
    try {
      await this.mailService.sendMail(email, renderSignInCodeMail(code, CODE_LIFETIME_MINUTES));
    } catch (error) {
      await this.codeService.revokeCode(codeId);
      throw error;
    }
    return { resendAfterSec };
  }

  async verifyCode({ email, code, previousAccountId }: VerifyRequest): Promise<VerifyResponse> {
    const accountId = await this.exchangeCodeForAccountId(email, code);
    return {
      token: this.tokenService.issueToken(accountId),
      accountId,
      isPreviousAccountDeleted:
        previousAccountId !== null &&
        (await this.accountRepository.isAccountDeleted(previousAccountId)),
      user: await this.syncRepository.findUserRecord(accountId),
    };
  }

  private async exchangeCodeForAccountId(email: string, code: string): Promise<string> {
    // A failure is thrown after the commit, because a rollback would discard the failure count.
    const result = await this.database.runTransaction(async transaction => {
      const failure = await this.codeService.consumeCode(transaction, email, code);
      return failure ?? this.accountRepository.upsertAccount(transaction, email);
    });
    if (result instanceof ApiException) {
      throw result;
    }
    return result;
  }
}
