export const EXAMS_AND_DRILLS_MIGRATION = [
  `CREATE TABLE attempts (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    form_id TEXT NOT NULL,
    subject TEXT,
    timed INTEGER NOT NULL,
    time_multiplier REAL NOT NULL,
    includes_science INTEGER NOT NULL,
    state TEXT NOT NULL,
    current_section INTEGER NOT NULL,
    section_started_at TEXT NOT NULL,
    section_submitted_at TEXT NOT NULL,
    started_at TEXT NOT NULL,
    completed_at TEXT,
    composite_score INTEGER,
    PRIMARY KEY (user_id, id)
  )`,
  `CREATE UNIQUE INDEX attempts_in_progress ON attempts (user_id) WHERE state = 'in_progress'`,

  `CREATE TABLE exam_progress (
    user_id TEXT NOT NULL PRIMARY KEY,
    question_index INTEGER NOT NULL,
    last_observed_at TEXT NOT NULL,
    paused_elapsed_ms INTEGER
  )`,

  `CREATE TABLE draft_responses (
    user_id TEXT NOT NULL,
    question_id TEXT NOT NULL,
    chosen_index INTEGER,
    eliminated_indexes TEXT NOT NULL,
    flagged INTEGER NOT NULL,
    time_spent_ms INTEGER NOT NULL,
    PRIMARY KEY (user_id, question_id)
  )`,

  `CREATE TABLE section_scores (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    attempt_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    raw INTEGER NOT NULL,
    scaled INTEGER NOT NULL,
    scored_question_count INTEGER NOT NULL,
    time_used_sec INTEGER NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, attempt_id, subject)
  )`,

  `CREATE TABLE responses (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    attempt_id TEXT,
    drill_session_id TEXT,
    question_id TEXT NOT NULL,
    concept_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    question_index INTEGER NOT NULL,
    chosen_index INTEGER,
    is_correct INTEGER NOT NULL,
    flagged INTEGER NOT NULL,
    time_spent_ms INTEGER NOT NULL,
    answered_at TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`,
  'CREATE INDEX responses_by_attempt ON responses (user_id, attempt_id)',
  'CREATE INDEX responses_by_time ON responses (user_id, answered_at)',
  `CREATE INDEX responses_by_question
    ON responses (user_id, question_id, answered_at, id, is_correct)`,
  `CREATE INDEX answered_responses_by_concept
    ON responses (user_id, concept_id, answered_at, id, is_correct) WHERE chosen_index IS NOT NULL`,

  `CREATE TABLE drill_sessions (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    concept_id TEXT,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    PRIMARY KEY (user_id, id)
  )`,
];
