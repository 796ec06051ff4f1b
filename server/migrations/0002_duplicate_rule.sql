-- A company has at most one pending or active authorization for an email and role at any time.
-- A partial unique index would also block a new authorization after the previous one expired.
ALTER TABLE "authorizations" ADD CONSTRAINT "authorizations_no_duplicate" EXCLUDE USING gist (
	"rep_email" WITH =,
	"company_id" WITH =,
	"role_key" WITH =,
	tstzrange("issued_at", "expires_at") WITH &&
) WHERE ("status" IN ('pending', 'active'));
