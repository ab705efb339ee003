import { useTodayAttendance } from "../../../hooks/useAttendance";
import { listChildStatuses } from "../../../utils/attendance/presence";
import { getSeoulTime } from "../../../utils/dates";
import { ChildStatusCard } from "./ChildStatusCard";

export function TodayAttendance() {
  const { query, childDays = [] } = useTodayAttendance();
  // With the current time, cached data would report a child as late who has arrived since.
  const fetchTime = getSeoulTime(new Date(query.dataUpdatedAt));

  return listChildStatuses(childDays, fetchTime).map((status) => (
    <ChildStatusCard key={status.day.childId} {...status} />
  ));
}
