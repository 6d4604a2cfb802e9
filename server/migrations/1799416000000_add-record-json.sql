-- Up Migration

-- record_json holds the row as the API returns it, so that a pull does not serialize the columns.
-- A migration that changes the other columns of a synced table must also update record_json.

ALTER TABLE user_records ADD COLUMN record_json json;
UPDATE user_records SET record_json = json_build_object(
  'targetScore', target_score, 'testDate', test_date, 'createdAt', format_timestamp(created_at)
);
ALTER TABLE user_records ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE attempts ADD COLUMN record_json json;
UPDATE attempts SET record_json = json_build_object(
  'id', id, 'kind', kind, 'formId', form_id, 'subject', subject, 'timed', timed,
  'timeMultiplier', time_multiplier, 'includesScience', includes_science, 'state', state,
  'currentSection', current_section, 'sectionStartedAt', format_timestamps(section_started_at),
  'sectionSubmittedAt', format_timestamps(section_submitted_at),
  'startedAt', format_timestamp(started_at), 'completedAt', format_timestamp(completed_at),
  'compositeScore', composite_score
);
ALTER TABLE attempts ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE section_scores ADD COLUMN record_json json;
UPDATE section_scores SET record_json = json_build_object(
  'id', id, 'attemptId', attempt_id, 'subject', subject, 'raw', raw, 'scaled', scaled,
  'scoredQuestionCount', scored_question_count, 'timeUsedSec', time_used_sec
);
ALTER TABLE section_scores ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE responses ADD COLUMN record_json json;
UPDATE responses SET record_json = json_build_object(
  'id', id, 'attemptId', attempt_id, 'drillSessionId', drill_session_id, 'questionId', question_id,
  'conceptId', concept_id, 'subject', subject, 'questionIndex', question_index,
  'chosenIndex', chosen_index, 'isCorrect', is_correct, 'flagged', flagged,
  'timeSpentMs', time_spent_ms, 'answeredAt', format_timestamp(answered_at)
);
ALTER TABLE responses ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE drill_sessions ADD COLUMN record_json json;
UPDATE drill_sessions SET record_json = json_build_object(
  'id', id, 'conceptId', concept_id, 'startedAt', format_timestamp(started_at),
  'endedAt', format_timestamp(ended_at)
);
ALTER TABLE drill_sessions ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE decks ADD COLUMN record_json json;
UPDATE decks SET record_json = json_build_object(
  'id', id, 'name', name, 'subject', subject, 'updatedAt', format_timestamp(updated_at)
);
ALTER TABLE decks ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE cards ADD COLUMN record_json json;
UPDATE cards SET record_json = json_build_object(
  'id', id, 'originalCardId', original_card_id, 'deckId', deck_id, 'sourceCardId', source_card_id,
  'frontText', front_text, 'frontImageUri', front_image_uri, 'frontAudioUri', front_audio_uri,
  'frontAudioSec', front_audio_sec, 'backText', back_text, 'backImageUri', back_image_uri,
  'backAudioUri', back_audio_uri, 'backAudioSec', back_audio_sec, 'order', "order",
  'updatedAt', format_timestamp(updated_at)
);
ALTER TABLE cards ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE card_reviews ADD COLUMN record_json json;
UPDATE card_reviews SET record_json = json_build_object(
  'id', id, 'cardId', card_id, 'result', result, 'reviewedAt', format_timestamp(reviewed_at)
);
ALTER TABLE card_reviews ALTER COLUMN record_json SET NOT NULL;

ALTER TABLE tombstones ADD COLUMN record_json json;
UPDATE tombstones SET record_json = json_build_object(
  'entity', entity, 'id', id
);
ALTER TABLE tombstones ALTER COLUMN record_json SET NOT NULL;

-- Down Migration

ALTER TABLE user_records DROP COLUMN record_json;
ALTER TABLE attempts DROP COLUMN record_json;
ALTER TABLE section_scores DROP COLUMN record_json;
ALTER TABLE responses DROP COLUMN record_json;
ALTER TABLE drill_sessions DROP COLUMN record_json;
ALTER TABLE decks DROP COLUMN record_json;
ALTER TABLE cards DROP COLUMN record_json;
ALTER TABLE card_reviews DROP COLUMN record_json;
ALTER TABLE tombstones DROP COLUMN record_json;
