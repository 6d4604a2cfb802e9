import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { TokenModule } from '../auth/token.module.js';
import { SyncController } from './sync.controller.js';
import { SyncRepository } from './sync.repository.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [AccountModule, TokenModule],
  controllers: [SyncController],
  providers: [SyncService, SyncRepository],
  exports: [SyncRepository],
})
export class SyncModule {}
