ALTER TABLE "status_events" ADD COLUMN "service_by_date" date;--> statement-breakpoint
ALTER TABLE "yards" ADD COLUMN "zip_check" text;--> statement-breakpoint
CREATE INDEX "yards_zip_unchecked" ON "yards" USING btree ("id") WHERE "yards"."zip_check" is null;--> statement-breakpoint
CREATE INDEX "yards_zip_differs" ON "yards" USING btree ("id") WHERE "yards"."zip_check" = 'differs' and "yards"."deleted_at" is null;--> statement-breakpoint
-- Only an order's latest change of date can be recovered: it is the date that the order still has.
UPDATE status_events SET service_by_date = orders.service_by_date
FROM orders, (
  SELECT DISTINCT ON (order_id) order_id, version, action FROM status_events
  WHERE action IN ('reschedule', 'weather_delay', 'no_access') ORDER BY order_id, version DESC
) latest
WHERE status_events.order_id = latest.order_id AND status_events.version = latest.version
  AND latest.action = 'reschedule' AND orders.id = latest.order_id;
