DROP INDEX "orders_yard_id_number_index";--> statement-breakpoint
CREATE INDEX "orders_yard_id_number_status_index" ON "orders" USING btree ("yard_id","number","status");