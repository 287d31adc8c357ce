-- Entries are written before their transaction row, so this key is checked at commit.
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_transaction_fk"
  FOREIGN KEY ("transaction_id") REFERENCES "transactions" ("id") DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only; % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;
--> statement-breakpoint
CREATE TRIGGER "ledger_entries_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "ledger_entries"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_row_change();
--> statement-breakpoint
CREATE FUNCTION reject_unbalanced_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM inserted_entries GROUP BY transaction_id HAVING sum(amount_mmk) <> 0) THEN
    RAISE EXCEPTION 'amount_mmk of the inserted ledger_entries does not sum to 0 per transaction_id';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "ledger_entries_balanced" AFTER INSERT ON "ledger_entries"
  REFERENCING NEW TABLE AS inserted_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_unbalanced_entries();
