import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';

@Injectable()
export class HealthRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Reads a table, so that a database without migrations also fails the check. */
  async checkDatabase(): Promise<void> {
    await this.database.query('SELECT 1 FROM database_epoch');
  }
}
