import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/ui/EmptyState";
import { Column } from "../../components/ui/Flex";
import { useKioskStatus } from "../../hooks/api/useKiosks";
import { setKioskSession, type KioskSession } from "../../state/session";
import { EntryPanel } from "./components/EntryPanel";
import { useKioskLayout } from "./useKioskLayout";

export function KioskScreen({ kiosk }: { kiosk: KioskSession }) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useKioskLayout().insets;
  const { academyName, isRevoked } = useKioskStatus(kiosk);
  return (
    <Column
      fill
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {isRevoked ? (
        <EmptyState
          title={t("kiosk.revoked.title")}
          message={t("kiosk.revoked.message")}
          action={{ label: t("kiosk.revoked.action"), onPress: () => setKioskSession(null) }}
        />
      ) : (
        <EntryPanel kiosk={{ ...kiosk, academyName }} />
      )}
    </Column>
  );
}
