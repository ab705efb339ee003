import { useNavigation } from "@react-navigation/native";
import { CalendarLinkRow } from "../../../components/attendance/CalendarLinkRow";
import { ChildLocationRow } from "../../../components/safety/ChildLocationRow";
import { Card } from "../../../components/ui/Card";
import { useRosterLinks } from "../../../hooks/api/useRosterLinks";
import type { ShareStatus } from "../../../utils/childLocation";

interface ChildActivityCardProps {
  childId: string;
  isPaired: boolean;
  shareStatus: ShareStatus | null;
}

/** Links to the live map of a paired child, and to the attendance at linked academies. */
export function ChildActivityCard({ childId, isPaired, shareStatus }: ChildActivityCardProps) {
  const navigation = useNavigation();
  const hasLinkedAcademy = useRosterLinks().data?.items.some((link) => link.childId === childId);
  if (!isPaired && !hasLinkedAcademy) return null;

  return (
    <Card variant="list">
      {isPaired && <ChildLocationRow childId={childId} shareStatus={shareStatus} />}
      {hasLinkedAcademy && (
        <CalendarLinkRow onPress={() => navigation.navigate("ChildAttendance", { childId })} />
      )}
    </Card>
  );
}
