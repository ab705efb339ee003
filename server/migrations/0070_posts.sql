-- Up Migration

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('review', 'question', 'reply')),
  parent_post_id uuid REFERENCES posts ON DELETE CASCADE,
  -- NULL after the author deleted their account.
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- Set on a reply by the academy's owner, so that revoking the ownership deletes the reply.
  owned_academy_id uuid REFERENCES academy_owners ON DELETE CASCADE,
  rating smallint CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  hidden_at timestamptz,
  CHECK ((kind = 'review') = (rating IS NOT NULL)),
  CHECK ((kind = 'reply') = (parent_post_id IS NOT NULL)),
  CHECK (owned_academy_id IS NULL OR (kind = 'reply' AND owned_academy_id = academy_id))
);
CREATE UNIQUE INDEX ON posts (author_id, academy_id) WHERE kind = 'review';
CREATE INDEX ON posts (academy_id, kind, created_at, id);
CREATE INDEX ON posts (author_id, academy_id);
CREATE INDEX ON posts (parent_post_id, created_at, id) WHERE parent_post_id IS NOT NULL;
CREATE INDEX ON posts (owned_academy_id) WHERE owned_academy_id IS NOT NULL;

-- Derived from the posts that are not hidden, so that a read never counts them.
CREATE TABLE post_counts (
  academy_id uuid PRIMARY KEY REFERENCES academies ON DELETE CASCADE,
  -- The number of reviews with each rating, from 1 to 5.
  rating_counts integer[] NOT NULL CHECK (cardinality(rating_counts) = 5),
  question_count integer NOT NULL
);

CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  UNIQUE (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE post_reports (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL
    CHECK (reason IN ('abuse', 'falseClaim', 'advertising', 'personalData', 'other')),
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  UNIQUE (post_id, reporter_id)
);
CREATE INDEX ON post_reports (reporter_id);
