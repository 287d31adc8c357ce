ALTER TABLE "sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "sim_swapped_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "sessions_subscription_index" ON "sessions" USING btree ("subscription_id");