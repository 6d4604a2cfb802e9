import { SerialQueue } from '../../utils/SerialQueue';
import type { DatabaseConnection, SqlRow, SqlStatement, SqlValue } from './types';

export class Database {
  private readonly writeQueue = new SerialQueue();

  constructor(private readonly connection: DatabaseConnection) {}

  query<Row = SqlRow>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.connection.query<Row>(sql, parameters);
  }

  waitForWrites(): Promise<void> {
    return this.runTransaction(() => []);
  }

  /**
   * Commits the statements that `buildStatements` returns, atomically. No other write runs in the
   * meantime, so whatever `buildStatements` reads is still current at the commit.
   */
  runTransaction(buildStatements: () => SqlStatement[] | Promise<SqlStatement[]>): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const statements = await buildStatements();
      if (statements.length > 0) {
        await this.connection.executeBatch(statements);
      }
    });
  }
}
