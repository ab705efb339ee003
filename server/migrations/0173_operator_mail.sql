-- Up Migration

-- Each table has at most one row.
CREATE TABLE last_operator_mail (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  sent_at timestamptz,
  -- Identify the items that the mail counted, so that the next check can tell what is new.
  item_keys text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE directory_sync_failure (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  retries_end_at timestamptz NOT NULL
);

-- mailOperator reads these rows every minute.
CREATE INDEX ON directory_records (office_code, registration_number) WHERE is_closed;
CREATE INDEX ON listing_change_requests (created_at) WHERE status = 'pending';
