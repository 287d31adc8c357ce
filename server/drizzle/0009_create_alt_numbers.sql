CREATE TABLE "alt_numbers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"msisdn" text NOT NULL,
	"verified_at" timestamp with time zone NOT NULL,
	CONSTRAINT "alt_numbers_user_msisdn_unique" UNIQUE("user_id","msisdn")
);
--> statement-breakpoint
ALTER TABLE "otp_challenges" ADD COLUMN "recipient_hash" text NOT NULL;--> statement-breakpoint
ALTER TABLE "alt_numbers" ADD CONSTRAINT "alt_numbers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alt_numbers_msisdn_index" ON "alt_numbers" USING btree ("msisdn");--> statement-breakpoint
CREATE INDEX "otp_challenges_recipient_index" ON "otp_challenges" USING btree ("recipient_hash");