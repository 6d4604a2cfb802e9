export const SYNC_MIGRATION = [
  `CREATE TABLE outbox (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    is_deletion INTEGER NOT NULL,
    UNIQUE (user_id, entity, record_id)
  )`,
  'CREATE INDEX outbox_by_user ON outbox (user_id, revision)',

  `CREATE TABLE media_transfers (
    user_id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    direction TEXT NOT NULL,
    PRIMARY KEY (user_id, file_name, direction)
  )`,
];
