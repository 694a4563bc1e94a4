import { LIMITS, type ErrorCode } from '@awake-now/protocol';

import { AppError } from './app-error';

const OFFLINE_MESSAGE = 'You’re offline. Check your connection and try again.';
const SERVER_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
const GENERAL_MESSAGE = 'That didn’t work. Please try again.';

const MESSAGES: Record<ErrorCode, string> = {
  network_unreachable: OFFLINE_MESSAGE,
  network_timeout: 'That took too long. Check your connection and try again.',
  invalid_response: 'We couldn’t get through. Check your connection and try again.',
  service_unavailable: SERVER_MESSAGE,
  internal_error: SERVER_MESSAGE,
  invalid_auth_token: 'You’ve been signed out. Please sign in again.',
  code_invalid: 'Code invalid.',
  code_expired: 'That code has expired. Send a new one.',
  code_locked: 'Too many wrong codes.',
  rate_limited: 'That’s too many tries for now.',
  user_not_found: 'They’re not on the app any more.',
  circle_full: 'Circle full. Remove someone to make room.',
  session_finished: 'That time has already passed. Tap again if you’re still up.',
  contacts_read_failed: 'We couldn’t read your contacts. Please try again.',
  address_book_too_large: `Your contacts hold more than ${LIMITS.maxAddressBookNumberCount.toLocaleString('en')} numbers, which is more than we can check.`,
  push_registration_failed: GENERAL_MESSAGE,
  invalid_request: GENERAL_MESSAGE,
  request_too_large: GENERAL_MESSAGE,
  route_not_found: GENERAL_MESSAGE,
  unexpected_error: GENERAL_MESSAGE,
};

/** Returns `error` in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof AppError)) {
    return GENERAL_MESSAGE;
  }
  const { errorCode, remainingAttemptCount, retryAfterSeconds } = error;
  if (retryAfterSeconds !== undefined) {
    return `${MESSAGES[errorCode]} Try again in ${formatDelay(retryAfterSeconds)}.`;
  }
  if (remainingAttemptCount !== undefined) {
    const noun = remainingAttemptCount === 1 ? 'try' : 'tries';
    return `${MESSAGES[errorCode]} ${remainingAttemptCount} ${noun} left.`;
  }
  return MESSAGES[errorCode];
}

/** Rounds up, so that a retry after the stated delay succeeds. */
function formatDelay(delaySeconds: number): string {
  if (delaySeconds <= 60) {
    return delaySeconds <= 1 ? 'a second' : `${delaySeconds} seconds`;
  }
  const delayMinutes = Math.ceil(delaySeconds / 60);
  return delayMinutes <= 60 ? `${delayMinutes} minutes` : `${Math.ceil(delayMinutes / 60)} hours`;
}
