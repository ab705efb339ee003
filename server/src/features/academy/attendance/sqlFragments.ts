import sql from "sql-template-tag";

/** The AttendanceEvent of the row aliased `event`. */
export const EVENT_COLUMNS = sql`
  event.id, event.kind, event.at, event.source, event.distance_m AS "distanceM",
  event.is_corrected AS "isCorrected"`;
