import { NotificationBell } from "../../../components/notifications/NotificationBell";
import { Row } from "../../../components/ui/Flex";
import { EntranceCodeButton } from "./EntranceCodeButton";

export function HeaderActions() {
  return (
    <Row gap="sm">
      <NotificationBell />
      <EntranceCodeButton />
    </Row>
  );
}
