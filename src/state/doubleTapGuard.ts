const GUARD_DURATION_MS = 500;
/** About half of the smallest control, so that a tap on its neighbor is accepted. */
const GUARD_RADIUS = 24;
/** A write that starts later than this after a tap, such as a sync, was not caused by the tap. */
const ATTRIBUTION_TIMEOUT_MS = 100;

export interface Tap {
  x: number;
  y: number;
  /** The time of the touch, which precedes its handling while the JavaScript thread is busy. */
  timestampMs: number;
}

let currentTap: Tap | null = null;
let guardedTap: Tap | null = null;
/** The time of `guardedTap`, or of its latest repetition. */
let lastTimestampMs = 0;

function isRepetition(tap: Tap, previousTap: Tap): boolean {
  return (
    tap.timestampMs - previousTap.timestampMs < GUARD_DURATION_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= GUARD_RADIUS
  );
}

/** Returns false for a tap that repeats the guarded one. Each repetition extends the guard. */
export function acceptTap(tap: Tap): boolean {
  if (guardedTap && isRepetition(tap, { ...guardedTap, timestampMs: lastTimestampMs })) {
    lastTimestampMs = tap.timestampMs;
    return false;
  }
  currentTap = tap;
  setTimeout(() => {
    if (currentTap === tap) currentTap = null;
  }, ATTRIBUTION_TIMEOUT_MS);
  return true;
}

/**
 * An emergency call neither arms nor extends the guard, so repeated taps cannot block it. Only the
 * second half of a double tap on another control is rejected: it would silence a starting siren.
 */
export function acceptEmergencyTap(tap: Tap): boolean {
  return !guardedTap || !isRepetition(tap, guardedTap);
}

/**
 * Ignores repetitions of the tap that is being handled, whichever control receives them. The HTTP
 * client, the edit queue and the overlays call this, so a screen that writes does not have to.
 */
export function guardCurrentTap(): void {
  if (!currentTap) return;
  guardedTap = currentTap;
  lastTimestampMs = currentTap.timestampMs;
}
