import { Body, Controller, Header, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { Claims } from '../auth/auth.decorator.js';
import type { TokenClaims } from '../auth/token.service.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { SyncRequestPipe } from './sync-request.pipe.js';
import { syncRequestSchema, syncResponseSchema, type ValidatedSyncRequest } from './sync.dto.js';
import { SyncService } from './sync.service.js';

@ApiBearerAuth()
@Controller('sync')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @Header('Content-Type', 'application/json; charset=utf-8')
  @ApiOkResponse({ description: 'The push is committed', standardSchema: syncResponseSchema })
  @ApiErrors('invalid_request', 'unauthorized', 'account_deleted', 'payload_too_large')
  syncChanges(
    @Claims() claims: TokenClaims,
    @Body({ schema: syncRequestSchema, pipes: [SyncRequestPipe] }) request: ValidatedSyncRequest,
  ): Promise<string> {
    return this.syncService.syncChanges(claims, request);
  }
}
