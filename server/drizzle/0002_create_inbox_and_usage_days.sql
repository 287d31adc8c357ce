CREATE TABLE "inbox_entries" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "inbox_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subscription_id" uuid NOT NULL,
	"type" text NOT NULL,
	"unique_key" text NOT NULL,
	"link" text NOT NULL,
	"title" text NOT NULL,
	"title_my" text NOT NULL,
	"body" text NOT NULL,
	"body_my" text NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "inbox_entries_key_unique" UNIQUE("subscription_id","type","unique_key")
);
--> statement-breakpoint
CREATE TABLE "usage_days" (
	"subscription_id" uuid NOT NULL,
	"date" date NOT NULL,
	"data_mb" bigint NOT NULL,
	"voice_min" bigint NOT NULL,
	"sms" bigint NOT NULL,
	"charged_mmk" bigint NOT NULL,
	CONSTRAINT "usage_days_subscription_id_date_pk" PRIMARY KEY("subscription_id","date")
);
--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_days" ADD CONSTRAINT "usage_days_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "inbox_entries_subscription_index" ON "inbox_entries" USING btree ("subscription_id","sequence");--> statement-breakpoint
CREATE INDEX "inbox_entries_unread_index" ON "inbox_entries" USING btree ("subscription_id") WHERE not is_read;