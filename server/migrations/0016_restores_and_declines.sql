ALTER TABLE "refunds" ALTER COLUMN "agent_id" DROP NOT NULL;--> statement-breakpoint
-- A restore either starts PostgreSQL anew (a base backup, a disk's snapshot) or fills a new file (pg_restore, `lawn restore`).
CREATE FUNCTION database_life() RETURNS text LANGUAGE sql STABLE AS $$
  SELECT left(md5(extract(epoch FROM pg_postmaster_start_time())::text || pg_relation_filepath(to_regclass('public.orders'))), 16)
$$;--> statement-breakpoint
-- The default comes second, so that earlier orders get none: they may be on their way out of a backup.
ALTER TABLE "orders" ADD COLUMN "money_known_in" text;--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "money_known_in" SET DEFAULT database_life();--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "is_hard_decline" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reconciliation" ADD COLUMN "compared_in" text;--> statement-breakpoint
ALTER TABLE "stand_in_transactions" ADD COLUMN "response_code" text;--> statement-breakpoint
ALTER TABLE "stand_in_transactions" ADD COLUMN "advice_code" text;--> statement-breakpoint
ALTER TABLE "stand_in_transactions" ADD COLUMN "was_submitted" boolean DEFAULT false NOT NULL;