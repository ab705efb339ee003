-- Up Migration

-- True for an edited draft that was generated before its entry was linked to a different child. Its
-- text and figures describe records that the current family may not read, so it cannot be sent.
ALTER TABLE reports
  ADD COLUMN has_family_changed boolean NOT NULL DEFAULT false,
  ADD CHECK (NOT has_family_changed OR status = 'draft');

-- A draft has no generation time, so this marks each one whose period could hold such records.
UPDATE reports SET has_family_changed = true
FROM roster_entries AS entry
WHERE entry.id = reports.roster_entry_id AND reports.status = 'draft' AND reports.is_edited
  AND (reports.period || '-01')::timestamp AT TIME ZONE 'Asia/Seoul' < entry.family_visible_from;
