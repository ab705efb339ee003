import sql from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";

/** The AttendanceEvent of the row aliased `event`. */
export const EVENT_COLUMNS = sql`
  event.id, event.kind, ${formatInstantColumn(sql`event.at`)} AS at, event.source,
  event.distance_m AS "distanceM", event.is_corrected AS "isCorrected"`;
