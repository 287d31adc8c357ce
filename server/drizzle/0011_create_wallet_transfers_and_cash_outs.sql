CREATE TABLE "pending_cash_outs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"subscription_id" uuid NOT NULL,
	"amount_mmk" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pending_cash_outs_subscription_unique" UNIQUE("subscription_id")
);
--> statement-breakpoint
CREATE TABLE "wallet_transfers" (
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "wallet_transfers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"amount_mmk" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pending_cash_outs" ADD CONSTRAINT "pending_cash_outs_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transfers" ADD CONSTRAINT "wallet_transfers_sender_id_subscriptions_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transfers" ADD CONSTRAINT "wallet_transfers_recipient_id_subscriptions_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "wallet_transfers_sender_index" ON "wallet_transfers" USING btree ("sender_id","sequence");--> statement-breakpoint
CREATE INDEX "vouchers_transaction_index" ON "vouchers" USING btree ("transaction_id") WHERE transaction_id is not null;--> statement-breakpoint
ALTER TABLE "pending_recharges" DROP COLUMN "next_check_at";