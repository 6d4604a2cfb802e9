export const MIN_SCALED_SCORE = 1;
export const MAX_SCALED_SCORE = 36;

export const MAX_DECK_NAME_LENGTH = 60;
export const MAX_DECK_SUBJECT_LENGTH = 60;
export const MAX_CARD_TEXT_LENGTH = 500;

export const MAX_IMAGE_EDGE_PX = 1600;
export const MAX_AUDIO_DURATION_SEC = 60;

export const MAX_IMPORT_SIZE_MB = 5;
export const MAX_IMPORT_ROW_COUNT = 20_000;

/** Two taps within this time are a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
