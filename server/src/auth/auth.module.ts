import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module.js';
import { MailModule } from '../mail/mail.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { SignInCodeRepository } from './sign-in-code.repository.js';
import { SignInCodeService } from './sign-in-code.service.js';
import { TokenModule } from './token.module.js';

@Module({
  imports: [AccountModule, MailModule, SyncModule, TokenModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    SignInCodeService,
    SignInCodeRepository,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
})
export class AuthModule {}
