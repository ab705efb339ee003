-- Up Migration

-- A push that was given up, for the operator's list-failed-pushes command.
CREATE TABLE failed_pushes (
  notification_id bigint PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
  reason text NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON failed_pushes (failed_at);

-- An alarm's push, until it is sent or given up. The push of the alarm's stop waits for it.
CREATE TABLE pending_alarm_pushes (
  notification_id bigint PRIMARY KEY REFERENCES notifications ON DELETE CASCADE
);
