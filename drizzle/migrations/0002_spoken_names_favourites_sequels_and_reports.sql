CREATE TYPE "public"."report_reason" AS ENUM('faith', 'frightening', 'unkind', 'language', 'narration', 'other');--> statement-breakpoint
CREATE TABLE "story_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"story_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "spoken_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stories" ADD COLUMN "favourite" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "stories" ADD COLUMN "sequel_of" uuid;--> statement-breakpoint
ALTER TABLE "story_reports" ADD CONSTRAINT "story_reports_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "story_reports_by_account" ON "story_reports" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "story_reports_by_story" ON "story_reports" USING btree ("story_id");--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_sequel_of_stories_id_fk" FOREIGN KEY ("sequel_of") REFERENCES "public"."stories"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stories_favourites" ON "stories" USING btree ("account_id","created_at","id") WHERE "stories"."favourite";--> statement-breakpoint
CREATE INDEX "stories_by_previous_part" ON "stories" USING btree ("sequel_of") WHERE "stories"."sequel_of" is not null;