-- Text as searches compare it: lower case, with no accents or apostrophes.
-- Most text is ASCII, and takes the first branch, which is several times faster.
CREATE FUNCTION search_fold(typed text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN octet_length(typed) = length(typed) THEN replace(lower(typed COLLATE "C"), '''', '') COLLATE "default"
  ELSE lower(regexp_replace(normalize(typed, NFD), '[\u0300-\u036f''\u2019]', '', 'g'))
END;
