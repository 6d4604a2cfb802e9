-- Up Migration

-- varchar limits count bytes instead of characters under SQL_ASCII.
DO $$
BEGIN
  IF getdatabaseencoding() <> 'UTF8' THEN
    RAISE EXCEPTION 'database encoding must be UTF8, got %', getdatabaseencoding();
  END IF;
END
$$;

CREATE DOMAIN exam_subject AS text CHECK (VALUE IN ('english', 'math', 'reading', 'science'));
CREATE DOMAIN scaled_score AS integer CHECK (VALUE BETWEEN 1 AND 36);
CREATE DOMAIN nonnegative_integer AS integer CHECK (VALUE >= 0);
CREATE DOMAIN content_id AS varchar(80);
CREATE DOMAIN media_id AS varchar(40);

-- Returns the format of JavaScript's Date.prototype.toISOString in any session time zone.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE FUNCTION format_timestamps(instants timestamptz[]) RETURNS text[]
LANGUAGE sql STABLE
RETURN ARRAY(
  SELECT format_timestamp(instant)
  FROM unnest(instants) WITH ORDINALITY AS element (instant, element_index)
  ORDER BY element_index
);

-- Exactly one row. Every cursor holds the epoch, and the restore procedure replaces it.
CREATE TABLE database_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO database_epoch DEFAULT VALUES;

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email varchar(254) NOT NULL UNIQUE,
  last_change_number bigint NOT NULL DEFAULT 0
);

CREATE TABLE deleted_accounts (
  id uuid PRIMARY KEY
);

-- One row per sent code. The rows of the last day are also the rate limit counters.
CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email varchar(254) NOT NULL,
  ip_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  failure_count nonnegative_integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT statement_timestamp()
);
CREATE INDEX ON sign_in_codes (email, id);
CREATE INDEX ON sign_in_codes (ip_hash, created_at);

CREATE TABLE media (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id media_id NOT NULL,
  content bytea NOT NULL,
  unreferenced_since timestamptz,
  PRIMARY KEY (account_id, id)
);
-- JPEG and AAC are already compressed.
ALTER TABLE media ALTER COLUMN content SET STORAGE EXTERNAL;

-- The synced tables have no foreign keys to each other, because rows arrive in any order.
--
-- The predicate of their change number indexes is true for every row. It restricts those indexes to
-- queries that compare change_number; otherwise the planner can use them for a lookup by id, which
-- then scans the whole history of the account.

CREATE TABLE user_records (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  change_number bigint NOT NULL,
  target_score scaled_score NOT NULL,
  test_date date,
  created_at timestamptz NOT NULL
);

CREATE TABLE attempts (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('full', 'subject')),
  form_id content_id NOT NULL,
  subject exam_subject,
  timed boolean NOT NULL,
  time_multiplier real NOT NULL CHECK (time_multiplier IN (1, 1.5, 2)),
  includes_science boolean NOT NULL,
  state text NOT NULL CHECK (state IN ('completed', 'abandoned')),
  current_section nonnegative_integer NOT NULL,
  section_started_at timestamptz[] NOT NULL CHECK (cardinality(section_started_at) <= 4),
  section_submitted_at timestamptz[] NOT NULL CHECK (cardinality(section_submitted_at) <= 4),
  started_at timestamptz NOT NULL,
  completed_at timestamptz,
  composite_score scaled_score,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON attempts (account_id, change_number) WHERE change_number IS NOT NULL;

CREATE TABLE section_scores (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  attempt_id uuid NOT NULL,
  subject exam_subject NOT NULL,
  raw nonnegative_integer NOT NULL,
  scaled scaled_score NOT NULL,
  scored_question_count nonnegative_integer NOT NULL,
  time_used_sec nonnegative_integer NOT NULL,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON section_scores (account_id, change_number) WHERE change_number IS NOT NULL;

CREATE TABLE responses (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  attempt_id uuid,
  drill_session_id uuid,
  question_id content_id NOT NULL,
  concept_id content_id NOT NULL,
  subject exam_subject NOT NULL,
  question_index nonnegative_integer NOT NULL,
  chosen_index integer CHECK (chosen_index BETWEEN 0 AND 4),
  is_correct boolean NOT NULL,
  flagged boolean NOT NULL,
  time_spent_ms integer NOT NULL,
  answered_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id),
  CHECK (num_nonnulls(attempt_id, drill_session_id) = 1)
);
CREATE INDEX ON responses (account_id, change_number) WHERE change_number IS NOT NULL;

CREATE TABLE drill_sessions (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  concept_id content_id,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON drill_sessions (account_id, change_number) WHERE change_number IS NOT NULL;

CREATE TABLE decks (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  name varchar(60) NOT NULL CHECK (name <> ''),
  subject varchar(60) NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON decks (account_id, change_number) WHERE change_number IS NOT NULL;

CREATE TABLE cards (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  original_card_id uuid NOT NULL,
  deck_id uuid NOT NULL,
  source_card_id content_id,
  front_text varchar(500) NOT NULL,
  front_image_uri media_id,
  front_audio_uri media_id,
  front_audio_sec integer CHECK (front_audio_sec BETWEEN 0 AND 60),
  back_text varchar(500) NOT NULL,
  back_image_uri media_id,
  back_audio_uri media_id,
  back_audio_sec integer CHECK (back_audio_sec BETWEEN 0 AND 60),
  "order" bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON cards (account_id, change_number) WHERE change_number IS NOT NULL;

CREATE TABLE card_reviews (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  card_id content_id NOT NULL,
  result text NOT NULL CHECK (result IN ('knew', 'learning')),
  reviewed_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON card_reviews (account_id, change_number) WHERE change_number IS NOT NULL;

CREATE TABLE tombstones (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  entity text NOT NULL CHECK (entity IN ('decks', 'cards', 'cardReviews')),
  PRIMARY KEY (account_id, id, entity)
);
CREATE INDEX ON tombstones (account_id, change_number) WHERE change_number IS NOT NULL;

-- Down Migration

DROP TABLE tombstones, card_reviews, cards, decks, drill_sessions, responses, section_scores,
  attempts, user_records, media, sign_in_codes, deleted_accounts, accounts, database_epoch;
DROP FUNCTION format_timestamps, format_timestamp;
DROP DOMAIN media_id, content_id, nonnegative_integer, scaled_score, exam_subject;
