-- Up Migration

-- Every link that a roster entry has had, in the order of id. roster_entries.child_id is the child
-- of the link that has not ended.
CREATE TABLE roster_links (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  roster_entry_id uuid NOT NULL REFERENCES roster_entries ON DELETE CASCADE,
  child_id uuid REFERENCES children ON DELETE SET NULL,
  -- The child's primary guardian at linked_at. It identifies the family of a deleted child.
  parent_id uuid REFERENCES users ON DELETE SET NULL,
  linked_at timestamptz NOT NULL,
  unlinked_at timestamptz,
  -- The family reads the entry's records from this instant, or all of them when it is NULL.
  readable_from timestamptz
);
CREATE INDEX ON roster_links (roster_entry_id, id) INCLUDE (readable_from);
CREATE INDEX ON roster_links (child_id) WHERE child_id IS NOT NULL;
CREATE INDEX ON roster_links (parent_id) WHERE parent_id IS NOT NULL;

-- Only an entry's latest link was stored, and without its end. It keeps the limit that it had.
INSERT INTO roster_links (roster_entry_id, child_id, parent_id, linked_at, unlinked_at, readable_from)
SELECT entry.id, child.id, child.parent_id, coalesce(entry.last_linked_at, entry.created_at),
  CASE WHEN entry.child_id IS NULL THEN now() END, nullif(entry.family_visible_from, '-infinity')
FROM roster_entries AS entry
LEFT JOIN children AS child ON child.id = coalesce(entry.child_id, entry.last_linked_child_id)
WHERE entry.last_linked_at IS NOT NULL OR entry.child_id IS NOT NULL;

ALTER TABLE roster_entries
  DROP COLUMN last_linked_child_id, DROP COLUMN last_linked_at, DROP COLUMN family_visible_from;
