-- Up Migration

-- A wordFilter report comes from the server, so it has no reporter.
ALTER TABLE post_reports
  DROP CONSTRAINT post_reports_reason_check,
  ADD CHECK (reason IN ('abuse', 'falseClaim', 'advertising', 'personalData', 'other', 'wordFilter'));
CREATE UNIQUE INDEX ON post_reports (post_id) WHERE reason = 'wordFilter';
CREATE INDEX ON post_reports (post_id) WHERE resolved_at IS NULL;

-- Set while a post is hidden on a rights complaint and awaits the operator's final decision.
ALTER TABLE posts
  ADD COLUMN decision_due_at timestamptz,
  ADD CHECK (decision_due_at IS NULL OR hidden_at IS NOT NULL);
CREATE INDEX ON posts (decision_due_at) WHERE decision_due_at IS NOT NULL;

UPDATE posts SET decision_due_at = hidden_at + interval '30 days'
WHERE hidden_at IS NOT NULL
  AND id IN (SELECT post_id FROM post_reports WHERE reason IN ('falseClaim', 'personalData'));
