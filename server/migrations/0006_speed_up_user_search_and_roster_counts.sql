-- Returns text in lower case and without accents. Unlike build_search_key, it keeps punctuation.
CREATE FUNCTION normalize_text(input_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(unaccent('unaccent', input_text) COLLATE "und-x-icu");
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_text(full_name || chr(10) || email)) STORED;--> statement-breakpoint
CREATE INDEX "members_affiliate_status_index" ON "members" USING btree ("affiliate_id","status","paid_through","pct_category");
