-- Up Migration

-- weekly_schedules recorded only each student's weekdays. Those days become all-day sessions of one
-- deleted class for each account and weekday, and the real timetable applies from today.
CREATE TEMPORARY TABLE upgrade_day AS SELECT (now() AT TIME ZONE 'Asia/Seoul')::date AS today;

-- An entry that is newer than the last nightly snapshot had its current weekdays since it enrolled.
INSERT INTO weekly_schedules (roster_entry_id, from_date, weekdays)
SELECT entry.id, entry.enrolled_on, array_agg(DISTINCT weekday)
FROM roster_entries AS entry
JOIN roster_classes ON roster_entry_id = entry.id
JOIN timetable_slots USING (class_id)
WHERE NOT EXISTS (SELECT FROM weekly_schedules WHERE roster_entry_id = entry.id)
  AND NOT EXISTS (SELECT FROM roster_status_changes WHERE roster_entry_id = entry.id)
GROUP BY entry.id;

CREATE FUNCTION pg_temp.get_weekday_class_id(account_id uuid, weekday bigint)
RETURNS uuid LANGUAGE sql AS $$ SELECT get_class_session_id(account_id, '2000-01-01', weekday) $$;

CREATE TEMPORARY TABLE weekday_history AS
SELECT account_id, roster_entry_id, weekday, from_date, until_date,
  pg_temp.get_weekday_class_id(account_id, weekday) AS class_id
FROM (
  SELECT roster_entry_id, weekdays, from_date,
    least(today, lead(from_date) OVER (PARTITION BY roster_entry_id ORDER BY from_date)) AS until_date
  FROM weekly_schedules, upgrade_day
) AS schedule
JOIN roster_entries AS entry ON entry.id = roster_entry_id
CROSS JOIN unnest(weekdays) AS weekday
WHERE from_date < until_date;

-- An excuse covered a day, unless the student came. It becomes a mark for each session of that day.
INSERT INTO attendance_marks (roster_entry_id, date, class_session_id, status)
SELECT excuse.roster_entry_id, excuse.date, class_session.id, 'excused'
FROM excused_absences AS excuse
JOIN roster_entries AS entry ON entry.id = excuse.roster_entry_id
CROSS JOIN upgrade_day
CROSS JOIN LATERAL (
  SELECT get_class_session_id(
    pg_temp.get_weekday_class_id(account_id, extract(dow FROM excuse.date)::bigint), excuse.date, 1)
  WHERE excuse.date < today
  UNION
  SELECT get_class_session_id(
    class_id, excuse.date, row_number() OVER (PARTITION BY class_id ORDER BY start_time))
  FROM roster_classes JOIN timetable_slots USING (class_id)
  WHERE excuse.date >= today AND roster_entry_id = entry.id AND weekday = extract(dow FROM excuse.date)
) AS class_session (id)
WHERE NOT EXISTS (
  SELECT FROM attendance_events WHERE roster_entry_id = entry.id AND date = excuse.date AND accepted);

UPDATE timetable_slots SET from_date = today FROM upgrade_day;

INSERT INTO classes (id, account_id, name, deleted_at)
SELECT DISTINCT class_id, account_id, '', now() FROM weekday_history;

INSERT INTO timetable_slots (class_id, weekday, start_time, end_time, is_all_day, from_date, until_date)
SELECT class_id, weekday, '04:00', '23:59', true, min(from_date), max(until_date)
FROM weekday_history GROUP BY class_id, weekday;

INSERT INTO roster_classes (roster_entry_id, class_id, from_date, until_date)
SELECT roster_entry_id, class_id, from_date, until_date FROM weekday_history;

DROP TABLE weekly_schedules, excused_absences, weekday_history, upgrade_day;
DROP FUNCTION pg_temp.get_weekday_class_id;
