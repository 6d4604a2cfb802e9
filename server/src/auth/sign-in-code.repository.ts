import { Injectable } from '@nestjs/common';
import { DatabaseService, type Transaction } from '../database/database.service.js';

// now() is the start of the transaction, which can precede a row committed during a lock wait.
const AGE_SEC_COLUMN = 'extract(epoch FROM statement_timestamp() - created_at)::float8 AS "ageSec"';

interface NewCode {
  email: string;
  ipHash: Buffer;
  codeHash: Buffer;
}

export interface StoredCode {
  id: string;
  codeHash: Buffer;
  failureCount: number;
  isUsed: boolean;
  ageSec: number;
}

@Injectable()
export class SignInCodeRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Serializes the code requests that share `email` or `ipHash` until `transaction` ends. */
  async lockRateLimits(transaction: Transaction, email: string, ipHash: Buffer): Promise<void> {
    for (const lockKey of [email, ipHash.toString('hex')]) {
      await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockKey]);
    }
  }

  /** Returns the ages in seconds of the codes of `email`, in ascending order. */
  async listAgesByEmail(transaction: Transaction, email: string): Promise<number[]> {
    const rows = await transaction.query<{ ageSec: number }>(
      `SELECT ${AGE_SEC_COLUMN} FROM sign_in_codes WHERE email = $1 ORDER BY created_at DESC`,
      [email],
    );
    return rows.map(row => row.ageSec);
  }

  /** Returns the ages in seconds of the latest `maxCount` codes of `ipHash`, in ascending order. */
  async listAgesByIp(
    transaction: Transaction,
    ipHash: Buffer,
    maxCount: number,
  ): Promise<number[]> {
    const rows = await transaction.query<{ ageSec: number }>(
      `SELECT ${AGE_SEC_COLUMN} FROM sign_in_codes
       WHERE ip_hash = $1 ORDER BY created_at DESC LIMIT $2`,
      [ipHash, maxCount],
    );
    return rows.map(row => row.ageSec);
  }

  async insertCode(transaction: Transaction, code: NewCode): Promise<string> {
    const [row] = await transaction.query<{ id: string }>(
      'INSERT INTO sign_in_codes (email, ip_hash, code_hash) VALUES ($1, $2, $3) RETURNING id',
      [code.email, code.ipHash, code.codeHash],
    );
    return row.id;
  }

  async markCodeSent(codeId: string): Promise<void> {
    await this.database.query('UPDATE sign_in_codes SET is_sent = true WHERE id = $1', [codeId]);
  }

  /** The row lock makes single use and the failure limit exact under concurrent requests. */
  async lockLatestSentCode(transaction: Transaction, email: string): Promise<StoredCode | null> {
    const rows = await transaction.query<StoredCode>(
      `SELECT id, code_hash AS "codeHash", failure_count AS "failureCount", is_used AS "isUsed",
         ${AGE_SEC_COLUMN}
       FROM sign_in_codes WHERE email = $1 AND is_sent ORDER BY id DESC LIMIT 1 FOR UPDATE`,
      [email],
    );
    return rows.at(0) ?? null;
  }

  async incrementFailureCount(transaction: Transaction, codeId: string): Promise<void> {
    await transaction.query(
      'UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = $1',
      [codeId],
    );
  }

  async markCodeUsed(transaction: Transaction, codeId: string): Promise<void> {
    await transaction.query('UPDATE sign_in_codes SET is_used = true WHERE id = $1', [codeId]);
  }

  async deleteCode(codeId: string): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
  }

  async deleteCodesOlderThan(ageSec: number): Promise<void> {
    await this.database.query(
      'DELETE FROM sign_in_codes WHERE created_at < now() - make_interval(secs => $1)',
      [ageSec],
    );
  }
}
