import { focusManager, onlineManager } from "@tanstack/react-query";
import { hasErrorCode, isTransientError } from "../api/errors";
import { endLocationShare, updateSharedPosition } from "../api/safety";
import type { Schemas } from "../api/types";
import { invalidateQueries } from "../cache/queryClient";
import { OWN_LOCATION_QUERIES } from "../cache/queryNames";
import {
  POSITION_UPDATE_INTERVAL_MS,
  type DeviceLocation,
  type Position,
} from "../services/location";
import { useAlarmStore } from "../state/alarm";
import {
  findValidShare,
  isOwnShare,
  useLocationShareStore,
  usePositionUpdateStore,
} from "../state/locationShare";
import { getValidSession, useSessionStore } from "../state/session";
import {
  areUpdatesNeeded,
  ensurePositionUpdates,
  followAccessChange,
  isAlarmAwaitingShare,
  startPositionUpdates,
  stopUnneededUpdates,
} from "./positionUpdates";

const CHECK_INTERVAL_MS = 15_000;

function getUserId(): string | undefined {
  return getValidSession()?.userId;
}

/** Does nothing when `userId` signed out during the request that returned the share. */
export function storeShare(userId: string, share: Schemas["ActiveLocationShare"]): void {
  if (userId !== getUserId()) return;
  const endsAtMs = Date.now() + share.remainingSeconds * 1000;
  useLocationShareStore.setState({ share: { id: share.id, userId, endsAtMs }, stoppedShare: null });
}

/** The server dates a position at its arrival, so a held position is sent only while it is recent. */
async function sendHeldPosition(location: DeviceLocation): Promise<void> {
  const { heldPosition } = usePositionUpdateStore.getState();
  usePositionUpdateStore.setState({ heldPosition: null });
  if (heldPosition && Date.now() - heldPosition.readAtMs <= POSITION_UPDATE_INTERVAL_MS) {
    await sendPosition(location, heldPosition.position);
  }
}

export async function startSendingPositions(location: DeviceLocation): Promise<void> {
  if (!findValidShare()) return;
  await Promise.all([ensurePositionUpdates(location), sendHeldPosition(location)]);
}

/** Sends positions to the share that `requestShare` returns. */
export async function startSharing(
  location: DeviceLocation,
  requestShare: () => Promise<Schemas["ActiveLocationShare"]>,
): Promise<void> {
  const userId = getUserId();
  const share = await requestShare();
  if (userId !== undefined) storeShare(userId, share);
  await startSendingPositions(location);
}

/** Stops the updates at once, also offline. The server is notified as soon as it is reachable. */
export async function stopSharing(location: DeviceLocation): Promise<void> {
  const { share } = useLocationShareStore.getState();
  if (share) {
    useLocationShareStore.setState({
      share: null,
      stoppedShare: { id: share.id, isConfirmed: false },
    });
  }
  await Promise.all([stopUnneededUpdates(location), confirmStoppedShare()]);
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

/** A position that cannot be sent is discarded, never stored or retried. */
async function sendPosition(location: DeviceLocation, position: Position) {
  const { lat, lng, accuracyM } = position;
  const share = findValidShare();
  if (isAlarmAwaitingShare()) {
    usePositionUpdateStore.setState({ heldPosition: { position, readAtMs: Date.now() } });
  }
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
export function subscribeToPositions(location: DeviceLocation, restoration: Promise<unknown>) {
  return location.subscribeToUpdates(async (position) => {
    await Promise.allSettled([restoration]);
    await sendPosition(location, position);
  });
}

/** Pauses or resumes a valid share, stops an expired one, or repeats a failed end request. */
function checkShare(location: DeviceLocation): Promise<void> {
  if (findValidShare()) return followAccessChange(location);
  if (useLocationShareStore.getState().share) return stopSharing(location);
  return confirmStoppedShare();
}

/** The timer runs only while there is a share or an unconfirmed stop. */
function startPeriodicCheck(location: DeviceLocation): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function restartTimer(): void {
    const { share, stoppedShare } = useLocationShareStore.getState();
    clearInterval(timer);
    if (share || stoppedShare?.isConfirmed === false) {
      timer = setInterval(() => void checkShare(location), CHECK_INTERVAL_MS);
    }
  }

  restartTimer();
  const unsubscribe = useLocationShareStore.subscribe(restartTimer);
  return function stopPeriodicCheck() {
    clearInterval(timer);
    unsubscribe();
  };
}

function resumeShare(location: DeviceLocation): Promise<void> {
  return areUpdatesNeeded() ? startPositionUpdates(location) : stopSharing(location);
}

/** Keeps the position updates in step with the share and the alarm. Call it after the restoration. */
export function startLocationShareSync(location: DeviceLocation): () => void {
  const unsubscribeCallbacks = [
    startPeriodicCheck(location),
    useSessionStore.subscribe(() => void checkShare(location)),
    onlineManager.subscribe(() => void checkShare(location)),
    focusManager.subscribe((isFocused) => {
      if (isFocused) void resumeShare(location);
    }),
    useAlarmStore.subscribe((state, previousState) => {
      const hasAlarmStarted =
        state.countdownStartedAtMs !== null && previousState.countdownStartedAtMs === null;
      void (hasAlarmStarted ? startPositionUpdates(location) : stopUnneededUpdates(location));
    }),
  ];
  void resumeShare(location);

  return function stopLocationShareSync() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}
