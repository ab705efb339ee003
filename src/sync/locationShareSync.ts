import { focusManager, onlineManager } from "@tanstack/react-query";
import { t } from "i18next";
import { hasErrorCode, isTransientError } from "../api/errors";
import { endLocationShare, updateSharedPosition } from "../api/safety";
import type { Schemas } from "../api/types";
import { invalidateQueries } from "../cache/queryClient";
import { OWN_LOCATION_QUERIES } from "../cache/queryNames";
import { findAccessFault, type DeviceLocation, type Position } from "../services/location";
import { isOwnShare, useLocationShareStore, usePositionUpdateStore } from "../state/locationShare";
import { getValidSession, useSessionStore } from "../state/session";

const CHECK_INTERVAL_MS = 15_000;

function getUserId(): string | undefined {
  return getValidSession()?.userId;
}

/** An approximate position is accepted here, since the guardian's map shows its accuracy. */
export async function canReadPosition(location: DeviceLocation): Promise<boolean> {
  return findAccessFault(await location.getAccess(), { allowsApproximate: true }) === null;
}

/** Sends positions to the share that `requestShare` returns. Resolves to whether it returned one. */
export async function startSharing(
  location: DeviceLocation,
  requestShare: () => Promise<Schemas["ActiveLocationShare"] | null>,
): Promise<boolean> {
  const userId = getUserId();
  const share = await requestShare();
  if (!share || userId === undefined || userId !== getUserId()) return false;

  const endsAtMs = Date.now() + share.remainingSeconds * 1000;
  useLocationShareStore.setState({ share: { id: share.id, userId, endsAtMs }, stoppedShare: null });
  await startPositionUpdates(location);
  return true;
}

/** Stops the updates at once, also offline. The server is told as soon as it is reachable. */
export async function stopSharing(location: DeviceLocation): Promise<void> {
  const { share } = useLocationShareStore.getState();
  if (share) {
    useLocationShareStore.setState({
      share: null,
      stoppedShare: { id: share.id, isConfirmed: false },
    });
  }
  usePositionUpdateStore.setState(usePositionUpdateStore.getInitialState());
  await Promise.all([location.stopUpdates(), confirmStoppedShare()]);
}

async function startPositionUpdates(location: DeviceLocation): Promise<void> {
  const { share } = useLocationShareStore.getState();
  if (!share || !(await canReadPosition(location)) || !isOwnShare(share.id)) return;

  const mode = await location.startUpdates({
    title: t("safety.sharing.noticeTitle"),
    body: t("safety.sharing.noticeBody"),
  });
  if (isOwnShare(share.id)) usePositionUpdateStore.setState({ mode });
}

async function confirmStoppedShare(): Promise<void> {
  const { stoppedShare } = useLocationShareStore.getState();
  if (!stoppedShare || stoppedShare.isConfirmed) return;
  try {
    // After a sign-out, revoking the token ends the share.
    if (getUserId() !== undefined) await endLocationShare(stoppedShare.id);
  } catch (error) {
    if (isTransientError(error)) return;
  }
  if (useLocationShareStore.getState().stoppedShare !== stoppedShare) return;
  useLocationShareStore.setState({ stoppedShare: { ...stoppedShare, isConfirmed: true } });
  void invalidateQueries(OWN_LOCATION_QUERIES);
}

/** Returns the stored share, unless it has expired or its account has signed out. */
function findValidShare() {
  const { share } = useLocationShareStore.getState();
  return share && share.userId === getUserId() && share.endsAtMs > Date.now() ? share : null;
}

/** A position that cannot be sent is discarded, never stored or retried. */
async function sendPosition(location: DeviceLocation, { lat, lng, accuracyM }: Position) {
  const share = findValidShare();
  // The background task survives a restart, so it can outlive its share.
  if (!share) return stopSharing(location);
  try {
    await updateSharedPosition(share.id, { lat, lng, accuracyM });
    if (!isOwnShare(share.id)) return;
    usePositionUpdateStore.setState({ lastSentAtMs: Date.now(), hasSendFailed: false });
  } catch (error) {
    if (!isOwnShare(share.id)) return;
    const isShareRefused = !isTransientError(error) && !hasErrorCode(error, "invalidInput");
    if (isShareRefused) await stopSharing(location);
    else usePositionUpdateStore.setState({ hasSendFailed: true });
  }
}

/**
 * Call this before `restoration` settles: a background launch reports a position as soon as the
 * bundle has been evaluated.
 */
export function startLocationShareSync(location: DeviceLocation, restoration: Promise<unknown>) {
  const stateRestored = Promise.allSettled([restoration]);

  async function checkShare(): Promise<void> {
    await stateRestored;
    if (useLocationShareStore.getState().share && !findValidShare()) await stopSharing(location);
    else await confirmStoppedShare();
  }

  async function resumeShare(): Promise<void> {
    await stateRestored;
    await (findValidShare() ? startPositionUpdates(location) : stopSharing(location));
  }

  let checkTimer: ReturnType<typeof setInterval> | undefined;
  const unsubscribeCallbacks = [
    useLocationShareStore.subscribe(({ share, stoppedShare }) => {
      clearInterval(checkTimer);
      if (share || stoppedShare?.isConfirmed === false) {
        checkTimer = setInterval(() => void checkShare(), CHECK_INTERVAL_MS);
      }
    }),
    location.subscribeToUpdates(async (position) => {
      await stateRestored;
      await sendPosition(location, position);
    }),
    useSessionStore.subscribe(() => void checkShare()),
    onlineManager.subscribe(() => void checkShare()),
    focusManager.subscribe((isFocused) => {
      if (isFocused) void resumeShare();
    }),
  ];
  void resumeShare();

  return function stopLocationShareSync() {
    clearInterval(checkTimer);
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}
