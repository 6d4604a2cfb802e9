-- Up Migration

-- A code is stored before it is sent, and can be verified only once is_sent is true.
ALTER TABLE sign_in_codes ADD COLUMN is_sent boolean NOT NULL DEFAULT false;
UPDATE sign_in_codes SET is_sent = true;

-- Down Migration

ALTER TABLE sign_in_codes DROP COLUMN is_sent;
