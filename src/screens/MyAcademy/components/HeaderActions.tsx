import { NotificationBell } from "../../../components/notifications/NotificationBell";
import { Row } from "../../../components/ui/Flex";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { EntranceCodeButton } from "./EntranceCodeButton";

export function HeaderActions() {
  const { hasPermission } = useCurrentAcademy();
  return (
    <Row gap="sm">
      <NotificationBell />
      {hasPermission("editListing") && <EntranceCodeButton />}
    </Row>
  );
}
