CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"pack_id" text NOT NULL,
	"price_mmk" bigint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"transaction_id" uuid,
	CONSTRAINT "offers_subscription_unique" UNIQUE("subscription_id","expires_at","pack_id")
);
--> statement-breakpoint
CREATE TABLE "renewals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"pack_key" text NOT NULL,
	"pack" jsonb NOT NULL,
	"transaction_id" uuid NOT NULL,
	"renews_at" timestamp with time zone NOT NULL,
	"is_notice_sent" boolean NOT NULL,
	"skip_reason" text,
	CONSTRAINT "renewals_pack_unique" UNIQUE("subscription_id","pack_key")
);
--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_pack_id_packs_id_fk" FOREIGN KEY ("pack_id") REFERENCES "public"."packs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renewals" ADD CONSTRAINT "renewals_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "offers_expiry_index" ON "offers" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "renewals_due_index" ON "renewals" USING btree ("is_notice_sent","renews_at") WHERE skip_reason is null;