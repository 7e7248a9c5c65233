-- The words of a text as searches compare them, split at spaces and punctuation.
CREATE FUNCTION search_words(typed text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(regexp_split_to_array(search_fold(coalesce(typed, '')), '[\s!-/:-@\[-`{-~\u00a0\u2010-\u2015]+'), '');
--> statement-breakpoint
-- Asks for words that begin as those typed do: all of them with the joiner &, or any with |. An email stays one word.
-- It is not marked parallel safe, since starting workers takes longer than a search does.
CREATE FUNCTION search_query(pieces text[], joiner text) RETURNS tsquery
LANGUAGE sql IMMUTABLE
RETURN (
  SELECT string_agg('''' || replace(word, '\', '\\') || ''':*', joiner)::tsquery
  FROM unnest(pieces) AS piece,
    unnest(CASE WHEN piece LIKE '_%@%' THEN ARRAY[search_fold(piece)] ELSE search_words(piece) END) AS word
);
--> statement-breakpoint
-- These two columns are left out of the tables' definitions, so that no query but a search reads them.
-- A phone is found with or without its country and area codes, and by its last four digits.
ALTER TABLE users ADD COLUMN words tsvector NOT NULL GENERATED ALWAYS AS (array_to_tsvector(
  search_words(name) || search_words(email) || array_remove(
    ARRAY[search_fold(email), right(phone, 11), right(phone, 10), right(phone, 7), right(phone, 4)], NULL)
)) STORED;
--> statement-breakpoint
ALTER TABLE yards ADD COLUMN words tsvector NOT NULL GENERATED ALWAYS AS (array_to_tsvector(
  search_words(line1 || ' ' || coalesce(line2, '') || ' ' || city || ' ' || region || ' ' || postal_code)
)) STORED;
--> statement-breakpoint
CREATE INDEX users_words_index ON users USING gin (words) WITH (fastupdate = off);
--> statement-breakpoint
CREATE INDEX yards_words_index ON yards USING gin (words) WITH (fastupdate = off);
