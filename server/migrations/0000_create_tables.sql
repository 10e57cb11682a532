CREATE TYPE "public"."affiliate_type" AS ENUM('local', 'district_council');--> statement-breakpoint
CREATE TYPE "public"."change_type" AS ENUM('add', 'remove', 'replace');--> statement-breakpoint
CREATE TYPE "public"."user_language" AS ENUM('en', 'es', 'fr');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('active', 'suspended', 'retired', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."pct_category" AS ENUM('full', 'reduced', 'apprentice', 'retiree');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('officer', 'staff', 'admin');--> statement-breakpoint
CREATE TYPE "public"."submission_status" AS ENUM('draft', 'submitted', 'accepted', 'returned');--> statement-breakpoint
CREATE TABLE "password_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text,
	"expires_at" timestamp with time zone,
	CONSTRAINT "password_tokens_user_unique" UNIQUE("user_id"),
	CONSTRAINT "password_tokens_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"access_token_hash" text NOT NULL,
	"access_token_expires_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_access_token_unique" UNIQUE("access_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_uid" text DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"full_name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"affiliate_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"language" "user_language" DEFAULT 'en' NOT NULL,
	"password_hash" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_check" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_affiliate_check" CHECK (("users"."role" = 'admin') = ("users"."affiliate_id" is null))
);
--> statement-breakpoint
CREATE TABLE "affiliates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"name" text NOT NULL,
	"type" "affiliate_type" NOT NULL,
	"parent_council_id" uuid,
	"address" text NOT NULL,
	"phone" text,
	"email" text,
	"first_pct_month" date,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "affiliates_type_number_unique" UNIQUE("type","number")
);
--> statement-breakpoint
CREATE TABLE "officer_positions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"affiliate_id" uuid NOT NULL,
	"title" text NOT NULL,
	"person_name" text NOT NULL,
	"phone" text,
	"email" text,
	"start_date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "officer_positions_dates_check" CHECK ("officer_positions"."end_date" >= "officer_positions"."start_date")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"comment" text,
	"details" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pct_rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" "pct_category" NOT NULL,
	"rate_cents" bigint NOT NULL,
	"effective_from" date NOT NULL,
	CONSTRAINT "pct_rates_category_month_unique" UNIQUE("category","effective_from")
);
--> statement-breakpoint
CREATE TABLE "pct_reminders" (
	"affiliate_id" uuid NOT NULL,
	"month" date NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "pct_reminders_affiliate_id_month_type_pk" PRIMARY KEY("affiliate_id","month","type")
);
--> statement-breakpoint
CREATE TABLE "dues_payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"month" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	CONSTRAINT "dues_payments_member_month_unique" UNIQUE("member_id","month")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_number" text NOT NULL,
	"affiliate_id" uuid NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"ssn_last4" text,
	"status" "member_status" NOT NULL,
	"classification" text NOT NULL,
	"pct_category" "pct_category" NOT NULL,
	"initiation_date" date NOT NULL,
	"paid_through" date NOT NULL,
	"phone" text,
	"email" text,
	CONSTRAINT "members_member_number_unique" UNIQUE("member_number")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"record_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "officer_updates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"affiliate_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"status" "submission_status" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"review_comment" text,
	"signature_svg" text,
	"signer_id" uuid,
	"signer_name" text,
	"signer_email" text,
	"signed_at" timestamp with time zone,
	"submitted_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"change_type" "change_type" NOT NULL,
	"title" text NOT NULL,
	"position_id" uuid,
	"person_name" text NOT NULL,
	"effective_date" date NOT NULL,
	"contact_phone" text,
	"contact_email" text,
	"reason" text NOT NULL,
	CONSTRAINT "officer_updates_signature_check" CHECK (("officer_updates"."status" = 'draft') = ("officer_updates"."signature_svg" is null))
);
--> statement-breakpoint
CREATE TABLE "pct_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"report_id" uuid NOT NULL,
	"category" "pct_category" NOT NULL,
	"member_count" integer NOT NULL,
	"rate_cents" bigint NOT NULL,
	"line_total_cents" bigint NOT NULL,
	CONSTRAINT "pct_lines_report_category_unique" UNIQUE("report_id","category"),
	CONSTRAINT "pct_lines_total_check" CHECK ("pct_lines"."line_total_cents" = "pct_lines"."member_count" * "pct_lines"."rate_cents")
);
--> statement-breakpoint
CREATE TABLE "pct_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"affiliate_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"status" "submission_status" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"review_comment" text,
	"signature_svg" text,
	"signer_id" uuid,
	"signer_name" text,
	"signer_email" text,
	"signed_at" timestamp with time zone,
	"submitted_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"month" date NOT NULL,
	"adjustment_cents" bigint NOT NULL,
	"adjustment_note" text,
	"total_cents" bigint NOT NULL,
	CONSTRAINT "pct_reports_affiliate_month_unique" UNIQUE("affiliate_id","month"),
	CONSTRAINT "pct_reports_signature_check" CHECK (("pct_reports"."status" = 'draft') = ("pct_reports"."signature_svg" is null)),
	CONSTRAINT "pct_reports_month_check" CHECK (extract(day from "pct_reports"."month") = 1)
);
--> statement-breakpoint
ALTER TABLE "password_tokens" ADD CONSTRAINT "password_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_affiliate_id_affiliates_id_fk" FOREIGN KEY ("affiliate_id") REFERENCES "public"."affiliates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "affiliates" ADD CONSTRAINT "affiliates_parent_council_id_affiliates_id_fk" FOREIGN KEY ("parent_council_id") REFERENCES "public"."affiliates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "officer_positions" ADD CONSTRAINT "officer_positions_affiliate_id_affiliates_id_fk" FOREIGN KEY ("affiliate_id") REFERENCES "public"."affiliates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pct_reminders" ADD CONSTRAINT "pct_reminders_affiliate_id_affiliates_id_fk" FOREIGN KEY ("affiliate_id") REFERENCES "public"."affiliates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues_payments" ADD CONSTRAINT "dues_payments_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_affiliate_id_affiliates_id_fk" FOREIGN KEY ("affiliate_id") REFERENCES "public"."affiliates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "officer_updates" ADD CONSTRAINT "officer_updates_affiliate_id_affiliates_id_fk" FOREIGN KEY ("affiliate_id") REFERENCES "public"."affiliates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "officer_updates" ADD CONSTRAINT "officer_updates_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "officer_updates" ADD CONSTRAINT "officer_updates_signer_id_users_id_fk" FOREIGN KEY ("signer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "officer_updates" ADD CONSTRAINT "officer_updates_position_id_officer_positions_id_fk" FOREIGN KEY ("position_id") REFERENCES "public"."officer_positions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pct_lines" ADD CONSTRAINT "pct_lines_report_id_pct_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."pct_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pct_reports" ADD CONSTRAINT "pct_reports_affiliate_id_affiliates_id_fk" FOREIGN KEY ("affiliate_id") REFERENCES "public"."affiliates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pct_reports" ADD CONSTRAINT "pct_reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pct_reports" ADD CONSTRAINT "pct_reports_signer_id_users_id_fk" FOREIGN KEY ("signer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_affiliate_index" ON "users" USING btree ("affiliate_id");--> statement-breakpoint
CREATE INDEX "officer_positions_affiliate_index" ON "officer_positions" USING btree ("affiliate_id");--> statement-breakpoint
CREATE INDEX "audit_events_entity_index" ON "audit_events" USING btree ("entity_id","id");--> statement-breakpoint
CREATE INDEX "officer_updates_author_index" ON "officer_updates" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "officer_updates_status_index" ON "officer_updates" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "officer_updates_affiliate_index" ON "officer_updates" USING btree ("affiliate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "officer_updates_created_index" ON "officer_updates" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "officer_updates_accepted_position_unique" ON "officer_updates" USING btree ("position_id") WHERE "officer_updates"."status" = 'accepted';--> statement-breakpoint
CREATE INDEX "pct_reports_author_index" ON "pct_reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "pct_reports_status_index" ON "pct_reports" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "pct_reports_month_index" ON "pct_reports" USING btree ("month","created_at","id");