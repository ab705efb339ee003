-- Up Migration

-- The due date that the family was last notified of. A postponed invoice is notified again.
ALTER TABLE invoices ADD COLUMN reminded_due_on date;
