CREATE TYPE "public"."photo_status" AS ENUM('none', 'visible', 'pending_review', 'declined');--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'name_changed';--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'role_changed';--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'photo_added';--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'photo_changed';--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'photo_approved';--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'photo_declined';--> statement-breakpoint
ALTER TYPE "public"."authorization_event_kind" ADD VALUE 'photo_removed';--> statement-breakpoint
CREATE TABLE "card_photos" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"latest_key" text,
	"status" "photo_status" DEFAULT 'none' NOT NULL,
	"added_at" timestamp (3) with time zone,
	"visible_key" text,
	CONSTRAINT "card_photos_company_id_user_id_pk" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "media_deletions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "media_deletions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "authorizations_company_order";--> statement-breakpoint
DROP INDEX "authorizations_company_status";--> statement-breakpoint
DROP INDEX "authorization_events_history";--> statement-breakpoint
DROP INDEX "authorization_events_actor";--> statement-breakpoint
DROP INDEX "authorizations_email";--> statement-breakpoint
ALTER TABLE "authorization_events" ADD COLUMN "company_id" uuid;--> statement-breakpoint
ALTER TABLE "authorization_events" ADD COLUMN "old_value" text;--> statement-breakpoint
ALTER TABLE "authorization_events" ADD COLUMN "new_value" text;--> statement-breakpoint
ALTER TABLE "authorization_events" ADD COLUMN "is_after_end" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "authorization_events" ADD COLUMN "is_shortening" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "authorizations" ADD COLUMN "email_failed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "authorizations" ADD COLUMN "role_changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "authorizations" ADD COLUMN "is_account_deleted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "authorizations" DROP CONSTRAINT "authorizations_no_duplicate";--> statement-breakpoint
-- Only a deleted account leaves a claim, or a revocation with this reason, without its actor.
UPDATE "authorizations" a SET "is_account_deleted" = true
FROM "authorization_events" e
WHERE e."authorization_id" = a."id" AND e."actor_user_id" IS NULL
	AND (e."kind" = 'claimed' OR (e."kind" = 'revoked' AND a."revoke_reason" = 'representative deleted account'));--> statement-breakpoint
-- A rewrite is much faster than an UPDATE of every row. backfill.ts fills in the text that is not ASCII.
ALTER TABLE "authorizations" ALTER COLUMN "search_text" TYPE text USING CASE
	WHEN "rep_name" || "role" ~ '[^[:ascii:]]' THEN ''
	ELSE upper(translate(concat_ws(E'\t', "rep_name", "role", split_part("rep_email", '@', 1), "public_id"), '`''', '') COLLATE "C")
END;--> statement-breakpoint
-- Each company that a user has represented takes their current photo as the first.
INSERT INTO "card_photos" ("company_id", "user_id", "latest_key", "visible_key", "status", "added_at")
SELECT a."company_id", u."id", u."photo_key", u."photo_key",
	CASE WHEN u."photo_key" IS NULL THEN 'none' ELSE 'visible' END::"photo_status",
	CASE WHEN u."photo_key" IS NOT NULL THEN min(coalesce(a."responded_at", a."issued_at")) END
FROM "authorizations" a JOIN "users" u ON u."id" = a."rep_user_id"
WHERE NOT a."is_account_deleted" AND (a."status" = 'active' OR (a."status" = 'revoked' AND a."responded_at" IS NOT NULL))
GROUP BY a."company_id", u."id";--> statement-breakpoint
UPDATE "authorization_events" e SET "is_after_end" = true, "company_id" = a."company_id"
FROM "authorizations" a
WHERE a."id" = e."authorization_id" AND e."kind" = 'viewed_by_verifier'
	AND e."at" > CASE a."status" WHEN 'revoked' THEN a."revoked_at" WHEN 'rejected' THEN a."responded_at" ELSE a."expires_at" END;--> statement-breakpoint
-- A corrected role must not conflict with an authorization in that role that has since expired.
ALTER TABLE "authorizations" ADD CONSTRAINT "authorizations_no_duplicate" EXCLUDE USING gist (
	hashtext("rep_email") WITH =,
	"rep_email" WITH =,
	"company_id" WITH =,
	"role_key" WITH =,
	tstzrange(coalesce("role_changed_at", "issued_at"), "expires_at") WITH &&
) WHERE ("status" IN ('pending', 'active'));--> statement-breakpoint
ALTER TABLE "card_photos" ADD CONSTRAINT "card_photos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_photos" ADD CONSTRAINT "card_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "card_photos_user" ON "card_photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "card_photos_visible_key" ON "card_photos" USING btree ("visible_key");--> statement-breakpoint
CREATE INDEX "card_photos_unapproved" ON "card_photos" USING btree ("company_id","user_id","status","visible_key") WHERE "card_photos"."status" <> 'visible';--> statement-breakpoint
CREATE INDEX "users_photo_key" ON "users" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "authorization_events_alerts" ON "authorization_events" USING btree ("company_id","at","authorization_id") WHERE "authorization_events"."is_after_end" or "authorization_events"."report_reason" is not null;--> statement-breakpoint
CREATE INDEX "authorizations_issue_order" ON "authorizations" USING btree ("company_id","issued_at","id","status","expires_at","email_status","rep_user_id","rep_email","search_text");--> statement-breakpoint
CREATE INDEX "authorizations_expiry_order" ON "authorizations" USING btree ("company_id",coalesce("expires_at", 'infinity'),"id","status","expires_at","email_status","rep_user_id","rep_email","search_text");--> statement-breakpoint
CREATE INDEX "authorizations_name_order" ON "authorizations" USING btree ("company_id","search_text" collate "C","id","status","expires_at","email_status","rep_user_id","rep_email");--> statement-breakpoint
CREATE INDEX "companies_logo_key" ON "companies" USING btree ("logo_key");--> statement-breakpoint
CREATE INDEX "authorization_events_history" ON "authorization_events" USING btree ("authorization_id","kind","at","id","is_after_end");--> statement-breakpoint
CREATE INDEX "authorization_events_actor" ON "authorization_events" USING btree ("actor_user_id","is_shortening","at") WHERE "authorization_events"."actor_user_id" is not null;--> statement-breakpoint
CREATE INDEX "authorizations_email" ON "authorizations" USING btree ("rep_email","rep_user_id");--> statement-breakpoint
ANALYZE "authorizations", "authorization_events", "card_photos";
