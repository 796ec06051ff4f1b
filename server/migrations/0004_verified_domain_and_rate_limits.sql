ALTER TABLE "companies" ADD COLUMN "verified_domain" text GENERATED ALWAYS AS (case when domain_verified_at is not null then domain end) STORED;--> statement-breakpoint
CREATE INDEX "companies_verified_domain" ON "companies" USING btree ("verified_domain");--> statement-breakpoint
ALTER TABLE "rate_limits" RENAME COLUMN "expires_at" TO "expire";--> statement-breakpoint
ALTER TABLE "rate_limits" ALTER COLUMN "expire" TYPE bigint USING extract(epoch from "expire") * 1000;
