import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';
import { type Environment, InjectEnvironment } from '../config/environment.config.js';
import { ApiException } from '../errors/api.exception.js';
import { redactError } from '../logging/redaction.util.js';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

export interface Transaction {
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
}

/** Owns the connection pool. Each distinct `sql` is prepared once per connection. */
@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  private readonly statementNameBySql = new Map<string, string>();
  private readonly pool: Pool;

  constructor(@InjectEnvironment() environment: Environment) {
    this.pool = new Pool({
      connectionString: environment.DATABASE_URL,
      max: environment.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
    });
    this.pool.on('error', this.logDisconnect);
  }

  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return this.useClient(client => this.executeStatement(client, sql, values));
  }

  /** Commits when `callback` resolves and rolls back when it rejects. */
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.useClient(async client => {
      const transaction: Transaction = {
        query: (sql, values) => this.executeStatement(client, sql, values),
      };
      await transaction.query('BEGIN');
      try {
        const result = await callback(transaction);
        await transaction.query('COMMIT');
        return result;
      } catch (error) {
        await transaction.query('ROLLBACK');
        throw error;
      }
    });
  }

  /** Nest calls this after the HTTP server has finished its open requests. */
  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async useClient<Result>(
    callback: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch((error: unknown) => this.throwOutage(error));
    // The pool listens only to idle clients, and an unhandled 'error' event ends the process.
    client.on('error', this.logDisconnect);
    try {
      return await callback(client);
    } finally {
      client.off('error', this.logDisconnect);
      client.release();
    }
  }

  private async executeStatement<Row extends QueryResultRow>(
    client: PoolClient,
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> {
    try {
      const result = await client.query<Row>({
        name: this.getStatementName(sql),
        text: sql,
        values,
      });
      return result.rows;
    } catch (error) {
      if (error instanceof DatabaseError && !OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '')) {
        throw error;
      }
      this.throwOutage(error);
    }
  }

  private getStatementName(sql: string): string {
    const name = this.statementNameBySql.get(sql) ?? `statement_${this.statementNameBySql.size}`;
    this.statementNameBySql.set(sql, name);
    return name;
  }

  private readonly logDisconnect = (error: Error): void => {
    this.logger.warn({ error: redactError(error) }, 'Database connection lost');
  };

  private throwOutage(error: unknown): never {
    this.logger.error({ error: redactError(error) }, 'Database unavailable');
    throw new ApiException('database_unavailable', 'The database is unavailable');
  }
}
