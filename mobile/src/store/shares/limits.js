/** The server enforces the same limits. */
export const MAX_SHARE_ENTRY_COUNT = 200;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_HIDDEN_WORD_COUNT = 200;
export const MAX_RESPONSE_COUNT = 12;
export const MIN_EXPIRY_DAYS = 1;
export const DEFAULT_EXPIRY_DAYS = 14;
export const MAX_EXPIRY_DAYS = 30;
