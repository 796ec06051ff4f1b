CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'reauthentication');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('identity_mismatch', 'misconduct', 'inactive_authorization', 'fake_company', 'impersonation', 'offensive_content');--> statement-breakpoint
CREATE TYPE "public"."access_loss_reason" AS ENUM('admin_removed', 'company_removed');--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'reported';--> statement-breakpoint
CREATE TABLE "access_losses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"reason" "access_loss_reason" NOT NULL,
	"company_name" text NOT NULL,
	"actor_user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"authorization_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"claimed_domain" text,
	"at" timestamp (3) with time zone NOT NULL,
	"is_emailed" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "purpose" "code_purpose" DEFAULT 'sign_in' NOT NULL;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "seed" uuid;--> statement-breakpoint
ALTER TABLE "one_time_codes" DROP CONSTRAINT "one_time_codes_pkey";--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose");--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "code_entered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "authorization_events" ADD COLUMN "report_reason" "report_reason";--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "name_key" text;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "version" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "suspended_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "suspension_reason" text;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "summarized_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "company_admins" ADD COLUMN "is_summary_enabled" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "email_status" "email_status" DEFAULT 'pending' NOT NULL;--> statement-breakpoint
-- The outcome of earlier invitation emails is unknown. One that is still queued records its own.
UPDATE "invitations" SET "email_status" = 'sent';--> statement-breakpoint
ALTER TABLE "access_losses" ADD CONSTRAINT "access_losses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_losses" ADD CONSTRAINT "access_losses_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_authorization_id_authorizations_id_fk" FOREIGN KEY ("authorization_id") REFERENCES "public"."authorizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_authorization" ON "reports" USING btree ("authorization_id","at");--> statement-breakpoint
CREATE INDEX "companies_name_key" ON "companies" USING btree ("name_key");