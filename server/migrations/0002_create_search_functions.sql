CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
-- Reduces text to its letters and digits, in upper case and without accents.
-- A RETURN body binds `unaccent` to its schema now, so it works under pg_restore's empty search_path.
-- The ICU collation classifies non-Latin letters the same way in every database locale.
-- Unlike lower(), upper() gives a Greek sigma one form wherever it is in the word.
CREATE FUNCTION build_search_key(input_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(
  upper(unaccent('unaccent', normalize(input_text, NFKD)) COLLATE "und-x-icu"),
  '[^[:alnum:]]', '', 'g'
);
--> statement-breakpoint
-- Returns the text after the last space or hyphen, or null for a name of one word.
-- A generational suffix stays with the word before it: 'García-López Jr.' gives 'López Jr.'.
CREATE FUNCTION extract_final_word(last_name text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN substring(
  regexp_replace(last_name COLLATE "C", '[\s\u00A0\u2010-\u2015-]+', ' ', 'g'),
  '(?i) ([^ ]+(?: (?:jr|sr|ii|iii|iv)\.?)?)$'
);
