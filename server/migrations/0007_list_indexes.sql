CREATE INDEX "orders_upcoming" ON "orders" USING btree ("number") WHERE "orders"."status" in ('scheduled', 'rescheduled', 'in_progress');--> statement-breakpoint
CREATE INDEX "tips_by_time" ON "payments" USING btree ("captured_at") WHERE "payments"."kind" = 'tip';--> statement-breakpoint
CREATE INDEX "payments_processor_txn_id_index" ON "payments" USING btree ("processor_txn_id") WHERE "payments"."processor_txn_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_kind_status_last_message_at_id_index" ON "tickets" USING btree ("kind","status","last_message_at","id");