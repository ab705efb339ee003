-- Up Migration

-- A child has one phone: the one that signed in last.
DELETE FROM sessions AS earlier
USING children, sessions AS later
WHERE earlier.user_id = children.linked_student_user_id AND later.user_id = earlier.user_id
  AND (later.created_at, later.id) > (earlier.created_at, earlier.id);

-- Only the primary guardian invites.
DELETE FROM link_codes USING children
WHERE children.id = link_codes.child_id AND link_codes.kind = 'guardianInvite'
  AND link_codes.issued_by_user_id <> children.parent_id;
