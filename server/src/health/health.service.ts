import { Injectable } from '@nestjs/common';
import type { HealthResponse } from './health.dto.js';
import { HealthRepository } from './health.repository.js';

@Injectable()
export class HealthService {
  constructor(private readonly healthRepository: HealthRepository) {}

  async getHealth(): Promise<HealthResponse> {
    await this.healthRepository.checkDatabase();
    return { status: 'ok' };
  }
}
