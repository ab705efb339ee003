-- Up Migration

-- A director can add a listing of any type, not only a study room.
ALTER TABLE verifications RENAME study_room TO new_listing;
UPDATE verifications SET new_listing = new_listing || '{"type": "studyRoom"}'
WHERE new_listing IS NOT NULL;
