-- Up Migration

CREATE TABLE alarms (
  id uuid PRIMARY KEY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  -- Long after started_at when the phone had no connection.
  received_at timestamptz NOT NULL,
  stopped_at timestamptz,
  is_safe boolean NOT NULL DEFAULT false CHECK (NOT is_safe OR stopped_at IS NOT NULL),
  -- The first guardian who opened the alarm.
  opener_user_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON alarms (child_id, received_at);
CREATE INDEX ON alarms (received_at);
CREATE INDEX ON alarms (opener_user_id);

-- Earlier releases stored an alarm only as each guardian's notification.
INSERT INTO alarms (id, child_id, started_at, received_at)
SELECT gen_random_uuid(), child_id, created_at, created_at
FROM notifications WHERE kind = 'alarm' AND child_id IS NOT NULL
GROUP BY child_id, created_at;
