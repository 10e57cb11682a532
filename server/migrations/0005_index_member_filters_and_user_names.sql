DROP INDEX "members_name_index";--> statement-breakpoint
DROP INDEX "members_affiliate_name_index";--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING btree ("full_name" collate "und-x-icu","id");--> statement-breakpoint
CREATE INDEX "members_paid_through_index" ON "members" USING btree ("paid_through","status");--> statement-breakpoint
CREATE INDEX "members_name_index" ON "members" USING btree ("last_name_key","first_name_key","id","final_word_key","member_number_key","status","paid_through");--> statement-breakpoint
CREATE INDEX "members_affiliate_name_index" ON "members" USING btree ("affiliate_id","last_name_key","first_name_key","id","final_word_key","member_number_key","status","paid_through");--> statement-breakpoint
-- Status and paid_through are correlated. Without this, the planner expects many withdrawn members
-- to be paid up, and scans the whole name index for them.
CREATE STATISTICS members_status_paid_through_statistics (mcv) ON status, paid_through FROM members;
--> statement-breakpoint
-- The default of 100 combinations covers too few months.
ALTER STATISTICS members_status_paid_through_statistics SET STATISTICS 1000;
