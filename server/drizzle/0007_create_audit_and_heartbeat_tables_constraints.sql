CREATE TRIGGER "audit_entries_append_only"
  BEFORE DELETE OR TRUNCATE OR UPDATE OF "sequence", "api_key_id", "api_key_name", "action", "input", "request_id", "created_at"
  ON "audit_entries" FOR EACH STATEMENT EXECUTE FUNCTION reject_row_change();
--> statement-breakpoint
CREATE TRIGGER "audit_entries_final_outcome" BEFORE UPDATE ON "audit_entries"
  FOR EACH ROW WHEN (OLD."outcome" IS NOT NULL) EXECUTE FUNCTION reject_row_change();
