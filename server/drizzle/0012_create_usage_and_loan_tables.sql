CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "loans_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subscription_id" uuid NOT NULL,
	"amount_mmk" bigint NOT NULL,
	"fee_mmk" bigint NOT NULL,
	"owed_mmk" bigint NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"repaid_at" timestamp with time zone,
	CONSTRAINT "loans_owed_check" CHECK (owed_mmk between 0 and amount_mmk + fee_mmk)
);
--> statement-breakpoint
CREATE TABLE "balance_protections" (
	"subscription_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_records" (
	"id" text NOT NULL,
	"subscription_id" uuid NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"charged_mmk" bigint NOT NULL,
	"unpaid_data_mb" integer NOT NULL,
	"unpaid_voice_min" integer NOT NULL,
	"unpaid_sms" integer NOT NULL,
	CONSTRAINT "usage_records_id_subscription_id_pk" PRIMARY KEY("id","subscription_id")
);
--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balance_protections" ADD CONSTRAINT "balance_protections_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_records" ADD CONSTRAINT "usage_records_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "loans_subscription_index" ON "loans" USING btree ("subscription_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "loans_active_index" ON "loans" USING btree ("subscription_id") WHERE owed_mmk > 0;--> statement-breakpoint
CREATE INDEX "usage_records_time_index" ON "usage_records" USING brin ("occurred_at");