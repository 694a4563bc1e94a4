CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."session_state" AS ENUM('active', 'ended', 'expired');--> statement-breakpoint
CREATE TABLE "awake_sessions" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"state" "session_state" NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"is_deferred" boolean DEFAULT false NOT NULL,
	"created_on" date NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_user_id_pk" PRIMARY KEY("blocker_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"platform" "device_platform" NOT NULL,
	"push_token" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_tokens_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "enrolled_phone_numbers" (
	"phone_hmac" "bytea" PRIMARY KEY NOT NULL,
	"mail_address" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"owner_id" uuid NOT NULL,
	"target_user_id" uuid NOT NULL,
	CONSTRAINT "links_owner_id_target_user_id_pk" PRIMARY KEY("owner_id","target_user_id")
);
--> statement-breakpoint
CREATE TABLE "problem_reports" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"app_version" text NOT NULL,
	"os_version" text NOT NULL,
	"device_model" text NOT NULL,
	"error_codes" text[] NOT NULL,
	"note" text NOT NULL,
	"created_on" date NOT NULL,
	CONSTRAINT "problem_reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_key" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "secret_fingerprints" (
	"variable_name" text PRIMARY KEY NOT NULL,
	"fingerprint" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone_hmac" "bytea" NOT NULL,
	"auth_token_hash" "bytea",
	"auth_token_last_used_on" date NOT NULL,
	"default_duration_minutes" integer,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"is_quiet_enabled" boolean DEFAULT false NOT NULL,
	"quiet_start_time" time DEFAULT '01:00' NOT NULL,
	"quiet_end_time" time DEFAULT '05:00' NOT NULL,
	CONSTRAINT "users_phone_hmac_unique" UNIQUE("phone_hmac"),
	CONSTRAINT "users_auth_token_hash_unique" UNIQUE("auth_token_hash")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"phone_hmac" "bytea" PRIMARY KEY NOT NULL,
	"code_hmac" "bytea" NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"locked_until" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "awake_sessions" ADD CONSTRAINT "awake_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_session_key_awake_sessions_key_fk" FOREIGN KEY ("session_key") REFERENCES "public"."awake_sessions"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_recipient_id_device_tokens_user_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."device_tokens"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "awake_sessions_user_id_id_index" ON "awake_sessions" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "awake_sessions_active_user_id_index" ON "awake_sessions" USING btree ("user_id") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "awake_sessions_ends_at_index" ON "awake_sessions" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_updated_at_index" ON "device_tokens" USING btree ("updated_at") WHERE (updated_at AT TIME ZONE 'UTC')::time <> '00:00';--> statement-breakpoint
CREATE INDEX "links_target_user_id_owner_id_index" ON "links" USING btree ("target_user_id","owner_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_session_key_index" ON "push_deliveries" USING btree ("session_key");--> statement-breakpoint
CREATE INDEX "push_deliveries_recipient_id_index" ON "push_deliveries" USING btree ("recipient_id");--> statement-breakpoint
CREATE VIEW "public"."mutual_links" AS (
  SELECT link.owner_id, link.target_user_id
  FROM links link
  JOIN links reverse_link
    ON reverse_link.owner_id = link.target_user_id AND reverse_link.target_user_id = link.owner_id
);