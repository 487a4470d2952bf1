CREATE TYPE "public"."gender" AS ENUM('boy', 'girl');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'ar', 'fr', 'es', 'pt', 'de', 'hi', 'zh');--> statement-breakpoint
CREATE TYPE "public"."voice" AS ENUM('warm', 'soft', 'wise', 'calm', 'friendly');--> statement-breakpoint
CREATE TYPE "public"."ledger_reason" AS ENUM('free_grant', 'purchase', 'story_spend', 'refund');--> statement-breakpoint
CREATE TYPE "public"."product" AS ENUM('pack_1', 'pack_5', 'pack_10', 'pack_20');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('reset_password', 'change_email');--> statement-breakpoint
CREATE TYPE "public"."failure_reason" AS ENUM('queue_timeout', 'writing_timeout', 'writing_failed', 'output_check', 'narration_timeout', 'narration_failed');--> statement-breakpoint
CREATE TYPE "public"."story_status" AS ENUM('queued', 'writing', 'narrating', 'ready', 'failed');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"ui_language" "language" DEFAULT 'en' NOT NULL,
	"default_voice" "voice" DEFAULT 'warm' NOT NULL,
	"default_story_language" "language" DEFAULT 'en' NOT NULL,
	"credit_balance" integer DEFAULT 0 NOT NULL,
	"free_credits_granted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "accounts_auth_subject" UNIQUE("auth_subject"),
	CONSTRAINT "accounts_balance_not_negative" CHECK ("accounts"."credit_balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "story_audio" (
	"story_id" uuid PRIMARY KEY NOT NULL,
	"mp3" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_previews" (
	"voice" "voice" NOT NULL,
	"language" "language" NOT NULL,
	"voices_version" text NOT NULL,
	"mp3" "bytea" NOT NULL,
	CONSTRAINT "voice_previews_voice_language_voices_version_pk" PRIMARY KEY("voice","language","voices_version")
);
--> statement-breakpoint
CREATE TABLE "children" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"age" smallint NOT NULL,
	"gender" "gender" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credit_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" "ledger_reason" NOT NULL,
	"story_id" uuid,
	"purchase_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "free_grants" (
	"identity_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"product_id" "product" NOT NULL,
	"credits" integer NOT NULL,
	"store_transaction_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "purchases_once_per_transaction" UNIQUE("store_transaction_id")
);
--> statement-breakpoint
CREATE TABLE "redeemed_transactions" (
	"transaction_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"account_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "mailed_codes_account_id_purpose_pk" PRIMARY KEY("account_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "playback_progress" (
	"account_id" uuid NOT NULL,
	"story_id" uuid PRIMARY KEY NOT NULL,
	"position_sec" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"idempotency_key" text,
	"title" text DEFAULT '' NOT NULL,
	"child_ids" uuid[] NOT NULL,
	"child_snapshot" jsonb NOT NULL,
	"child_details" jsonb,
	"value_ids" text[] NOT NULL,
	"challenge_id" text,
	"theme" text,
	"language" "language" NOT NULL,
	"voice" "voice" NOT NULL,
	"status" "story_status" DEFAULT 'queued' NOT NULL,
	"failure_reason" "failure_reason",
	"draft" smallint DEFAULT 1 NOT NULL,
	"deadline_at" timestamp (3) with time zone,
	"paragraph_count" smallint DEFAULT 0 NOT NULL,
	"paragraph_starts_sec" double precision[] DEFAULT '{}' NOT NULL,
	"duration_sec" integer,
	"search_text" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "stories_idempotency" UNIQUE("account_id","idempotency_key"),
	CONSTRAINT "stories_unfinished_have_a_deadline" CHECK (("stories"."status" in ('ready', 'failed')) = ("stories"."deadline_at" is null))
);
--> statement-breakpoint
CREATE TABLE "story_paragraphs" (
	"story_id" uuid NOT NULL,
	"index" smallint NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "story_paragraphs_story_id_index_pk" PRIMARY KEY("story_id","index")
);
--> statement-breakpoint
ALTER TABLE "story_audio" ADD CONSTRAINT "story_audio_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_ledger" ADD CONSTRAINT "credit_ledger_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_ledger" ADD CONSTRAINT "credit_ledger_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playback_progress" ADD CONSTRAINT "playback_progress_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_paragraphs" ADD CONSTRAINT "story_paragraphs_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "children_by_account" ON "children" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE INDEX "credit_ledger_by_account" ON "credit_ledger" USING btree ("account_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_ledger_once_per_story" ON "credit_ledger" USING btree ("story_id","reason");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_ledger_once_per_purchase" ON "credit_ledger" USING btree ("purchase_id");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_ledger_one_free_grant" ON "credit_ledger" USING btree ("account_id") WHERE "credit_ledger"."reason" = 'free_grant';--> statement-breakpoint
CREATE INDEX "purchases_by_account" ON "purchases" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_session" ON "refresh_tokens" USING btree ("session_id","used_at");--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "playback_progress_by_account" ON "playback_progress" USING btree ("account_id","updated_at");--> statement-breakpoint
CREATE INDEX "stories_by_account" ON "stories" USING btree ("account_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stories_by_deadline" ON "stories" USING btree ("deadline_at") WHERE "stories"."deadline_at" is not null;