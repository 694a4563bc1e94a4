import {
  DEFAULT_SETTINGS,
  devicePlatformSchema,
  type DurationMinutes,
  type ErrorCode,
} from '@awake-now/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  text,
  time,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const WITH_TIME_ZONE = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;

export const devicePlatform = pgEnum('device_platform', devicePlatformSchema.enum);
export const sessionState = pgEnum('session_state', ['active', 'ended', 'expired']);

// A time of day would record when a user was awake, so long-lived rows hold only UTC dates.

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  phoneHmac: bytea('phone_hmac').notNull().unique(),
  /** Null while signed out. An account has at most one auth token. */
  authTokenHash: bytea('auth_token_hash').unique(),
  authTokenLastUsedOn: date('auth_token_last_used_on').notNull(),
  defaultDurationMinutes: integer('default_duration_minutes').$type<DurationMinutes>(),
  timeZone: text('time_zone').notNull().default(DEFAULT_SETTINGS.timeZone),
  isQuietEnabled: boolean('is_quiet_enabled').notNull().default(false),
  quietStartTime: time('quiet_start_time').notNull().default(DEFAULT_SETTINGS.quietHours.startTime),
  quietEndTime: time('quiet_end_time').notNull().default(DEFAULT_SETTINGS.quietHours.endTime),
});

export const verificationCodes = pgTable('verification_codes', {
  phoneHmac: bytea('phone_hmac').primaryKey(),
  codeHmac: bytea('code_hmac').notNull(),
  issuedAt: timestamp('issued_at', WITH_TIME_ZONE).notNull(),
  failedAttemptCount: integer('failed_attempt_count').notNull(),
  /** Set by the last permitted failure, which also invalidates the code. */
  lockedUntil: timestamp('locked_until', WITH_TIME_ZONE),
});

export const enrolledPhoneNumbers = pgTable('enrolled_phone_numbers', {
  phoneHmac: bytea('phone_hmac').primaryKey(),
  mailAddress: text('mail_address').notNull(),
});

export const links = pgTable(
  'links',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id, CASCADE),
    targetUserId: uuid('target_user_id')
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.targetUserId] }),
    index().on(table.targetUserId, table.ownerId),
  ],
);

/** The links whose reverse exists. A block deletes both links, so it needs no condition here. */
export const mutualLinks = pgView('mutual_links', {
  ownerId: uuid('owner_id').notNull(),
  targetUserId: uuid('target_user_id').notNull(),
}).as(sql`
  SELECT link.owner_id, link.target_user_id
  FROM links link
  JOIN links reverse_link
    ON reverse_link.owner_id = link.target_user_id AND reverse_link.target_user_id = link.owner_id
`);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid('blocker_id')
      .notNull()
      .references(() => users.id, CASCADE),
    blockedUserId: uuid('blocked_user_id')
      .notNull()
      .references(() => users.id, CASCADE),
    /** True while an earlier block in the opposite direction exists. See `blockUser`. */
    isDeferred: boolean('is_deferred').notNull().default(false),
    createdOn: date('created_on', { mode: 'date' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ],
);

export const awakeSessions = pgTable(
  'awake_sessions',
  {
    /** The surrogate key, which never leaves the server. It is also the id of the push jobs. */
    key: uuid('key').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, CASCADE),
    /** Chosen by the app. Unique per user, so no request can probe another user's ids. */
    id: uuid('id').notNull(),
    state: sessionState('state').notNull(),
    /** Equal to `endsAt` if the end request arrived before the start request. */
    startedAt: timestamp('started_at', WITH_TIME_ZONE).notNull(),
    endsAt: timestamp('ends_at', WITH_TIME_ZONE).notNull(),
    createdAt: timestamp('created_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.id),
    uniqueIndex('awake_sessions_active_user_id_index')
      .on(table.userId)
      .where(sql`state = 'active'`),
    index().on(table.endsAt),
  ],
);

/** Matches the device tokens whose `updated_at` has not been truncated to a date. */
export const hasRegistrationTime = sql`(updated_at AT TIME ZONE 'UTC')::time <> '00:00'`;

export const deviceTokens = pgTable(
  'device_tokens',
  {
    userId: uuid('user_id')
      .primaryKey()
      .references(() => users.id, CASCADE),
    platform: devicePlatform('platform').notNull(),
    pushToken: text('push_token').notNull().unique(),
    /** The latest registration. The expiry job truncates it to its UTC date. */
    updatedAt: timestamp('updated_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.updatedAt).where(hasRegistrationTime)],
);

export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    sessionKey: uuid('session_key')
      .notNull()
      .references(() => awakeSessions.key, CASCADE),
    recipientId: uuid('recipient_id')
      .notNull()
      .references(() => deviceTokens.userId, CASCADE),
    attemptCount: integer('attempt_count').notNull().default(0),
    nextAttemptAt: timestamp('next_attempt_at', WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.sessionKey), index().on(table.recipientId)],
);

export const problemReports = pgTable(
  'problem_reports',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, CASCADE),
    id: uuid('id').notNull(),
    appVersion: text('app_version').notNull(),
    osVersion: text('os_version').notNull(),
    deviceModel: text('device_model').notNull(),
    errorCodes: text('error_codes').array().notNull().$type<ErrorCode[]>(),
    note: text('note').notNull(),
    createdOn: date('created_on', { mode: 'date' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expiresAtMs: bigint('expire', { mode: 'number' }),
});

export const secretFingerprints = pgTable('secret_fingerprints', {
  variableName: text('variable_name').primaryKey(),
  fingerprint: bytea('fingerprint').notNull(),
});
