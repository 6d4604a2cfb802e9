import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse } from '@nestjs/swagger';
import { AccountId, AllowExpiredToken } from '../auth/auth.decorator.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { AccountService } from './account.service.js';

@ApiBearerAuth()
@Controller('account')
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Delete()
  @AllowExpiredToken()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The account and its data no longer exist' })
  @ApiErrors('unauthorized')
  deleteAccount(@AccountId() accountId: string): Promise<void> {
    return this.accountService.deleteAccount(accountId);
  }
}
