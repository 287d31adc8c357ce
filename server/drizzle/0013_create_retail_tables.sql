CREATE TABLE "broadband_accounts" (
	"account_no" text PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"plan_my" text NOT NULL,
	"speed_mbps" integer NOT NULL,
	"price_mmk" bigint NOT NULL,
	"contact_msisdn" text NOT NULL,
	"due_date" date NOT NULL,
	"is_suspended" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broadband_links" (
	"subscription_id" uuid PRIMARY KEY NOT NULL,
	"account_no" text NOT NULL,
	"verified_msisdn" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broadband_payments" (
	"transaction_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "broadband_payments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_no" text NOT NULL,
	"payer_subscription_id" uuid NOT NULL,
	"amount_mmk" bigint NOT NULL,
	"due_date" date NOT NULL,
	"is_reversed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "delivery_areas" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_my" text NOT NULL,
	"region_code" text NOT NULL,
	"region_name" text NOT NULL,
	"region_name_my" text NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "number_inventory" (
	"msisdn" text PRIMARY KEY NOT NULL,
	"digits" text GENERATED ALWAYS AS (substr(msisdn, 5)) STORED,
	"reversed_digits" text GENERATED ALWAYS AS (reverse(substr(msisdn, 5))) STORED,
	"is_active" boolean DEFAULT true NOT NULL,
	"holder_subscription_id" uuid,
	"hold_expires_at" timestamp with time zone,
	"order_id" uuid
);
--> statement-breakpoint
CREATE TABLE "sim_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sim_orders_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_no" text NOT NULL,
	"subscription_id" uuid NOT NULL,
	"sim_type" text NOT NULL,
	"reserved_msisdn" text,
	"address" jsonb NOT NULL,
	"contact_msisdn" text NOT NULL,
	"payment_source" text NOT NULL,
	"price_mmk" bigint NOT NULL,
	"status" text NOT NULL,
	"timeline" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_my" text NOT NULL,
	"address" text NOT NULL,
	"address_my" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" text NOT NULL,
	"closed_days" text[] NOT NULL,
	"phone" text,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "broadband_links" ADD CONSTRAINT "broadband_links_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadband_links" ADD CONSTRAINT "broadband_links_account_no_broadband_accounts_account_no_fk" FOREIGN KEY ("account_no") REFERENCES "public"."broadband_accounts"("account_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadband_payments" ADD CONSTRAINT "broadband_payments_account_no_broadband_accounts_account_no_fk" FOREIGN KEY ("account_no") REFERENCES "public"."broadband_accounts"("account_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadband_payments" ADD CONSTRAINT "broadband_payments_payer_subscription_id_subscriptions_id_fk" FOREIGN KEY ("payer_subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "number_inventory" ADD CONSTRAINT "number_inventory_holder_subscription_id_subscriptions_id_fk" FOREIGN KEY ("holder_subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sim_orders" ADD CONSTRAINT "sim_orders_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "broadband_payments_account_index" ON "broadband_payments" USING btree ("account_no","sequence");--> statement-breakpoint
CREATE INDEX "number_inventory_digits_index" ON "number_inventory" USING btree ("digits") WHERE is_active and order_id is null;--> statement-breakpoint
CREATE INDEX "number_inventory_reversed_digits_index" ON "number_inventory" USING btree ("reversed_digits") WHERE is_active and order_id is null;--> statement-breakpoint
CREATE INDEX "number_inventory_holder_index" ON "number_inventory" USING btree ("holder_subscription_id") WHERE holder_subscription_id is not null;--> statement-breakpoint
CREATE INDEX "sim_orders_subscription_index" ON "sim_orders" USING btree ("subscription_id","sequence");--> statement-breakpoint
CREATE INDEX "sim_orders_status_index" ON "sim_orders" USING btree ("status","sequence");