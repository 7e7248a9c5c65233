CREATE TABLE "one_time_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"code_hash" text,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"send_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"reset_allowed_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"email_confirmed_at" timestamp (3) with time zone,
	"phone" text,
	"password_hash" text,
	"language" text DEFAULT 'en' NOT NULL,
	"notify" boolean DEFAULT true NOT NULL,
	"deactivated_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"processor_token" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"exp_month" integer NOT NULL,
	"exp_year" integer NOT NULL,
	"is_default" boolean NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vault_deletions" (
	"key" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dispatch_state" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"last_evening" date,
	"review_due_at" timestamp (3) with time zone,
	"replan_due_at" timestamp (3) with time zone,
	"replan_id" uuid,
	"replan_leased_until" timestamp (3) with time zone,
	"progress_percent" integer DEFAULT 0 NOT NULL,
	"last_replan" jsonb,
	CONSTRAINT "dispatch_state_is_one_row" CHECK ("dispatch_state"."only")
);
--> statement-breakpoint
CREATE TABLE "forecast_cells" (
	"cell" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"wanted_until" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forecasts" (
	"cell" text NOT NULL,
	"day" date NOT NULL,
	"rain_chance" integer NOT NULL,
	CONSTRAINT "forecasts_cell_day_pk" PRIMARY KEY("cell","day")
);
--> statement-breakpoint
CREATE TABLE "mowers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"base_lat" double precision,
	"base_lng" double precision,
	"weekdays" integer[] DEFAULT '{1,2,3,4,5,6}' NOT NULL,
	"minutes_per_day" integer DEFAULT 480 NOT NULL,
	"pay_share_basis_points" integer DEFAULT 7000 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rained_out_days" (
	"day" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mower_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"status" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"reason" text NOT NULL,
	"reply_by_date" date,
	"reported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"order_id" uuid,
	"details" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "intents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"record_id" uuid
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"kind" text NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "installation_has_one_row" CHECK ("installation"."id")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"notice" jsonb NOT NULL,
	"device" jsonb,
	"due_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_outbox" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phone_calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "phone_calls_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"customer_id" uuid PRIMARY KEY NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_flags" (
	"order_id" uuid NOT NULL,
	"flag" text NOT NULL,
	"sequence" bigserial NOT NULL,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"dismissed_at" timestamp (3) with time zone,
	CONSTRAINT "order_flags_order_id_flag_pk" PRIMARY KEY("order_id","flag")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"version" integer DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"yard_id" uuid NOT NULL,
	"plan_id" uuid,
	"plan_date" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"address" jsonb,
	"region" text NOT NULL,
	"time_zone" text NOT NULL,
	"size_tier" text NOT NULL,
	"services" text[] NOT NULL,
	"lines" jsonb NOT NULL,
	"rate_basis_points" numeric(7, 2) NOT NULL,
	"subtotal_cents" integer NOT NULL,
	"tax_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"work_minutes" integer NOT NULL,
	"earliest_date" date NOT NULL,
	"service_by_date" date NOT NULL,
	"overdue_at" timestamp (3) with time zone,
	"mower_id" uuid,
	"planned_date" date,
	"stop_index" integer,
	"mower_pinned" boolean DEFAULT false NOT NULL,
	"day_pinned" boolean DEFAULT false NOT NULL,
	"announced_at" timestamp (3) with time zone,
	"on_my_way_at" timestamp (3) with time zone,
	"reschedule_count" integer DEFAULT 0 NOT NULL,
	"delay_cause" text,
	"weather_note" text,
	"completed_at" timestamp (3) with time zone,
	"completion_note" text,
	"gate_closed" boolean,
	"undone" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"billed_subtotal_cents" integer,
	"billed_tax_cents" integer,
	"billed_total_cents" integer,
	"mower_pay_cents" integer,
	"rating_stars" integer,
	"rating_comment" text,
	"payment_method_id" uuid NOT NULL,
	"payment_due_cents" integer DEFAULT 0 NOT NULL,
	"written_off_cents" integer DEFAULT 0 NOT NULL,
	"write_off_reason" text,
	"money_due_at" timestamp (3) with time zone,
	"money_leased_until" timestamp (3) with time zone,
	"money_unresolved_since" timestamp (3) with time zone,
	CONSTRAINT "orders_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"order_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"action" text NOT NULL,
	"from_status" text,
	"to_status" text NOT NULL,
	"by_user_id" uuid,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "status_events_order_id_version_pk" PRIMARY KEY("order_id","version")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"processor_txn_id" text,
	"unanswered_since" timestamp (3) with time zone,
	"watch_until" timestamp (3) with time zone,
	"at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"method_id" uuid NOT NULL,
	"source" text,
	"status" text NOT NULL,
	"problem" text,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"captured_at" timestamp (3) with time zone,
	CONSTRAINT "payments_orderId_position_unique" UNIQUE("order_id","position"),
	CONSTRAINT "refunded_within_amount" CHECK ("payments"."refunded_cents" between 0 and "payments"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"processor_txn_id" text,
	"unanswered_since" timestamp (3) with time zone,
	"watch_until" timestamp (3) with time zone,
	"at" timestamp (3) with time zone NOT NULL,
	"payment_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"reason" text,
	"status" text NOT NULL,
	"by_void" boolean DEFAULT false NOT NULL,
	"succeeded_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_orderId_position_unique" UNIQUE("order_id","position"),
	CONSTRAINT "refund_above_zero" CHECK ("refunds"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" uuid NOT NULL,
	"yard_id" uuid NOT NULL,
	"services" text[] NOT NULL,
	"every_weeks" integer NOT NULL,
	"payment_method_id" uuid,
	"status" text NOT NULL,
	"pause_reason" text,
	"declined_order_id" uuid,
	"total_cents" integer NOT NULL,
	"proposed_total_cents" integer,
	"next_date" date NOT NULL,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"time_zone" text NOT NULL,
	"working_weekdays" integer[] NOT NULL,
	CONSTRAINT "company_is_one_row" CHECK ("company"."only")
);
--> statement-breakpoint
CREATE TABLE "served_zips" (
	"postal_code" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_prices" (
	"service_code" text NOT NULL,
	"size_tier" text NOT NULL,
	"price_cents" integer NOT NULL,
	"active" boolean NOT NULL,
	"minutes" integer NOT NULL,
	CONSTRAINT "service_prices_service_code_size_tier_pk" PRIMARY KEY("service_code","size_tier")
);
--> statement-breakpoint
CREATE TABLE "tax_rates" (
	"region" text NOT NULL,
	"postal_code" text DEFAULT '' NOT NULL,
	"rate_basis_points" numeric(7, 2) NOT NULL,
	CONSTRAINT "tax_rates_region_postal_code_pk" PRIMARY KEY("region","postal_code")
);
--> statement-breakpoint
CREATE TABLE "reconciliation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"compared_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_changes" (
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_days" (
	"day" date PRIMARY KEY NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_money" (
	"day" date NOT NULL,
	"region" text NOT NULL,
	"work_cents" bigint DEFAULT 0 NOT NULL,
	"tax_cents" bigint DEFAULT 0 NOT NULL,
	"tip_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_work_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_tax_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_tip_cents" bigint DEFAULT 0 NOT NULL,
	"refunds" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "report_money_day_region_pk" PRIMARY KEY("day","region")
);
--> statement-breakpoint
CREATE TABLE "report_work" (
	"day" date NOT NULL,
	"mower_id" uuid,
	"jobs" integer DEFAULT 0 NOT NULL,
	"on_time_jobs" integer DEFAULT 0 NOT NULL,
	"delayed_jobs" integer DEFAULT 0 NOT NULL,
	"one_star" integer DEFAULT 0 NOT NULL,
	"two_stars" integer DEFAULT 0 NOT NULL,
	"three_stars" integer DEFAULT 0 NOT NULL,
	"four_stars" integer DEFAULT 0 NOT NULL,
	"five_stars" integer DEFAULT 0 NOT NULL,
	"drive_seconds" integer DEFAULT 0 NOT NULL,
	"pay_cents" integer DEFAULT 0 NOT NULL,
	"net_tip_cents" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stand_in_cards" (
	"token" text PRIMARY KEY NOT NULL,
	"customer_id" text NOT NULL,
	"nonce" text,
	"last4" text NOT NULL,
	"exp_month" integer NOT NULL,
	"exp_year" integer NOT NULL,
	CONSTRAINT "stand_in_cards_nonce_unique" UNIQUE("nonce")
);
--> statement-breakpoint
CREATE TABLE "stand_in_customers" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stand_in_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stand_in_transactions" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"status_set_at" timestamp (3) with time zone NOT NULL,
	"rejection_reason" text,
	"amount_cents" integer NOT NULL,
	"reference" text NOT NULL,
	"card_token" text NOT NULL,
	"refunded_transaction_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_access_changes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"change_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ticket_messages_ticketId_position_unique" UNIQUE("ticket_id","position")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"subject" text NOT NULL,
	"category" text NOT NULL,
	"status" text NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL,
	"customer_read_count" integer DEFAULT 0 NOT NULL,
	"agent_read_count" integer DEFAULT 0 NOT NULL,
	"mirrored_count" integer DEFAULT 0 NOT NULL,
	"mirror_due_at" timestamp (3) with time zone,
	"waiting_since" timestamp (3) with time zone,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "yards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"line1" text NOT NULL,
	"line2" text,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"postal_code" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"time_zone" text,
	"size_tier" text NOT NULL,
	"gate_notes" text DEFAULT '' NOT NULL,
	"has_dog" boolean DEFAULT false NOT NULL,
	"avoid_weekdays" integer[] DEFAULT '{}' NOT NULL,
	"own_prices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"geocode_due_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mowers" ADD CONSTRAINT "mowers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_mower_id_users_id_fk" FOREIGN KEY ("mower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "demo_outbox" ADD CONSTRAINT "demo_outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_calls" ADD CONSTRAINT "phone_calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_flags" ADD CONSTRAINT "order_flags_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_yard_id_yards_id_fk" FOREIGN KEY ("yard_id") REFERENCES "public"."yards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_mower_id_users_id_fk" FOREIGN KEY ("mower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_payment_method_id_payment_methods_id_fk" FOREIGN KEY ("payment_method_id") REFERENCES "public"."payment_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_method_id_payment_methods_id_fk" FOREIGN KEY ("method_id") REFERENCES "public"."payment_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_yard_id_yards_id_fk" FOREIGN KEY ("yard_id") REFERENCES "public"."yards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_payment_method_id_payment_methods_id_fk" FOREIGN KEY ("payment_method_id") REFERENCES "public"."payment_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_money" ADD CONSTRAINT "report_money_day_report_days_day_fk" FOREIGN KEY ("day") REFERENCES "public"."report_days"("day") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_work" ADD CONSTRAINT "report_work_day_report_days_day_fk" FOREIGN KEY ("day") REFERENCES "public"."report_days"("day") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stand_in_cards" ADD CONSTRAINT "stand_in_cards_customer_id_stand_in_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."stand_in_customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_access_changes" ADD CONSTRAINT "chat_access_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "yards" ADD CONSTRAINT "yards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "users" USING btree (search_fold("name") collate "C","id") WHERE "users"."role" = 'homeowner' and "users"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "payment_methods_user_id_created_at_index" ON "payment_methods" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_default_card" ON "payment_methods" USING btree ("user_id") WHERE "payment_methods"."is_default";--> statement-breakpoint
CREATE INDEX "vault_deletions_due_at_index" ON "vault_deletions" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "time_off_last_day_index" ON "time_off" USING btree ("last_day");--> statement-breakpoint
CREATE INDEX "disputes_order_id_index" ON "disputes" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "attempt_counts_resets_at_index" ON "attempt_counts" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "audit_entries_subject_id_id_index" ON "audit_entries" USING btree ("subject_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_action_id_index" ON "audit_entries" USING btree ("action","id");--> statement-breakpoint
CREATE INDEX "deliveries_due_at_index" ON "deliveries" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "deliveries_user_id_index" ON "deliveries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_token_index" ON "devices" USING hash ("token");--> statement-breakpoint
CREATE INDEX "demo_outbox_user_id_id_index" ON "demo_outbox" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "phone_calls_user_id_index" ON "phone_calls" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "order_flags_sequence_index" ON "order_flags" USING btree ("sequence") WHERE "order_flags"."dismissed_at" is null;--> statement-breakpoint
CREATE INDEX "orders_customer_id_number_index" ON "orders" USING btree ("customer_id","number");--> statement-breakpoint
CREATE INDEX "orders_plan_id_number_index" ON "orders" USING btree ("plan_id","number") WHERE "orders"."plan_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_unpaid" ON "orders" USING btree ("customer_id") WHERE "orders"."status" = 'pending_payment' or "orders"."payment_due_cents" > 0;--> statement-breakpoint
CREATE INDEX "orders_owing" ON "orders" USING btree ("number") WHERE "orders"."status" = 'payment_failed' or "orders"."payment_due_cents" > 0;--> statement-breakpoint
CREATE INDEX "orders_cancelled" ON "orders" USING btree ("number") WHERE "orders"."status" = 'cancelled';--> statement-breakpoint
CREATE INDEX "orders_unfinished_jobs" ON "orders" USING btree ("mower_id","service_by_date") WHERE "orders"."status" in ('scheduled', 'rescheduled', 'in_progress');--> statement-breakpoint
CREATE INDEX "orders_planned_date_mower_id_index" ON "orders" USING btree ("planned_date","mower_id") WHERE "orders"."planned_date" is not null;--> statement-breakpoint
CREATE INDEX "orders_mower_id_completed_at_index" ON "orders" USING btree ("mower_id","completed_at") WHERE "orders"."completed_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_completed_at_index" ON "orders" USING btree ("completed_at") WHERE "orders"."completed_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_overdue_at_index" ON "orders" USING btree ("overdue_at") WHERE "orders"."overdue_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_money_due_at_index" ON "orders" USING btree ("money_due_at") WHERE "orders"."money_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_unresolved_sale" ON "payments" USING btree ("order_id") WHERE "payments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "payments_captured_at_index" ON "payments" USING btree ("captured_at") WHERE "payments"."captured_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_unresolved_refund" ON "refunds" USING btree ("order_id") WHERE "refunds"."unanswered_since" is not null;--> statement-breakpoint
CREATE INDEX "refunds_succeeded_at_index" ON "refunds" USING btree ("succeeded_at");--> statement-breakpoint
CREATE INDEX "photos_order_id_created_at_index" ON "photos" USING btree ("order_id","created_at");--> statement-breakpoint
CREATE INDEX "plans_customer_id_created_at_index" ON "plans" USING btree ("customer_id","created_at");--> statement-breakpoint
CREATE INDEX "plans_yard_id_index" ON "plans" USING btree ("yard_id");--> statement-breakpoint
CREATE INDEX "plans_due_at_index" ON "plans" USING btree ("due_at") WHERE "plans"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "report_work_day_index" ON "report_work" USING btree ("day");--> statement-breakpoint
CREATE INDEX "report_work_mower_id_day_index" ON "report_work" USING btree ("mower_id","day");--> statement-breakpoint
CREATE INDEX "stand_in_cards_customer_id_index" ON "stand_in_cards" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "stand_in_transactions_reference_index" ON "stand_in_transactions" USING btree ("reference" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "stand_in_transactions_refunded_transaction_id_index" ON "stand_in_transactions" USING btree ("refunded_transaction_id") WHERE "stand_in_transactions"."refunded_transaction_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_user_id_last_message_at_index" ON "tickets" USING btree ("user_id","last_message_at");--> statement-breakpoint
CREATE INDEX "tickets_status_last_message_at_id_index" ON "tickets" USING btree ("status","last_message_at","id");--> statement-breakpoint
CREATE INDEX "tickets_waiting" ON "tickets" USING btree ("waiting_since","id") WHERE "tickets"."status" = 'open';--> statement-breakpoint
CREATE INDEX "tickets_mirror_due_at_index" ON "tickets" USING btree ("mirror_due_at") WHERE "tickets"."mirror_due_at" is not null;--> statement-breakpoint
CREATE INDEX "yards_owner_id_created_at_index" ON "yards" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "yards_unplaced" ON "yards" USING btree ("id") WHERE "yards"."lat" is null and "yards"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "yards_geocode_due_at_index" ON "yards" USING btree ("geocode_due_at") WHERE "yards"."geocode_due_at" is not null;