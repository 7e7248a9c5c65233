CREATE TABLE "search_backlog" (
	"order_number" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"yard_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"word" text collate "C" NOT NULL,
	"customer_id" uuid NOT NULL,
	"yard_id" uuid,
	"is_listed" boolean NOT NULL,
	"sort_name" text collate "C" NOT NULL,
	"newest_order" integer,
	"newest_completed" integer,
	"newest_cancelled" integer
);
--> statement-breakpoint
DROP VIEW current_search_entries;
--> statement-breakpoint
DROP FUNCTION search_terms;
--> statement-breakpoint
DROP TABLE "search_entries" CASCADE;
--> statement-breakpoint
ALTER FUNCTION renew_search_entries RENAME TO renew_search_terms;
--> statement-breakpoint
CREATE VIEW newest_orders AS
SELECT customer_id, yard_id, max(number) AS newest_order,
  max(number) FILTER (WHERE status = 'completed') AS newest_completed,
  max(number) FILTER (WHERE status = 'cancelled') AS newest_cancelled
FROM orders GROUP BY customer_id, yard_id;
--> statement-breakpoint
-- What search_terms should hold: the words of each yard, and a set with no yard for a customer who has none left.
-- A phone is found with or without its country and area codes, and by its last four digits.
CREATE VIEW current_search_terms AS
SELECT word, users.id AS customer_id, places.id AS yard_id,
  role = 'homeowner' AND users.deleted_at IS NULL AND places.deleted_at IS NULL AS is_listed,
  search_fold(name) AS sort_name, newest_order, newest_completed, newest_cancelled
FROM users, LATERAL (
  SELECT id, deleted_at, concat_ws(' ', line1, line2, city, region, postal_code) AS address,
    newest_order, newest_completed, newest_cancelled
  FROM yards LEFT JOIN newest_orders ON customer_id = users.id AND yard_id = id
  WHERE owner_id = users.id
  UNION ALL
  SELECT NULL, NULL, NULL, NULL, NULL, NULL WHERE NOT EXISTS (SELECT FROM yards WHERE owner_id = users.id AND deleted_at IS NULL)
) AS places, LATERAL (
  SELECT DISTINCT word FROM unnest(
    search_words(concat_ws(' ', name, email, address))
    || ARRAY[search_fold(email), right(phone, 11), right(phone, 10), right(phone, 7), right(phone, 4)]
  ) AS word WHERE word IS NOT NULL
) AS words;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION renew_search_terms() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  customer uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  -- Changes to one customer take turns, so that the later one sees the earlier.
  PERFORM FROM users WHERE id = customer FOR NO KEY UPDATE;
  DELETE FROM search_terms WHERE customer_id = customer;
  INSERT INTO search_terms SELECT * FROM current_search_terms WHERE customer_id = customer;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION add_to_search_backlog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_backlog VALUES (NEW.number, NEW.customer_id, NEW.yard_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER order_added AFTER INSERT ON orders FOR EACH ROW EXECUTE FUNCTION add_to_search_backlog();
--> statement-breakpoint
CREATE TRIGGER order_ended AFTER UPDATE OF status ON orders
FOR EACH ROW WHEN (NEW.status <> OLD.status AND NEW.status IN ('completed', 'cancelled')) EXECUTE FUNCTION add_to_search_backlog();
--> statement-breakpoint
-- A search can leave the table unread only where it has been vacuumed since it last changed.
ALTER TABLE search_terms SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000, vacuum_index_cleanup = on);
--> statement-breakpoint
INSERT INTO search_terms SELECT * FROM current_search_terms;
--> statement-breakpoint
CREATE INDEX "search_terms_by_word" ON "search_terms" USING btree ("word","newest_order" DESC NULLS LAST,"newest_completed","newest_cancelled","customer_id","yard_id","is_listed","sort_name");
--> statement-breakpoint
CREATE INDEX "search_terms_customer_id_word_index" ON "search_terms" USING btree ("customer_id","word");
--> statement-breakpoint
CREATE INDEX "orders_owing_by_yard" ON "orders" USING btree ("yard_id","number") WHERE "orders"."status" = 'payment_failed' or "orders"."payment_due_cents" > 0;
--> statement-breakpoint
CREATE INDEX "orders_upcoming_by_yard" ON "orders" USING btree ("yard_id","number") WHERE "orders"."status" in ('scheduled', 'rescheduled', 'in_progress');
--> statement-breakpoint
ANALYZE search_terms;
