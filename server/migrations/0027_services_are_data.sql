CREATE TABLE "price_rules" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"minimum_cents" integer,
	"largest_lawn_sq_ft" integer,
	CONSTRAINT "price_rules_is_one_row" CHECK ("price_rules"."only")
);
--> statement-breakpoint
CREATE TABLE "services" (
	"code" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"name_es" text,
	"description" text,
	"description_es" text,
	"taxable" boolean DEFAULT true NOT NULL,
	"is_usual" boolean DEFAULT false NOT NULL,
	"by_quote" boolean DEFAULT false NOT NULL,
	"months" integer[] DEFAULT '{1,2,3,4,5,6,7,8,9,10,11,12}' NOT NULL,
	"mower_ids" uuid[],
	"retired" boolean DEFAULT false NOT NULL,
	"usual_minutes" jsonb DEFAULT '{"small":20,"medium":30,"large":45}'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "yards" ADD COLUMN "set_prices" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "yards" ADD COLUMN "larger_than_sq_ft" integer;
--> statement-breakpoint
INSERT INTO price_rules DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO services (code, position, name, name_es, description, description_es, is_usual, usual_minutes) VALUES
  ('mow', 0, 'Mowing', 'Corte', 'The whole lawn, cut evenly', 'Todo el césped, bien parejo', true, '{"small": 20, "medium": 35, "large": 55}'),
  ('weed_eat', 1, 'Weed eating', 'Desbroce', 'Fences, trees and beds', 'Cercas, árboles y canteros', true, '{"small": 10, "medium": 15, "large": 20}'),
  ('edge', 2, 'Edging', 'Orillado', 'Driveway and walks', 'Entrada y caminos', true, '{"small": 8, "medium": 12, "large": 16}'),
  ('blow', 3, 'Blowing', 'Soplado', 'Clippings off hard surfaces', 'Superficies libres de recortes', true, '{"small": 5, "medium": 8, "large": 12}');
--> statement-breakpoint
-- Every line so far was one of these four, and was taxed.
UPDATE orders SET lines = (
  SELECT jsonb_agg(line || jsonb_build_object('name', jsonb_build_object('en', name, 'es', name_es), 'taxable', true) ORDER BY place)
  FROM jsonb_array_elements(orders.lines) WITH ORDINALITY AS booked(line, place)
  JOIN services ON code = line ->> 'serviceCode'
) WHERE lines <> '[]';
--> statement-breakpoint
-- Own prices that no agent set came from an import, which split a visit's price. They become that price again, unless
-- a plan or an unpaid order for other services has come to rest on the parts, whose total would then change.
WITH split AS (
  SELECT id, array_agg(line ->> 'serviceCode' ORDER BY place) AS codes, sum((line ->> 'priceCents')::int) AS cents
  FROM yards, jsonb_array_elements(own_prices) WITH ORDINALITY AS own(line, place)
  WHERE jsonb_array_length(own_prices) > 1
    AND NOT EXISTS (SELECT FROM audit_entries WHERE action = 'own_prices_changed' AND details ->> 'yardId' = yards.id::text)
  GROUP BY id
)
UPDATE yards SET own_prices = '[]', set_prices = jsonb_build_array(jsonb_build_object('services', codes, 'priceCents', cents))
FROM split
WHERE yards.id = split.id AND cents <= 1000000
  AND NOT EXISTS (SELECT FROM plans WHERE yard_id = yards.id AND status <> 'ended' AND plans.services <> codes)
  AND NOT EXISTS (SELECT FROM orders WHERE yard_id = yards.id AND status = 'payment_failed' AND orders.services <> codes);
