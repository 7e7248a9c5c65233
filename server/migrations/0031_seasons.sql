CREATE TABLE "price_rise" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"basis_points" integer NOT NULL,
	"rounds_to_dollar" boolean NOT NULL,
	"starts_on" date NOT NULL,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "price_rise_is_one_row" CHECK ("price_rise"."only")
);
--> statement-breakpoint
CREATE TABLE "season" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"opens_on" text NOT NULL,
	"closes_on" text NOT NULL,
	"wake_weeks" integer NOT NULL,
	CONSTRAINT "season_is_one_row" CHECK ("season"."only")
);
--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "preferred_weekday" integer;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "paused_until" date;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "rests_in_winter" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "rests_from" date;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "told_wake_date" date;