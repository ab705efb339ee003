-- Up Migration

-- Holds an academy's private records. A closed account keeps them, and a later owner of the listing
-- gets a new account.
CREATE TABLE academy_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  opened_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX one_open_account ON academy_accounts (academy_id) WHERE closed_at IS NULL;
CREATE INDEX ON academy_accounts (academy_id);

-- The current members. A membership that ends is deleted, and audit_events keeps its history.
CREATE TABLE academy_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES academy_accounts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'instructor')),
  joined_at timestamptz NOT NULL,
  UNIQUE (account_id, user_id)
);
CREATE UNIQUE INDEX one_owner ON academy_members (account_id) WHERE role = 'owner';
CREATE INDEX ON academy_members (user_id);

-- The classes of an instructor.
CREATE TABLE academy_member_classes (
  member_id uuid NOT NULL REFERENCES academy_members ON DELETE CASCADE,
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  PRIMARY KEY (member_id, class_id)
);
CREATE INDEX ON academy_member_classes (class_id);

-- An existing account takes its academy's id, so that the columns below are renamed, not rewritten.
INSERT INTO academy_accounts (id, academy_id, opened_at)
SELECT academy_id, academy_id, verified_at FROM academy_owners;

INSERT INTO academy_members (account_id, user_id, role, joined_at)
SELECT academy_id, user_id, 'owner', verified_at FROM academy_owners;

-- classes referenced academies, so a class could outlive its owner.
INSERT INTO academy_accounts (id, academy_id, opened_at, closed_at)
SELECT DISTINCT academy_id, academy_id, now(), now() FROM classes
ON CONFLICT DO NOTHING;

ALTER TABLE classes RENAME academy_id TO account_id;
ALTER TABLE classes DROP CONSTRAINT classes_academy_id_fkey,
  ADD FOREIGN KEY (account_id) REFERENCES academy_accounts ON DELETE CASCADE;

ALTER TABLE inquiries RENAME academy_id TO account_id;
ALTER TABLE inquiries DROP CONSTRAINT inquiries_academy_id_fkey,
  ADD FOREIGN KEY (account_id) REFERENCES academy_accounts ON DELETE CASCADE;

ALTER TABLE roster_entries RENAME academy_id TO account_id;
ALTER TABLE roster_entries DROP CONSTRAINT roster_entries_academy_id_fkey,
  ADD FOREIGN KEY (account_id) REFERENCES academy_accounts ON DELETE CASCADE;

ALTER TABLE entrance_codes RENAME academy_id TO account_id;
ALTER TABLE entrance_codes DROP CONSTRAINT entrance_codes_academy_id_fkey,
  ADD FOREIGN KEY (account_id) REFERENCES academy_accounts ON DELETE CASCADE;

ALTER TABLE closure_days RENAME academy_id TO account_id;
ALTER TABLE closure_days DROP CONSTRAINT closure_days_academy_id_fkey,
  ADD FOREIGN KEY (account_id) REFERENCES academy_accounts ON DELETE CASCADE;

ALTER TABLE notices RENAME academy_id TO account_id;
ALTER TABLE notices DROP CONSTRAINT notices_academy_id_fkey,
  ADD FOREIGN KEY (account_id) REFERENCES academy_accounts ON DELETE CASCADE;

ALTER TABLE assessments RENAME academy_id TO account_id;
ALTER TABLE assessments DROP CONSTRAINT assessments_academy_id_fkey,
  ADD FOREIGN KEY (account_id) REFERENCES academy_accounts ON DELETE CASCADE;

-- These reference the account through roster_entries.
ALTER TABLE attendance_events RENAME academy_id TO account_id;
ALTER TABLE grades RENAME academy_id TO account_id;
ALTER TABLE reports RENAME academy_id TO account_id;

-- Set on a reply that the owner wrote for the academy.
ALTER TABLE posts ADD COLUMN account_id uuid REFERENCES academy_accounts ON DELETE SET NULL,
  ADD CHECK (account_id IS NULL OR kind = 'reply');
UPDATE posts SET account_id = owned_academy_id WHERE owned_academy_id IS NOT NULL;
ALTER TABLE posts DROP COLUMN owned_academy_id;
CREATE INDEX ON posts (account_id) WHERE account_id IS NOT NULL;

-- Set when the user is notified as a member, so that the row is deleted with the membership.
ALTER TABLE notifications ADD COLUMN member_id uuid REFERENCES academy_members ON DELETE CASCADE;
UPDATE notifications SET member_id = member.id
FROM academy_members AS member WHERE member.account_id = owned_academy_id;
ALTER TABLE notifications DROP COLUMN owned_academy_id;
CREATE INDEX ON notifications (member_id) WHERE member_id IS NOT NULL;

-- A family keeps these when the owner's user is deleted.
UPDATE notifications SET source_user_id = NULL
WHERE source_user_id IS NOT NULL AND kind IN ('notice', 'grade', 'report');

DROP TABLE academy_owners;

-- A user has one verified row for each academy that they own.
ALTER TABLE verifications DROP CONSTRAINT verifications_user_id_key;
CREATE INDEX ON verifications (user_id);
CREATE UNIQUE INDEX one_pending_verification ON verifications (user_id) WHERE status = 'pending';

CREATE FUNCTION require_account_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM academy_accounts WHERE id = OLD.account_id AND closed_at IS NULL)
    AND NOT EXISTS (SELECT FROM academy_members WHERE account_id = OLD.account_id AND role = 'owner')
  THEN
    RAISE check_violation USING MESSAGE = format('open account_id %s has no owner', OLD.account_id);
  END IF;
  RETURN NULL;
END;
$$;

-- Deferred, so that one transaction can replace the owner.
CREATE CONSTRAINT TRIGGER require_account_owner AFTER UPDATE OR DELETE ON academy_members
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (OLD.role = 'owner') EXECUTE FUNCTION require_account_owner();
