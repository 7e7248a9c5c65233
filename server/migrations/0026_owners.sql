ALTER TABLE "users" ADD COLUMN "is_owner" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "agents" ON "users" USING btree ("id") WHERE "users"."role" = 'agent';--> statement-breakpoint
-- Until now every agent could do everything.
UPDATE users SET is_owner = true WHERE role = 'agent' AND deleted_at IS NULL;
