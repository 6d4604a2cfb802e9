import { EXAMS_AND_DRILLS_MIGRATION } from './migrations/001-exams-and-drills';
import { FLASHCARDS_MIGRATION } from './migrations/002-flashcards';
import { SYNC_MIGRATION } from './migrations/003-sync';
import { createStatement } from './statements';
import type { DatabaseConnection } from './types';

/** Append only: a database's `user_version` is the number of these that it has applied. */
export const MIGRATIONS = [EXAMS_AND_DRILLS_MIGRATION, FLASHCARDS_MIGRATION, SYNC_MIGRATION];

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [{ user_version: schemaVersion }] = await connection.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (schemaVersion > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, got ${schemaVersion}`);
  }
  for (let index = schemaVersion; index < migrations.length; index += 1) {
    const statements = [...migrations[index], `PRAGMA user_version = ${index + 1}`];
    await connection.executeBatch(statements.map(sql => createStatement(sql)));
  }
}
