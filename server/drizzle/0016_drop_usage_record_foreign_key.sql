ALTER TABLE "usage_records" DROP CONSTRAINT "usage_records_subscription_id_subscriptions_id_fk";
