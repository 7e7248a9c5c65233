CREATE TABLE "search_entries" (
	"customer_id" uuid NOT NULL,
	"yard_id" uuid,
	"is_listed" boolean NOT NULL,
	"sort_name" text collate "C" NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_yard_id_yards_id_fk" FOREIGN KEY ("yard_id") REFERENCES "public"."yards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_entries_customer_id_index" ON "search_entries" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "search_entries_sort_name_customer_id_index" ON "search_entries" USING btree ("sort_name","customer_id") WHERE "search_entries"."is_listed";--> statement-breakpoint
CREATE INDEX "search_entries_terms_index" ON "search_entries" USING gin ("terms") WITH (fastupdate=off);--> statement-breakpoint
ALTER TABLE users DROP COLUMN words;
--> statement-breakpoint
ALTER TABLE yards DROP COLUMN words;
--> statement-breakpoint
DROP FUNCTION search_query;
--> statement-breakpoint
-- Every beginning of every word, so that an index finds a half-typed word as directly as a whole one.
CREATE FUNCTION search_terms(words text[]) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT left(word, letters) FROM unnest(words) AS word, generate_series(1, length(word)) AS letters));
--> statement-breakpoint
-- What search_entries should hold: a row for each yard, and one with no yard for a customer who has none left.
-- A phone is found with or without its country and area codes, and by its last four digits.
-- A name's first word stands again after a space, which nobody can type, to tell whose names begin with a word.
CREATE VIEW current_search_entries AS
SELECT users.id AS customer_id, places.id AS yard_id,
  role = 'homeowner' AND users.deleted_at IS NULL AND places.deleted_at IS NULL AS is_listed,
  search_fold(name) AS sort_name,
  search_terms(
    search_words(concat_ws(' ', name, email, address)) || ARRAY[
      ' ' || split_part(search_fold(name), ' ', 1),
      search_fold(email), right(phone, 11), right(phone, 10), right(phone, 7), right(phone, 4)]
  ) AS terms
FROM users, LATERAL (
  SELECT id, deleted_at, concat_ws(' ', line1, line2, city, region, postal_code) AS address
  FROM yards WHERE owner_id = users.id
  UNION ALL
  SELECT NULL, NULL, NULL WHERE NOT EXISTS (SELECT FROM yards WHERE owner_id = users.id AND deleted_at IS NULL)
) AS places;
--> statement-breakpoint
CREATE FUNCTION renew_search_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  customer uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  -- Changes to one customer take turns, so that the later one sees the earlier.
  PERFORM FROM users WHERE id = customer FOR NO KEY UPDATE;
  DELETE FROM search_entries WHERE customer_id = customer;
  INSERT INTO search_entries SELECT * FROM current_search_entries WHERE customer_id = customer;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER contact_changed AFTER INSERT OR UPDATE OF role, name, email, phone, deleted_at ON users
FOR EACH ROW EXECUTE FUNCTION renew_search_entries('id');
--> statement-breakpoint
CREATE TRIGGER address_changed AFTER INSERT OR UPDATE OF line1, line2, city, region, postal_code, deleted_at ON yards
FOR EACH ROW EXECUTE FUNCTION renew_search_entries('owner_id');
--> statement-breakpoint
INSERT INTO search_entries SELECT * FROM current_search_entries;
