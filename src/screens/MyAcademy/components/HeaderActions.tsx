import { NotificationBell } from "../../../components/notifications/NotificationBell";
import { Row } from "../../../components/ui/Flex";

export function HeaderActions() {
  return (
    <Row gap="sm">
      <NotificationBell />
    </Row>
  );
}
