CREATE TABLE "media_items" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "media_items_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"title_my" text NOT NULL,
	"creator" text NOT NULL,
	"creator_my" text NOT NULL,
	"search_text" text NOT NULL,
	"file_path" text NOT NULL,
	"artwork_path" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referral_codes" (
	"subscription_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"first_sign_in_at" timestamp with time zone NOT NULL,
	CONSTRAINT "referral_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "referrals_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"referrer_id" uuid NOT NULL,
	"referee_id" uuid NOT NULL,
	"spent_mmk" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"rewarded_at" timestamp with time zone,
	"is_referrer_rewarded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "referrals_referee_unique" UNIQUE("referee_id"),
	CONSTRAINT "referrals_distinct_check" CHECK (referrer_id <> referee_id)
);
--> statement-breakpoint
CREATE TABLE "reward_claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"reward_id" text NOT NULL,
	"month" text NOT NULL,
	"code" text NOT NULL,
	"discount_percent" integer NOT NULL,
	"claimed_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"redeemed_at" timestamp with time zone,
	CONSTRAINT "reward_claims_code_unique" UNIQUE("code"),
	CONSTRAINT "reward_claims_month_unique" UNIQUE("subscription_id","month","reward_id")
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" text PRIMARY KEY NOT NULL,
	"partner_name" text NOT NULL,
	"partner_name_my" text NOT NULL,
	"description" text NOT NULL,
	"description_my" text NOT NULL,
	"category" text NOT NULL,
	"discount_percent" integer NOT NULL,
	"tier_required" text NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spending_days" (
	"subscription_id" uuid NOT NULL,
	"day_start" timestamp with time zone NOT NULL,
	"amount_mmk" bigint NOT NULL,
	CONSTRAINT "spending_days_subscription_id_day_start_pk" PRIMARY KEY("subscription_id","day_start")
);
--> statement-breakpoint
ALTER TABLE "referral_codes" ADD CONSTRAINT "referral_codes_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_subscriptions_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referee_id_subscriptions_id_fk" FOREIGN KEY ("referee_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_claims" ADD CONSTRAINT "reward_claims_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_claims" ADD CONSTRAINT "reward_claims_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spending_days" ADD CONSTRAINT "spending_days_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_items_kind_index" ON "media_items" USING btree ("kind","sequence");--> statement-breakpoint
CREATE INDEX "media_items_category_index" ON "media_items" USING btree ("category","sequence");--> statement-breakpoint
CREATE INDEX "referrals_referrer_index" ON "referrals" USING btree ("referrer_id","sequence");