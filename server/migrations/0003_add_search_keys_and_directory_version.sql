CREATE TABLE "directory_version" (
	"id" integer PRIMARY KEY NOT NULL,
	"transaction_id" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "member_number_key" text COLLATE "C" GENERATED ALWAYS AS (build_search_key(member_number)) STORED;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "first_name_key" text COLLATE "C" GENERATED ALWAYS AS (build_search_key(first_name)) STORED;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "last_name_key" text COLLATE "C" GENERATED ALWAYS AS (build_search_key(last_name)) STORED;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "final_word_key" text COLLATE "C" GENERATED ALWAYS AS (build_search_key(extract_final_word(last_name))) STORED;--> statement-breakpoint
CREATE INDEX "members_name_index" ON "members" USING btree ("last_name_key","first_name_key","id","status","paid_through");--> statement-breakpoint
CREATE INDEX "members_affiliate_name_index" ON "members" USING btree ("affiliate_id","last_name_key","first_name_key","id","status","paid_through");--> statement-breakpoint
CREATE INDEX "members_first_name_index" ON "members" USING btree ("first_name_key","affiliate_id");--> statement-breakpoint
CREATE INDEX "members_final_word_index" ON "members" USING btree ("final_word_key","affiliate_id") WHERE "members"."final_word_key" is not null;--> statement-breakpoint
CREATE INDEX "members_number_index" ON "members" USING btree ("member_number_key","affiliate_id");--> statement-breakpoint
CREATE INDEX "members_ssn_index" ON "members" USING btree ("ssn_last4");