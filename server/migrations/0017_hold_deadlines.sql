ALTER TABLE "orders" ADD COLUMN "hold_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "pay_by" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "hold_expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "held_for_day" date;--> statement-breakpoint
ALTER TABLE "stand_in_transactions" ADD COLUMN "brand" text;--> statement-breakpoint
ALTER TABLE "stand_in_transactions" ADD COLUMN "source" text;--> statement-breakpoint
CREATE INDEX "orders_hold_due_at_index" ON "orders" USING btree ("hold_due_at") WHERE "orders"."hold_due_at" is not null;--> statement-breakpoint
-- Each open job's hold is looked at once, which sets its real deadline.
UPDATE orders SET hold_due_at = created_at WHERE status in ('scheduled', 'rescheduled', 'in_progress');
