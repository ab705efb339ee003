import { useEffect, useState } from "react";
import { hasErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import { useRecordScan } from "../../hooks/api/useAttendance";
import { useCurrentPosition } from "../../hooks/device/useCurrentPosition";
import { useDevicePermission } from "../../hooks/device/useDevicePermission";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { useDeviceServices } from "../../services/DeviceServices";
import { findAccessFault, type LocationFault } from "../../services/location";
import { reportError } from "../../state/toast";
import { parseEntranceCode } from "../../utils/attendance/entranceCode";

export type ScanState =
  | { status: "scanning" | "checking" | "otherCode" | "offline" | "cameraDenied" | "cameraFailed" }
  | { status: "locationFault"; fault: LocationFault }
  | { status: "refused"; error: unknown }
  | { status: "recorded"; result: Schemas["ScanResult"] };

function convertErrorToState(error: unknown): ScanState {
  if (hasErrorCode(error, "scanAccuracyPoor"))
    return { status: "locationFault", fault: "poorAccuracy" };
  if (hasErrorCode(error, "scanPositionMocked"))
    return { status: "locationFault", fault: "mocked" };
  return { status: "refused", error };
}

/** Requests the camera and then the location on mount, and takes a scanned code to its result. */
export function useEntranceScan() {
  const { haptics, location } = useDeviceServices();
  const { status: cameraPermission, requestPermission } = useDevicePermission("qrScanner");
  const { requestPosition, fault, setFault } = useCurrentPosition();
  const isOnline = useIsOnline();
  const recordScan = useRecordScan();
  const [attempt, setAttempt] = useState<ScanState | null>(null);

  useEffect(() => {
    async function requestPermissions() {
      if ((await requestPermission()) !== "granted") return;
      setFault(findAccessFault(await location.requestAccess()));
    }
    requestPermissions().catch(reportError);
  }, [requestPermission, location, setFault]);

  /** Resolves to null when the position is unavailable, which sets `fault`. */
  async function checkPayload(payload: string): Promise<ScanState | null> {
    const code = parseEntranceCode(payload);
    if (!code) return { status: "otherCode" };
    const position = await requestPosition();
    if (!position) return null;
    return { status: "recorded", result: await recordScan.mutateAsync({ ...code, ...position }) };
  }

  function getState(): ScanState {
    if (attempt) return attempt;
    if (!isOnline) return { status: "offline" };
    if (cameraPermission === "denied") return { status: "cameraDenied" };
    return fault ? { status: "locationFault", fault } : { status: "scanning" };
  }
  const state = getState();

  async function submitPayload(payload: string) {
    // The camera keeps reporting the code while the first report is checked.
    if (state.status !== "scanning") return;
    setAttempt({ status: "checking" });
    const outcome = await checkPayload(payload).catch(convertErrorToState);
    haptics.play(outcome?.status === "recorded" ? "success" : "error");
    setAttempt(outcome);
  }

  function resetScan() {
    setAttempt(null);
    setFault(null);
  }

  return {
    state,
    hasCameraPermission: cameraPermission === "granted",
    submitPayload,
    resetScan,
    reportCameraFailure: () => setAttempt({ status: "cameraFailed" }),
  };
}
