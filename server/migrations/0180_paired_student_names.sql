-- Up Migration

-- Renaming a child used to leave the old name on their phone. A student who signs in by mail chose
-- their own name, and keeps it.
UPDATE users SET display_name = children.name
FROM children
WHERE children.linked_student_user_id = users.id AND users.email IS NULL;
