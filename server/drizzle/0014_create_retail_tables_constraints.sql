-- Serves the search for numbers that contain given digits. pg_trgm is a trusted extension, so the
-- database's owner may create it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE INDEX "number_inventory_trigram_index" ON "number_inventory" USING gin ("digits" gin_trgm_ops);
