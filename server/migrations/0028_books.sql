CREATE TABLE "account_names" (
	"account" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_lines" (
	"statement_id" uuid NOT NULL,
	"source_id" text NOT NULL,
	"kind" text NOT NULL,
	"order_number" integer NOT NULL,
	"day" date NOT NULL,
	"minutes" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	CONSTRAINT "pay_lines_statement_id_source_id_pk" PRIMARY KEY("statement_id","source_id")
);
--> statement-breakpoint
CREATE TABLE "pay_statements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mower_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "logo" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"png" "bytea" NOT NULL,
	"version" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "logo_is_one_row" CHECK ("logo"."only")
);
--> statement-breakpoint
CREATE TABLE "refund_limit" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"limit_cents" integer,
	CONSTRAINT "refund_limit_is_one_row" CHECK ("refund_limit"."only")
);
--> statement-breakpoint
CREATE TABLE "summary_items" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"notice" jsonb NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "report_money" DROP CONSTRAINT "report_money_day_region_pk";--> statement-breakpoint
ALTER TABLE "disputes" ADD COLUMN "status_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE disputes SET status_at = reported_at;--> statement-breakpoint
ALTER TABLE "disputes" ALTER COLUMN "status_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "kept_postal_code" text;--> statement-breakpoint
ALTER TABLE "report_money" ADD COLUMN "postal_code" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "report_money" ADD CONSTRAINT "report_money_day_region_postal_code_pk" PRIMARY KEY("day","region","postal_code");--> statement-breakpoint
ALTER TABLE "report_money" ADD COLUMN "disputed_work_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "report_money" ADD COLUMN "disputed_tax_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "report_money" ADD COLUMN "disputed_tip_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "report_money" ADD COLUMN "taxable_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "pay_lines" ADD CONSTRAINT "pay_lines_statement_id_pay_statements_id_fk" FOREIGN KEY ("statement_id") REFERENCES "public"."pay_statements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_statements" ADD CONSTRAINT "pay_statements_mower_id_users_id_fk" FOREIGN KEY ("mower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "summary_items" ADD CONSTRAINT "summary_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pay_lines_source_id_index" ON "pay_lines" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "pay_statements_last_day_index" ON "pay_statements" USING btree ("last_day");--> statement-breakpoint
CREATE INDEX "summary_items_due_at_index" ON "summary_items" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "summary_items_user_id_index" ON "summary_items" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "disputes_status_at_index" ON "disputes" USING btree ("status_at");--> statement-breakpoint
CREATE INDEX "orders_written_off" ON "orders" USING btree ("number") WHERE "orders"."written_off_cents" > 0;--> statement-breakpoint
CREATE INDEX "orders_completion_learned_at_index" ON "orders" USING btree ("completion_learned_at") WHERE "orders"."completion_learned_at" is not null;--> statement-breakpoint
CREATE INDEX "pay_changes" ON "work_reports" USING btree ("received_at") WHERE "work_reports"."pay_change_cents" <> 0;--> statement-breakpoint
-- The sums are a cache, and are made again by ZIP and with disputes.
DELETE FROM report_days;--> statement-breakpoint
CREATE FUNCTION note_changed_dispute() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_changes (at)
  SELECT status_at FROM disputes WHERE order_id = NEW.order_id
  UNION SELECT OLD.status_at WHERE OLD.status_at IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER dispute_changed AFTER INSERT OR UPDATE OF status, status_at, amount_cents ON disputes
FOR EACH ROW EXECUTE FUNCTION note_changed_dispute();
