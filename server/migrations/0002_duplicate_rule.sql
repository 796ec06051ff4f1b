-- A company has at most one pending or active authorization for an email and role at any time.
-- A partial unique index would also block a new authorization after the previous one expired.
-- The leading hash only makes inserts faster, since GiST compares integers faster than text.
ALTER TABLE "authorizations" ADD CONSTRAINT "authorizations_no_duplicate" EXCLUDE USING gist (
	hashtext("rep_email") WITH =,
	"rep_email" WITH =,
	"company_id" WITH =,
	"role_key" WITH =,
	tstzrange("issued_at", "expires_at") WITH &&
) WHERE ("status" IN ('pending', 'active'));
