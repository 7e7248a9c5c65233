CREATE TABLE "lost_payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"transaction_id" text NOT NULL,
	"order_id" uuid NOT NULL,
	"customer_id" uuid,
	"kind" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"found_at" timestamp (3) with time zone NOT NULL,
	"cleared_at" timestamp (3) with time zone,
	CONSTRAINT "lost_payments_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "lost_payments_transactionId_unique" UNIQUE("transaction_id")
);
--> statement-breakpoint
ALTER TABLE "phone_calls" ADD COLUMN "plan_id" uuid;--> statement-breakpoint
ALTER TABLE "phone_calls" ADD COLUMN "quote_id" uuid;--> statement-breakpoint
ALTER TABLE "lost_payments" ADD CONSTRAINT "lost_payments_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;