import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/ui/EmptyState";
import { Column } from "../../components/ui/Flex";
import { useKioskStatus } from "../../hooks/api/useKiosks";
import { useAppUpdateStore } from "../../state/appUpdate";
import { setKioskSession, type KioskSession } from "../../state/session";
import { EntryPanel } from "./components/EntryPanel";
import { UpdateNotice } from "./components/UpdateNotice";
import { useKioskLayout } from "./useKioskLayout";

function KioskContent({ kiosk }: { kiosk: KioskSession }) {
  const { t } = useTranslation();
  const { academyName, isRevoked } = useKioskStatus(kiosk);
  const isUpdateRequired = useAppUpdateStore((state) => state.isRequired);

  if (isUpdateRequired) return <UpdateNotice />;
  if (isRevoked) {
    return (
      <EmptyState
        title={t("kiosk.revoked.title")}
        message={t("kiosk.revoked.message")}
        action={{ label: t("kiosk.revoked.action"), onPress: () => setKioskSession(null) }}
      />
    );
  }
  return <EntryPanel kiosk={{ ...kiosk, academyName }} />;
}

export function KioskScreen({ kiosk }: { kiosk: KioskSession }) {
  const { top, right, bottom, left } = useKioskLayout().insets;
  return (
    <Column
      fill
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <KioskContent kiosk={kiosk} />
    </Column>
  );
}
