CREATE TABLE "arcade_best_scores" (
	"subscription_id" uuid NOT NULL,
	"game_id" text NOT NULL,
	"score" integer NOT NULL,
	CONSTRAINT "arcade_best_scores_subscription_id_game_id_pk" PRIMARY KEY("subscription_id","game_id")
);
--> statement-breakpoint
CREATE TABLE "arcade_plays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"game_id" text NOT NULL,
	"cost_coins" integer NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"score" integer,
	"reward_coins" integer,
	"is_best_score" boolean,
	"settled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "coin_accounts" (
	"subscription_id" uuid PRIMARY KEY NOT NULL,
	"balance" integer DEFAULT 0 NOT NULL,
	"granted_coins" integer DEFAULT 0 NOT NULL,
	"last_grant_date" date,
	CONSTRAINT "coin_accounts_balance_check" CHECK (balance >= 0)
);
--> statement-breakpoint
CREATE TABLE "coin_entries" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "coin_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subscription_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"game_id" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gem_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"campaign_id" text NOT NULL,
	"level" integer NOT NULL,
	"gem_cell" integer NOT NULL,
	"dug_cells" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gem_draws" (
	"campaign_id" text PRIMARY KEY NOT NULL,
	"finisher_count" integer NOT NULL,
	"winner_count" integer NOT NULL,
	"share_mb" integer NOT NULL,
	"drawn_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gem_progress" (
	"subscription_id" uuid NOT NULL,
	"campaign_id" text NOT NULL,
	"purchase_count" integer NOT NULL,
	"gems_found" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "gem_progress_subscription_id_campaign_id_pk" PRIMARY KEY("subscription_id","campaign_id"),
	CONSTRAINT "gem_progress_found_check" CHECK (gems_found between 0 and purchase_count)
);
--> statement-breakpoint
CREATE TABLE "gem_winners" (
	"subscription_id" uuid NOT NULL,
	"campaign_id" text NOT NULL,
	"paid_at" timestamp with time zone,
	CONSTRAINT "gem_winners_campaign_id_subscription_id_pk" PRIMARY KEY("campaign_id","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "wheel_spins" (
	"subscription_id" uuid NOT NULL,
	"date" date NOT NULL,
	"transaction_id" uuid NOT NULL,
	"prize" jsonb NOT NULL,
	CONSTRAINT "wheel_spins_subscription_id_date_pk" PRIMARY KEY("subscription_id","date")
);
--> statement-breakpoint
ALTER TABLE "arcade_best_scores" ADD CONSTRAINT "arcade_best_scores_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arcade_plays" ADD CONSTRAINT "arcade_plays_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coin_accounts" ADD CONSTRAINT "coin_accounts_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coin_entries" ADD CONSTRAINT "coin_entries_subscription_id_coin_accounts_subscription_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."coin_accounts"("subscription_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gem_attempts" ADD CONSTRAINT "gem_attempts_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gem_progress" ADD CONSTRAINT "gem_progress_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gem_winners" ADD CONSTRAINT "gem_winners_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wheel_spins" ADD CONSTRAINT "wheel_spins_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "arcade_plays_subscription_index" ON "arcade_plays" USING btree ("subscription_id");--> statement-breakpoint
CREATE UNIQUE INDEX "arcade_plays_open_index" ON "arcade_plays" USING btree ("subscription_id","game_id") WHERE settled_at is null;--> statement-breakpoint
CREATE INDEX "coin_entries_subscription_index" ON "coin_entries" USING btree ("subscription_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "gem_attempts_level_index" ON "gem_attempts" USING btree ("subscription_id","campaign_id","level");--> statement-breakpoint
CREATE INDEX "gem_progress_found_index" ON "gem_progress" USING btree ("campaign_id","gems_found") WHERE gems_found > 0;