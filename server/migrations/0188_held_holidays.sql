-- Up Migration

-- Version 1.1 did not close public holidays. A day on which a scheduled student came stays open, so
-- that its visits and excuses still count. The row has no effect on a day that is no holiday.
INSERT INTO opened_holidays (account_id, date)
SELECT DISTINCT event.account_id, event.date
FROM attendance_events AS event
JOIN roster_classes AS membership USING (roster_entry_id)
JOIN timetable_slots AS slot USING (class_id)
WHERE event.accepted AND slot.is_all_day AND slot.weekday = extract(dow FROM event.date)
  AND membership.from_date <= event.date AND membership.until_date > event.date
ON CONFLICT DO NOTHING;
