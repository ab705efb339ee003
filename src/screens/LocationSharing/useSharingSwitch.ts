import { useEffect, useEffectEvent, useState } from "react";
import { hasErrorCode } from "../../api/errors";
import {
  useGiveLocationConsent,
  useLocationSharingStatus,
  useStartSharing,
  useStopSharing,
} from "../../hooks/api/useLocationSharing";
import { useAppResume } from "../../hooks/device/useAppResume";
import { useSheet } from "../../hooks/useSheet";
import { useDeviceServices } from "../../services/DeviceServices";
import { findAccessFault, type LocationAccessFault } from "../../services/location";
import { useOwnShare, usePositionUpdateStore } from "../../state/locationShare";

/** Turning sharing on takes the student's consent, then the permission, then a share. */
export function useSharingSwitch() {
  const { location } = useDeviceServices();
  const status = useLocationSharingStatus().data;
  const isSharing = useOwnShare() !== null;
  const isPaused = usePositionUpdateStore((state) => state.isPaused);
  const consentSheet = useSheet();
  const consent = useGiveLocationConsent();
  const start = useStartSharing();
  const stop = useStopSharing();
  const [fault, setFault] = useState<LocationAccessFault | null>(null);

  function refreshFault(): void {
    if (fault || isSharing)
      void location.getAccess().then((access) => setFault(findAccessFault(access)));
  }
  const handleAccessChange = useEffectEvent(refreshFault);
  useEffect(() => handleAccessChange(), [isPaused]);
  useAppResume(refreshFault);

  async function requestAccessAndStart(): Promise<void> {
    const accessFault = findAccessFault(await location.requestAccess());
    setFault(accessFault);
    if (accessFault) return;
    try {
      await start.mutateAsync();
    } catch (error) {
      if (!hasErrorCode(error, "locationConsentRequired")) throw error;
      consentSheet.open();
    }
  }

  async function setSharing(isOn: boolean): Promise<void> {
    if (!isOn) await stop.mutateAsync();
    else if (status?.consentedAt === null) consentSheet.open();
    else await requestAccessAndStart();
  }

  async function consentAndStart(): Promise<void> {
    await consent.mutateAsync();
    consentSheet.close();
    await requestAccessAndStart();
  }

  return {
    fault,
    isStarting: start.isPending,
    isStopping: stop.isPending,
    setSharing,
    consentSheetProps: { ...consentSheet.props, onConsent: consentAndStart },
  };
}
