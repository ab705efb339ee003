import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { DisplayHeading } from "../../../components/ui/DisplayHeading";
import { Column } from "../../../components/ui/Flex";
import { Mascot } from "../../../components/ui/Mascot";
import { Text } from "../../../components/ui/Text";
import { useEndKiosk } from "../../../hooks/api/useKiosks";
import { useAction } from "../../../hooks/useAction";
import { showDialog } from "../../../state/dialog";
import type { KioskSession } from "../../../state/session";
import { useKioskLayout } from "../useKioskLayout";

/** Long enough that a student does not end the kiosk by accident. */
const EXIT_PRESS_DURATION_MS = 5000;

export function KioskHeader({ kiosk }: { kiosk: KioskSession }) {
  const { t } = useTranslation();
  const { scale, scaleText } = useKioskLayout();
  const { mutateAsync: endKiosk } = useEndKiosk(kiosk);
  const { runAction: confirmAndEnd } = useAction(async () => {
    const isConfirmed = await showDialog({
      title: t("kiosk.end.title"),
      message: t("kiosk.end.message"),
      confirmLabel: t("kiosk.end.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await endKiosk();
  });

  return (
    <Column align="center" gap="xs">
      <Pressable
        role="img"
        aria-label={t("kiosk.mascot")}
        delayLongPress={EXIT_PRESS_DURATION_MS}
        onLongPress={confirmAndEnd}
      >
        <Mascot size={92 * scale} />
      </Pressable>
      <DisplayHeading align="center" numberOfLines={2} {...scaleText(26)}>
        {kiosk.academyName}
      </DisplayHeading>
      <Text color="textMuted" align="center" {...scaleText(16)}>
        {t("kiosk.prompt")}
      </Text>
    </Column>
  );
}
