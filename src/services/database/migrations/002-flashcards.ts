export const FLASHCARDS_MIGRATION = [
  `CREATE TABLE decks (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    subject TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, id)
  )`,

  `CREATE TABLE cards (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    original_card_id TEXT NOT NULL,
    deck_id TEXT NOT NULL,
    source_card_id TEXT,
    front_text TEXT NOT NULL,
    front_image_uri TEXT,
    front_audio_uri TEXT,
    front_audio_sec INTEGER,
    back_text TEXT NOT NULL,
    back_image_uri TEXT,
    back_audio_uri TEXT,
    back_audio_sec INTEGER,
    "order" INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, id)
  )`,
  'CREATE INDEX cards_by_deck ON cards (user_id, deck_id, deleted, "order", id)',
  'CREATE INDEX cards_by_original ON cards (user_id, original_card_id, deleted, deck_id)',

  `CREATE TABLE card_reviews (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    result TEXT NOT NULL,
    reviewed_at TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, id)
  )`,
  'CREATE INDEX card_reviews_by_card ON card_reviews (user_id, card_id)',
  'CREATE INDEX card_reviews_by_time ON card_reviews (user_id, reviewed_at)',

  `CREATE TABLE card_schedules (
    user_id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    pack_deck_id TEXT,
    due_at TEXT NOT NULL,
    interval_days INTEGER NOT NULL,
    last_reviewed_at TEXT NOT NULL,
    PRIMARY KEY (user_id, card_id)
  )`,
  'CREATE INDEX card_schedules_by_due_time ON card_schedules (user_id, due_at)',
];
