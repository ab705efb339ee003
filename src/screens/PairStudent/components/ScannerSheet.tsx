import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { CameraDeniedState } from "../../../components/permissions/CameraDeniedState";
import { Banner } from "../../../components/ui/Banner";
import { RADIUS } from "../../../constants/theme";
import { useDeviceServices } from "../../../services/DeviceServices";
import { isCompleteCode } from "../../../utils/account/singleUseCodes";

interface ScannerSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  hasPermission: boolean;
  onCode: (code: string) => void;
}

export function ScannerSheet({ hasPermission, onCode, ...sheetProps }: ScannerSheetProps) {
  const { t } = useTranslation();

  function acceptCode(code: string) {
    // The camera keeps reporting the code during the closing animation.
    if (!sheetProps.isOpen) return;
    sheetProps.onClose();
    onCode(code);
  }

  return (
    <Sheet title={t("linking.pair.scan")} {...sheetProps}>
      {hasPermission ? <Scanner onCode={acceptCode} /> : <CameraDeniedState />}
    </Sheet>
  );
}

function Scanner({ onCode }: Pick<ScannerSheetProps, "onCode">) {
  const { t } = useTranslation();
  const { qrScanner } = useDeviceServices();
  const [status, setStatus] = useState<"scanning" | "otherCode" | "cameraFailed">("scanning");

  return (
    <>
      <qrScanner.View
        style={styles.preview}
        onScan={(payload) => (isCompleteCode(payload) ? onCode(payload) : setStatus("otherCode"))}
        onError={() => setStatus("cameraFailed")}
      />
      <Banner
        icon="qr-code-outline"
        tone={status === "scanning" ? "primary" : "warning"}
        message={t(`linking.pair.${status}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: "100%", aspectRatio: 1, borderRadius: RADIUS.hero, overflow: "hidden" },
});
