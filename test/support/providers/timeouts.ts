/** An adapter timeout that no test reaches. */
export const LONG_TIMEOUT_MS = 60_000;

/** An adapter timeout for tests whose server never responds. */
export const SHORT_TIMEOUT_MS = 200;
