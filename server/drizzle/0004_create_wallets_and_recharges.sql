CREATE TABLE "pending_recharges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pending_recharges_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subscription_id" uuid NOT NULL,
	"msisdn" text NOT NULL,
	"operator" text NOT NULL,
	"amount_mmk" bigint NOT NULL,
	"pack_id" text,
	"is_acknowledged" boolean DEFAULT false NOT NULL,
	"next_check_at" timestamp with time zone NOT NULL,
	"flagged_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"msisdn" text NOT NULL,
	"name" text,
	"nrc_hash" text,
	"pin_hash" text,
	"erased_sequence" bigint DEFAULT 0 NOT NULL,
	"blocked_until" timestamp with time zone,
	"frozen_at" timestamp with time zone,
	"terminated_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wallets_subscription_unique" UNIQUE("subscription_id")
);
--> statement-breakpoint
ALTER TABLE "pending_recharges" ADD CONSTRAINT "pending_recharges_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_recharges_subscription_index" ON "pending_recharges" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "pending_recharges_flagged_index" ON "pending_recharges" USING btree ("sequence") WHERE flagged_at is not null;--> statement-breakpoint
CREATE INDEX "wallets_open_msisdn_index" ON "wallets" USING btree ("msisdn") WHERE pin_hash is not null;