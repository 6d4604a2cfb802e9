import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorator.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { type HealthResponse, healthResponseSchema } from './health.dto.js';
import { HealthService } from './health.service.js';

@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get()
  @Public()
  @ApiOkResponse({ description: 'The database is reachable', standardSchema: healthResponseSchema })
  @ApiErrors()
  getHealth(): Promise<HealthResponse> {
    return this.healthService.getHealth();
  }
}
