CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "api_keys_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "buckets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"transaction_id" uuid,
	"name" text NOT NULL,
	"name_my" text NOT NULL,
	"data_mb" integer NOT NULL,
	"voice_min" integer NOT NULL,
	"sms" integer NOT NULL,
	"initial_data_mb" integer NOT NULL,
	"initial_voice_min" integer NOT NULL,
	"initial_sms" integer NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "buckets_remaining_check" CHECK (data_mb >= 0 and voice_min >= 0 and sms >= 0)
);
--> statement-breakpoint
CREATE TABLE "main_validities" (
	"subscription_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"balance_mmk" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "ledger_accounts_balance_check" CHECK (balance_mmk >= 0)
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"transaction_id" uuid NOT NULL,
	"account_id" uuid,
	"system_account" text,
	"amount_mmk" bigint NOT NULL,
	"balance_after_mmk" bigint,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ledger_entries_account_check" CHECK (num_nonnulls(account_id, system_account) = 1),
	CONSTRAINT "ledger_entries_amount_check" CHECK (amount_mmk <> 0)
);
--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key" text PRIMARY KEY NOT NULL,
	"used_amount" bigint NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "linked_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"subscription_id" uuid NOT NULL,
	"msisdn" text NOT NULL,
	"nickname" text NOT NULL,
	"verified_at" timestamp with time zone NOT NULL,
	CONSTRAINT "linked_accounts_owner_subscription_unique" UNIQUE("owner_user_id","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "otp_challenges" (
	"key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"id" text PRIMARY KEY NOT NULL,
	"operator" text NOT NULL,
	"name" text NOT NULL,
	"name_my" text NOT NULL,
	"type" text NOT NULL,
	"data_mb" integer NOT NULL,
	"voice_min" integer NOT NULL,
	"sms" integer NOT NULL,
	"validity_days" integer NOT NULL,
	"price_mmk" bigint NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"is_voided" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"subscription_id" uuid NOT NULL,
	"msisdn" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"msisdn" text NOT NULL,
	"language" text DEFAULT 'my' NOT NULL,
	"activated_at" timestamp with time zone NOT NULL,
	"terminated_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ref" text NOT NULL,
	"kind" text NOT NULL,
	"subtype" text,
	"status" text NOT NULL,
	"amount_mmk" bigint NOT NULL,
	"payment_source" text,
	"creator_id" uuid,
	"request_hash" text,
	"msisdn" text,
	"subscription_id" uuid,
	"main_change_mmk" bigint NOT NULL,
	"main_balance_mmk" bigint,
	"details" jsonb NOT NULL,
	"payer_details" jsonb NOT NULL,
	"holder_details" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subscription_id" uuid NOT NULL,
	"name" text,
	"email" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_subscription_unique" UNIQUE("subscription_id")
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "vouchers_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"pin_hash" text NOT NULL,
	"value_mmk" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"transaction_id" uuid,
	CONSTRAINT "vouchers_pin_hash_unique" UNIQUE("pin_hash")
);
--> statement-breakpoint
ALTER TABLE "buckets" ADD CONSTRAINT "buckets_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "main_validities" ADD CONSTRAINT "main_validities_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_account_id_ledger_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "linked_accounts" ADD CONSTRAINT "linked_accounts_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "linked_accounts" ADD CONSTRAINT "linked_accounts_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "buckets_subscription_index" ON "buckets" USING btree ("subscription_id","expires_at");--> statement-breakpoint
CREATE INDEX "ledger_entries_account_index" ON "ledger_entries" USING btree ("account_id","sequence") WHERE account_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_transaction_index" ON "ledger_entries" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "linked_accounts_subscription_index" ON "linked_accounts" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "subscriptions_active_msisdn_index" ON "subscriptions" USING btree ("msisdn") WHERE terminated_at is null;--> statement-breakpoint
CREATE INDEX "transactions_subscription_index" ON "transactions" USING btree ("subscription_id","sequence");--> statement-breakpoint
CREATE INDEX "transactions_ref_index" ON "transactions" USING btree ("ref");--> statement-breakpoint
CREATE INDEX "transactions_other_payer_index" ON "transactions" USING btree ("creator_id","sequence") WHERE creator_id is distinct from subscription_id;