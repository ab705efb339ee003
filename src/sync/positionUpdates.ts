import { t } from "i18next";
import { pauseLocationShare } from "../api/safety";
import { findAccessFault, type DeviceLocation } from "../services/location";
import { useAlarmStore } from "../state/alarm";
import {
  findValidShare,
  useLocationShareStore,
  usePositionUpdateStore,
} from "../state/locationShare";
import { getValidSession } from "../state/session";
import { isAlertPending, shouldRequestShare } from "../utils/alarmAlert";

/** An approximate position is accepted here, since the guardian's map shows its accuracy. */
export async function canReadPosition(location: DeviceLocation): Promise<boolean> {
  return findAccessFault(await location.getAccess(), { allowsApproximate: true }) === null;
}

/**
 * Neither platform starts updates for an app in the background, so they start with the alarm of a
 * student who has consented, before the server has returned its share.
 */
export function isAlarmAwaitingShare(): boolean {
  if (useLocationShareStore.getState().consentUserId !== getValidSession()?.userId) return false;
  const { countdownStartedAtMs, alert } = useAlarmStore.getState();
  if (countdownStartedAtMs !== null) return true;
  return alert !== null && isAlertPending(alert) && shouldRequestShare(alert, Date.now());
}

export function areUpdatesNeeded(): boolean {
  return findValidShare() !== null || isAlarmAwaitingShare();
}

/** Resolves to whether the phone has location access, and notifies the server if it has none. */
async function checkAccess(location: DeviceLocation): Promise<boolean> {
  const hasAccess = await canReadPosition(location);
  usePositionUpdateStore.setState({ isPaused: !hasAccess });
  const share = findValidShare();
  // The next check repeats a failed request.
  if (share && !hasAccess) await pauseLocationShare(share.id).catch(() => undefined);
  return hasAccess;
}

export async function startPositionUpdates(location: DeviceLocation): Promise<void> {
  if (!(await checkAccess(location)) || !areUpdatesNeeded()) return;

  const mode = await location.startUpdates({
    title: t("safety.sharing.noticeTitle"),
    body: t("safety.sharing.noticeBody"),
  });
  if (areUpdatesNeeded()) usePositionUpdateStore.setState({ mode });
}

/** Leaves background updates running, since a locked phone could not start them again. */
export async function ensurePositionUpdates(location: DeviceLocation): Promise<void> {
  if (usePositionUpdateStore.getState().mode !== "background") await startPositionUpdates(location);
}

/** Pauses or resumes a share after the student changes the phone's location settings. */
export async function followAccessChange(location: DeviceLocation): Promise<void> {
  const wasPaused = usePositionUpdateStore.getState().isPaused;
  if ((await checkAccess(location)) && wasPaused) await ensurePositionUpdates(location);
}

export async function stopUnneededUpdates(location: DeviceLocation): Promise<void> {
  if (areUpdatesNeeded()) return;
  usePositionUpdateStore.setState(usePositionUpdateStore.getInitialState());
  await location.stopUpdates();
}
