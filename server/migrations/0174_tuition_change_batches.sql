-- Up Migration

CREATE TABLE tuition_change_batches (
  account_id uuid PRIMARY KEY REFERENCES academy_accounts ON DELETE CASCADE,
  -- Array of { label, oldKRW, newKRW }. NULL when no job is scheduled to notify of them.
  pending_changes jsonb,
  -- Array of the latest notifications' instants, newest first.
  notification_times jsonb NOT NULL DEFAULT '[]'
);
