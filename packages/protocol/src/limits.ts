/** At most `maxCount` units in each window of `windowSeconds`. */
export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

/** The server receives this table as a parameter, so tests and benchmarks pass their own. */
export const LIMITS = {
  codeRequestsPerNumber: { maxCount: 10, windowSeconds: SECONDS_PER_DAY },
  codeRequestsPerIpAddress: { maxCount: 30, windowSeconds: SECONDS_PER_HOUR },
  phoneHashesPerNumber: { maxCount: 40_000, windowSeconds: SECONDS_PER_DAY },
  linkAttemptsPerNumber: { maxCount: 100, windowSeconds: SECONDS_PER_DAY },
  problemReportsPerNumber: { maxCount: 10, windowSeconds: SECONDS_PER_DAY },
  sessionStartsPerUser: { maxCount: 20, windowSeconds: SECONDS_PER_HOUR },
  requestsPerUser: { maxCount: 600, windowSeconds: SECONDS_PER_MINUTE },

  codeResendIntervalSeconds: 30,
  codeLifetimeMinutes: 10,
  codeLockoutSeconds: 60,
  maxCodeAttemptCount: 3,

  minPollTimeoutMs: 15_000,
  maxPollTimeoutMs: 35_000,

  maxLinkCount: 25,
  maxPhoneHashesPerRequest: 1000,
  maxAddressBookNumberCount: 20_000,
  maxNoteLength: 500,
  maxReportedErrorCodeCount: 20,
  maxDeviceDetailLength: 100,
  maxRequestBodyBytes: 128 * 1024,
} satisfies Record<string, RateLimit | number>;

export type Limits = typeof LIMITS;
