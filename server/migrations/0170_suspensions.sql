-- Up Migration

-- In both tables, mailbox_hash is a keyed hash of a mail address without its +tag. expires_at is
-- NULL until the user deletes their account.
CREATE TABLE suspensions (
  mailbox_hash bytea PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz
);
CREATE INDEX ON suspensions (user_id);

CREATE TABLE review_mailboxes (
  academy_id uuid NOT NULL,
  mailbox_hash bytea NOT NULL,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  expires_at timestamptz,
  PRIMARY KEY (academy_id, mailbox_hash)
);
CREATE INDEX ON review_mailboxes (post_id);
CREATE INDEX ON review_mailboxes (expires_at) WHERE expires_at IS NOT NULL;
