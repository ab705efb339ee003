import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components/ui/Button";
import type { IconTileProps } from "../../../types/icons";
import { Text } from "../../../components/ui/Text";
import { OutcomeLayout } from "./OutcomeLayout";

const TILES_BY_REASON = {
  scanTooFar: { icon: "footsteps", tone: "warning" },
  invalidEntranceCode: { icon: "qr-code", tone: "danger" },
  otherCode: { icon: "qr-code", tone: "warning" },
  notOnRoster: { icon: "people", tone: "danger" },
  offline: { icon: "cloud-offline", tone: "warning" },
  cameraFailed: { icon: "camera", tone: "danger" },
  failed: { icon: "alert-circle", tone: "danger" },
} satisfies Record<string, IconTileProps>;

interface ScanRefusalProps {
  reason: keyof typeof TILES_BY_REASON;
  message: string;
  action: ButtonProps;
}

export function ScanRefusal({ reason, message, action }: ScanRefusalProps) {
  const { t } = useTranslation();
  return (
    <OutcomeLayout
      tile={TILES_BY_REASON[reason]}
      title={t(`attendance.scan.${reason}.title`)}
      details={
        <Text color="textMuted" align="center">
          {message}
        </Text>
      }
    >
      <Button {...action} />
    </OutcomeLayout>
  );
}
