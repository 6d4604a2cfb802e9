import { Injectable } from '@nestjs/common';
import { DatabaseService, type Transaction } from '../database/database.service.js';

@Injectable()
export class AccountRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the id of the account of `email`, which is created if it does not exist. */
  async upsertAccount(email: string): Promise<string> {
    // DO NOTHING would return no row for an existing account.
    const [account] = await this.database.query<{ id: string }>(
      `INSERT INTO accounts (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id`,
      [email],
    );
    return account.id;
  }

  /** Locks the account's row until `transaction` ends. Returns false if there is no such row. */
  async lockAccount(transaction: Transaction, accountId: string): Promise<boolean> {
    const rows = await transaction.query('SELECT 1 FROM accounts WHERE id = $1 FOR UPDATE', [
      accountId,
    ]);
    return rows.length > 0;
  }

  async hasAccount(accountId: string): Promise<boolean> {
    const rows = await this.database.query('SELECT 1 FROM accounts WHERE id = $1', [accountId]);
    return rows.length > 0;
  }

  async isAccountDeleted(accountId: string): Promise<boolean> {
    const rows = await this.database.query('SELECT 1 FROM deleted_accounts WHERE id = $1', [
      accountId,
    ]);
    return rows.length > 0;
  }

  /** Keeps only the id. Foreign keys cascade the deletion to records and media. */
  async deleteAccount(accountId: string): Promise<void> {
    await this.database.runTransaction(async transaction => {
      await transaction.query(
        'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM accounts WHERE id = $1)',
        [accountId],
      );
      await transaction.query('DELETE FROM accounts WHERE id = $1', [accountId]);
      await transaction.query(
        'INSERT INTO deleted_accounts (id) VALUES ($1) ON CONFLICT DO NOTHING',
        [accountId],
      );
    });
  }
}
