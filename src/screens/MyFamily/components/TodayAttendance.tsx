import { Card } from "../../../components/ui/Card";
import { useTodayAttendance } from "../../../hooks/api/useAttendance";
import { useChildSafetyStatuses } from "../../../hooks/api/useChildLocation";
import { listChildStatuses } from "../../../utils/attendance/presence";
import { getSeoulTime } from "../../../utils/dates";
import { ChildStatusRow } from "./ChildStatusRow";

export function TodayAttendance() {
  const { query, childDays = [] } = useTodayAttendance();
  // ChildSafetyCard already has the chip of a child who is sharing or has sounded the alarm.
  const chipChildIds = useChildSafetyStatuses()
    .filter(({ isPaired, shareStatus, alarmAt }) => isPaired && !shareStatus && alarmAt === null)
    .map(({ childId }) => childId);
  // With the current time, cached data would report a child as late who has arrived since.
  const statuses = listChildStatuses(childDays, getSeoulTime(new Date(query.dataUpdatedAt)));
  if (statuses.length === 0) return null;

  return (
    <Card variant="list">
      {statuses.map((status) => (
        <ChildStatusRow
          key={status.day.childId}
          hasLocationChip={chipChildIds.includes(status.day.childId)}
          {...status}
        />
      ))}
    </Card>
  );
}
