import { useTranslation } from "react-i18next";
import { getErrorMessage, hasErrorCode } from "../../../api/errors";
import { CameraDeniedState } from "../../../components/permissions/CameraDeniedState";
import { LocationFaultState } from "../../../components/permissions/LocationFaultState";
import type { ScanState } from "../useEntranceScan";
import { ScanHint } from "./ScanHint";
import { ScanRefusal } from "./ScanRefusal";
import { ScanResult } from "./ScanResult";

const REFUSAL_CODES = ["scanTooFar", "invalidEntranceCode", "notOnRoster"] as const;

interface ScanPanelContentProps {
  state: ScanState;
  onRetry: () => void;
  onClose: () => void;
}

export function ScanPanelContent({ state, onRetry, onClose }: ScanPanelContentProps) {
  const { t } = useTranslation();
  const retryAction = { label: t("attendance.scan.retry"), onPress: onRetry };
  const closeAction = { label: t("common.confirm"), onPress: onClose };

  switch (state.status) {
    case "scanning":
    case "checking":
      return <ScanHint status={state.status} />;
    case "recorded":
      return <ScanResult result={state.result} onClose={onClose} />;
    case "cameraDenied":
      return <CameraDeniedState />;
    case "locationFault":
      return <LocationFaultState fault={state.fault} onRetry={onRetry} />;
    case "offline":
    case "otherCode":
    case "cameraFailed":
      return (
        <ScanRefusal
          reason={state.status}
          message={t(`attendance.scan.${state.status}.message`)}
          action={state.status === "offline" ? closeAction : retryAction}
        />
      );
    case "refused": {
      const reason = REFUSAL_CODES.find((code) => hasErrorCode(state.error, code)) ?? "failed";
      return (
        <ScanRefusal
          reason={reason}
          message={getErrorMessage(state.error)}
          action={reason === "notOnRoster" ? closeAction : retryAction}
        />
      );
    }
  }
}
