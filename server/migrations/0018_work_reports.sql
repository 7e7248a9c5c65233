CREATE TABLE "former_mowers" (
	"order_id" uuid NOT NULL,
	"mower_id" uuid NOT NULL,
	CONSTRAINT "former_mowers_order_id_mower_id_pk" PRIMARY KEY("order_id","mower_id")
);
--> statement-breakpoint
CREATE TABLE "work_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"mower_id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"marked_at" timestamp (3) with time zone,
	"done_at" timestamp (3) with time zone,
	"note" text,
	"gate_closed" boolean,
	"undone" jsonb NOT NULL,
	"pay_change_cents" integer DEFAULT 0 NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "completion_learned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "undone_later" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "work_reports" ADD CONSTRAINT "work_reports_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_reports" ADD CONSTRAINT "work_reports_mower_id_users_id_fk" FOREIGN KEY ("mower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "work_reports_order_id_received_at_index" ON "work_reports" USING btree ("order_id","received_at");--> statement-breakpoint
CREATE FUNCTION note_former_mower() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO former_mowers (order_id, mower_id) VALUES (OLD.id, OLD.mower_id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER mower_changed AFTER UPDATE OF mower_id ON orders
FOR EACH ROW WHEN (OLD.mower_id IS NOT NULL AND OLD.mower_id IS DISTINCT FROM NEW.mower_id)
EXECUTE FUNCTION note_former_mower();
--> statement-breakpoint
-- Of jobs that have already passed on, the history names the Mowers who started or delayed them.
INSERT INTO former_mowers (order_id, mower_id)
SELECT DISTINCT orders.id, users.id
FROM status_events
JOIN orders ON orders.id = status_events.order_id
JOIN users ON users.id = status_events.by_user_id AND users.role = 'mower'
WHERE orders.mower_id IS DISTINCT FROM users.id;
