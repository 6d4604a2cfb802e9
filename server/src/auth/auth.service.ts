import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../account/account.repository.js';
import { SyncRepository } from '../sync/sync.repository.js';
import type { RequestCodeResponse, VerifyRequest, VerifyResponse } from './auth.dto.js';
import { SignInCodeService } from './sign-in-code.service.js';
import { TokenService } from './token.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly syncRepository: SyncRepository,
    private readonly codeService: SignInCodeService,
    private readonly tokenService: TokenService,
  ) {}

  /** Never reads accounts, so neither the response nor its timing reveals whether one exists. */
  async requestCode(email: string, ipAddress: string): Promise<RequestCodeResponse> {
    const resendAfterSec = await this.codeService.sendCode(email, ipAddress);
    return { resendAfterSec };
  }

  async verifyCode({ email, code, previousAccountId }: VerifyRequest): Promise<VerifyResponse> {
    await this.codeService.consumeCode(email, code);
    const accountId = await this.accountRepository.upsertAccount(email);
    return {
      token: this.tokenService.issueToken(accountId),
      accountId,
      isPreviousAccountDeleted:
        previousAccountId !== null &&
        (await this.accountRepository.isAccountDeleted(previousAccountId)),
      user: await this.syncRepository.findUserRecord(accountId),
    };
  }
}
