CREATE INDEX "members_affiliate_first_name_index" ON "members" USING btree ("affiliate_id","first_name_key","last_name_key","id","status","paid_through");--> statement-breakpoint
CREATE INDEX "members_affiliate_status_name_index" ON "members" USING btree ("affiliate_id","status","last_name_key","first_name_key","id","paid_through");--> statement-breakpoint
-- Returns the same keys as the definition in create_search_functions, which explains the expression.
-- A search calls it several times while planning, and only PL/pgSQL caches its plan between queries.
-- The stored search_path finds `unaccent` under pg_restore's empty one.
CREATE OR REPLACE FUNCTION build_search_key(input_text text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
  RETURN regexp_replace(
    upper(unaccent('unaccent', normalize(input_text, NFKD)) COLLATE "und-x-icu"),
    '[^[:alnum:]]', '', 'g'
  );
END;
$$;
