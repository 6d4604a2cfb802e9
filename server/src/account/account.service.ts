import { Injectable } from '@nestjs/common';
import { ApiException } from '../errors/api.exception.js';
import { AccountRepository } from './account.repository.js';

@Injectable()
export class AccountService {
  constructor(private readonly accountRepository: AccountRepository) {}

  deleteAccount(accountId: string): Promise<void> {
    return this.accountRepository.deleteAccount(accountId);
  }

  /**
   * Returns the error for a valid token whose account has no row. A device wipes its data on
   * `account_deleted`, so an account that is only unknown, as after a reset, gets `unauthorized`.
   * Call this outside a transaction, because it takes a connection from the pool.
   */
  async createMissingAccountException(accountId: string): Promise<ApiException> {
    return (await this.accountRepository.isAccountDeleted(accountId))
      ? new ApiException('account_deleted', `Account ${accountId} was deleted`)
      : new ApiException('unauthorized', `Account ${accountId} is unknown`);
  }
}
