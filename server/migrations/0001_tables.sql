CREATE TYPE "public"."authorization_status" AS ENUM('pending', 'active', 'rejected', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."email_status" AS ENUM('pending', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."authorization_event_kind" AS ENUM('issued', 'claimed', 'accepted', 'rejected', 'revoked', 'expiry_changed', 'viewed_by_verifier');--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"display_name" text,
	"photo_key" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 1 and 80)
);
--> statement-breakpoint
CREATE TABLE "authorization_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "authorization_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"authorization_id" uuid NOT NULL,
	"kind" "authorization_event_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_user_id" uuid,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "authorizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"public_id" text NOT NULL,
	"company_id" uuid NOT NULL,
	"rep_name" text NOT NULL,
	"rep_email" text NOT NULL,
	"role" text NOT NULL,
	"rep_user_id" uuid,
	"status" "authorization_status" DEFAULT 'pending' NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"responded_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"revoke_reason" text,
	"email_status" "email_status" DEFAULT 'pending' NOT NULL,
	"email_resent_at" timestamp (3) with time zone,
	"role_key" text NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "authorizations_public_id" UNIQUE("public_id"),
	CONSTRAINT "authorizations_public_id_format" CHECK ("authorizations"."public_id" ~ '^AU-[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$'),
	CONSTRAINT "authorizations_expiry_after_issue" CHECK ("authorizations"."expires_at" > "authorizations"."issued_at"),
	CONSTRAINT "authorizations_email_lower_case" CHECK ("authorizations"."rep_email" = lower("authorizations"."rep_email")),
	CONSTRAINT "authorizations_name_length" CHECK (char_length("authorizations"."rep_name") between 2 and 80),
	CONSTRAINT "authorizations_role_length" CHECK (char_length("authorizations"."role") between 2 and 60),
	CONSTRAINT "authorizations_revoke_reason_length" CHECK (char_length("authorizations"."revoke_reason") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"website" text,
	"description" text,
	"logo_key" text,
	"domain" text,
	"domain_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"domain_verified_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "companies_name_length" CHECK (char_length("companies"."name") between 2 and 100),
	CONSTRAINT "companies_description_length" CHECK (char_length("companies"."description") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "company_admins" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"invited_by_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_email_company" UNIQUE("email","company_id"),
	CONSTRAINT "invitations_email_lower_case" CHECK ("invitations"."email" = lower("invitations"."email"))
);
--> statement-breakpoint
CREATE TABLE "daily_email_counts" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"email_count" integer NOT NULL,
	CONSTRAINT "daily_email_counts_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_events" ADD CONSTRAINT "authorization_events_authorization_id_authorizations_id_fk" FOREIGN KEY ("authorization_id") REFERENCES "public"."authorizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_events" ADD CONSTRAINT "authorization_events_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorizations" ADD CONSTRAINT "authorizations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorizations" ADD CONSTRAINT "authorizations_rep_user_id_users_id_fk" FOREIGN KEY ("rep_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_admins" ADD CONSTRAINT "company_admins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_admins" ADD CONSTRAINT "company_admins_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_user_id_company_admins_user_id_fk" FOREIGN KEY ("invited_by_user_id") REFERENCES "public"."company_admins"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_email_counts" ADD CONSTRAINT "daily_email_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "authorization_events_history" ON "authorization_events" USING btree ("authorization_id","kind","at","id");--> statement-breakpoint
CREATE INDEX "authorization_events_changes" ON "authorization_events" USING btree ("authorization_id","at","id") WHERE "authorization_events"."kind" <> 'viewed_by_verifier';--> statement-breakpoint
CREATE INDEX "authorization_events_actor" ON "authorization_events" USING btree ("actor_user_id") WHERE "authorization_events"."actor_user_id" is not null;--> statement-breakpoint
CREATE INDEX "authorizations_company_order" ON "authorizations" USING btree ("company_id","issued_at","id","status","expires_at","search_text");--> statement-breakpoint
CREATE INDEX "authorizations_company_status" ON "authorizations" USING btree ("company_id","status","expires_at");--> statement-breakpoint
CREATE INDEX "authorizations_company_role" ON "authorizations" USING btree ("company_id","role");--> statement-breakpoint
CREATE INDEX "authorizations_search" ON "authorizations" USING gin ("company_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "authorizations_email" ON "authorizations" USING btree ("rep_email");--> statement-breakpoint
CREATE INDEX "authorizations_user" ON "authorizations" USING btree ("rep_user_id") WHERE "authorizations"."rep_user_id" is not null;--> statement-breakpoint
CREATE INDEX "company_admins_company" ON "company_admins" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "invitations_company" ON "invitations" USING btree ("company_id");