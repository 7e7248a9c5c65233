CREATE INDEX "orders_yard_id_number_index" ON "orders" USING btree ("yard_id","number");--> statement-breakpoint
CREATE INDEX "orders_cancelled_by_customer" ON "orders" USING btree ("customer_id","number") WHERE "orders"."status" = 'cancelled';--> statement-breakpoint
CREATE INDEX "orders_cancelled_by_yard" ON "orders" USING btree ("yard_id","number") WHERE "orders"."status" = 'cancelled';--> statement-breakpoint
CREATE INDEX "plans_waiting" ON "plans" USING btree ("customer_id") WHERE "plans"."pause_reason" = 'imported';--> statement-breakpoint
-- Each is one step in an index, however long the yard's history is.
CREATE OR REPLACE VIEW newest_orders AS
SELECT owner_id AS customer_id, id AS yard_id,
  (SELECT max(number) FROM orders WHERE yard_id = yards.id) AS newest_order,
  (SELECT max(number) FROM orders WHERE yard_id = yards.id AND status = 'completed') AS newest_completed,
  (SELECT max(number) FROM orders WHERE yard_id = yards.id AND status = 'cancelled') AS newest_cancelled
FROM yards;
