import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/useAction";
import { useDeviceServices } from "../../services/DeviceServices";
import type { LocationFault } from "../../services/location";

export interface LocationFaultProps {
  fault: LocationFault;
  /** Offered for the faults that Settings cannot resolve. */
  onRetry: Action;
}

export function useLocationFaultContent({ fault, onRetry }: LocationFaultProps) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const settingsActions: Partial<Record<LocationFault, Action>> = {
    permissionDenied: systemApps.openSettings,
    approximatePermission: systemApps.openSettings,
    servicesOff: systemApps.openLocationSettings,
  };
  const openSettings = settingsActions[fault];
  return {
    title: t(`permissions.location.${fault}.title`),
    message: t(`permissions.location.${fault}.message`),
    action: openSettings
      ? { label: t("common.openSettings"), onPress: openSettings }
      : { label: t("common.tryAgain"), onPress: onRetry },
  };
}
