CREATE FUNCTION update_directory_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO public.directory_version (id, transaction_id) VALUES (1, txid_current())
  ON CONFLICT (id) DO UPDATE SET transaction_id = excluded.transaction_id
  WHERE directory_version.transaction_id <> excluded.transaction_id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
-- The triggers run at commit, so the version row is a transaction's last lock and cannot deadlock.
CREATE CONSTRAINT TRIGGER affiliates_directory_version
AFTER INSERT OR UPDATE OR DELETE ON affiliates DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION update_directory_version();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER officer_positions_directory_version
AFTER INSERT OR UPDATE OR DELETE ON officer_positions DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION update_directory_version();
