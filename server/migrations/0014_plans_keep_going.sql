ALTER TABLE "plans" ADD COLUMN "waiting_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "agreed_lines" jsonb;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "total_before_cut_cents" integer;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "proposed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "asked_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "asked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "skipped_dates" date[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "plans_needing_someone" ON "plans" USING btree ("id") WHERE coalesce("plans"."waiting_since", "plans"."proposed_at") is not null;--> statement-breakpoint
-- The agreed lines are those of the latest visit that was booked at the agreed total.
UPDATE plans SET agreed_lines = (
  SELECT lines FROM orders
  WHERE orders.plan_id = plans.id AND orders.services = plans.services AND orders.total_cents = plans.total_cents
  ORDER BY orders.number DESC LIMIT 1
) WHERE status <> 'ended';--> statement-breakpoint
-- The time of a pause or a rise was not kept, so it is taken from the last thing that could have caused it.
UPDATE plans SET waiting_since = greatest(created_at, (
  SELECT max(status_events.at) FROM orders JOIN status_events ON status_events.order_id = orders.id
  WHERE orders.plan_id = plans.id
)) WHERE status = 'paused';--> statement-breakpoint
UPDATE plans SET proposed_at = greatest(created_at, (
  SELECT max(at) FROM audit_entries WHERE action IN ('price_changed', 'tax_rate_changed', 'tax_rate_removed')
)) WHERE proposed_total_cents IS NOT NULL;--> statement-breakpoint
-- A plan that a rise had stopped goes on and says so. One that is on offer again restarts.
UPDATE plans SET due_at = created_at
WHERE (status = 'active' AND proposed_total_cents IS NOT NULL) OR pause_reason = 'unavailable';
