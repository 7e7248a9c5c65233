DROP INDEX "orders_written_off";--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "written_off_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "orders_written_off_at_index" ON "orders" USING btree ("written_off_at") WHERE "orders"."written_off_at" is not null;--> statement-breakpoint
UPDATE orders SET written_off_at = entry.at
FROM audit_entries AS entry WHERE entry.action = 'order_written_off' AND entry.order_id = orders.id;
