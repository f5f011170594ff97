/** Four times a report whose longest fields are written entirely as JSON escapes. */
export const BODY_LIMIT_BYTES = 16_384;

/** Below the app's 8 s timeout, so that the app receives a 503 instead of no answer. */
export const REQUEST_TIMEOUT_MS = 7000;

/** PostgreSQL cancels a statement that runs longer. */
export const STATEMENT_TIMEOUT_MS = 5000;

/** The pool discards a connection that is silent for longer, as in a network partition. */
export const QUERY_READ_TIMEOUT_MS = 6000;
