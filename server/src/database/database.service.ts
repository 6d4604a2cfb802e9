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
    // An 'error' event without a listener terminates the process. The pool emits it for idle
    // clients only, so a checked-out client needs its own listener.
    const logDisconnect = (error: Error) =>
      this.logger.warn({ error: redactError(error) }, 'Database connection lost');
    this.pool.on('error', logDisconnect);
    this.pool.on('acquire', client => client.on('error', logDisconnect));
    this.pool.on('release', (_error, client) => client.off('error', logDisconnect));
  }

  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return this.executeStatement(this.pool, sql, values);
  }

  /** Commits when `callback` resolves and rolls back when it rejects. */
  async runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch((error: unknown) => this.throwOutage(error));
    const transaction: Transaction = {
      query: (sql, values) => this.executeStatement(client, sql, values),
    };
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Releasing with an error destroys the connection, which also ends the transaction.
      await client.query('ROLLBACK').then(
        () => client.release(),
        (rollbackError: Error) => client.release(rollbackError),
      );
      throw error;
    }
  }

  /** Nest calls this after the HTTP server has finished its open requests. */
  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async executeStatement<Row extends QueryResultRow>(
    connection: Pool | PoolClient,
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> {
    try {
      const result = await connection.query<Row>({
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

  private throwOutage(error: unknown): never {
    this.logger.error({ error: redactError(error) }, 'Database unavailable');
    throw new ApiException('database_unavailable', 'The database is unavailable');
  }
}
