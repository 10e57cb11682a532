DROP INDEX "officer_updates_author_index";--> statement-breakpoint
DROP INDEX "pct_reports_author_index";--> statement-breakpoint
CREATE INDEX "officer_updates_status_list_index" ON "officer_updates" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "pct_reports_affiliate_index" ON "pct_reports" USING btree ("affiliate_id","month","created_at","id");--> statement-breakpoint
CREATE INDEX "pct_reports_status_list_index" ON "pct_reports" USING btree ("status","month","created_at","id");--> statement-breakpoint
CREATE INDEX "officer_updates_author_index" ON "officer_updates" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pct_reports_author_index" ON "pct_reports" USING btree ("author_id","month","created_at","id");