-- Up Migration

-- Set when the teaching period was lengthened or shortened to adjoin another month's invoice: the
-- number of days that one monthly fee covers.
ALTER TABLE invoices ADD regular_day_count smallint CHECK (regular_day_count > 0);
