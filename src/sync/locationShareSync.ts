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

/** Stops the updates at once, also offline. The server is told as soon as it is reachable. */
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
export function startLocationShareSync(location: DeviceLocation, restoration: Promise<unknown>) {
  const stateRestored = Promise.allSettled([restoration]);

  async function checkShare(): Promise<void> {
    await stateRestored;
    if (findValidShare()) await followAccessChange(location);
    else if (useLocationShareStore.getState().share) await stopSharing(location);
    else await confirmStoppedShare();
  }

  async function resumeShare(): Promise<void> {
    await stateRestored;
    await (areUpdatesNeeded() ? startPositionUpdates(location) : stopSharing(location));
  }

  async function followAlarm(hasAlarmStarted: boolean): Promise<void> {
    await stateRestored;
    await (hasAlarmStarted ? startPositionUpdates(location) : stopUnneededUpdates(location));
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
    useAlarmStore.subscribe(({ countdownStartedAtMs }, previousState) => {
      void followAlarm(
        countdownStartedAtMs !== null && previousState.countdownStartedAtMs === null,
      );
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
