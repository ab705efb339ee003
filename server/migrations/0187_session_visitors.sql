-- Up Migration

-- Students of other classes who attend the session as their make-up.
ALTER TABLE class_session_changes ADD COLUMN visitor_entry_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX ON class_session_changes USING gin (visitor_entry_ids);
