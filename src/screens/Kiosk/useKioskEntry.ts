import { useEffect, useState } from "react";
import { ApiError } from "../../api/errors";
import { useKioskRequests } from "../../hooks/api/useKiosks";
import { useDeviceServices } from "../../services/DeviceServices";
import type { KioskSession } from "../../state/session";
import { describeCheckIn, describeFailure, type KioskMessage } from "./messages";

export const DIGIT_COUNT = 4;
/** After this time without input, nothing of the previous student stays on screen. */
const IDLE_TIMEOUT_MS = 10_000;

interface EntryState {
  digits: string;
  /** Set while the student confirms the name. */
  givenName: string | null;
  message: KioskMessage | null;
}

const IDLE_STATE: EntryState = { digits: "", givenName: null, message: null };

/** Like useState, but the value falls by 1 each second until it is 0. */
function useSecondsCountdown() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (seconds === 0) return undefined;
    const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);
  return [seconds, setSeconds] as const;
}

/** Returns to IDLE_STATE after IDLE_TIMEOUT_MS without a change, unless a request is running. */
function useEntryState(isBusy: boolean) {
  const [state, setState] = useState(IDLE_STATE);
  useEffect(() => {
    if (isBusy || state === IDLE_STATE) return undefined;
    const timer = setTimeout(() => setState(IDLE_STATE), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, isBusy]);
  return [state, setState] as const;
}

export function useKioskEntry(kiosk: KioskSession) {
  const { haptics } = useDeviceServices();
  const { preview, checkIn } = useKioskRequests(kiosk);
  const isBusy = preview.isPending || checkIn.isPending;
  const [state, setState] = useEntryState(isBusy);
  const [pauseSeconds, setPauseSeconds] = useSecondsCountdown();
  const { digits, givenName } = state;

  function showFailure(error: unknown) {
    haptics.play("error");
    const isPaused = error instanceof ApiError && error.code === "rateLimited";
    if (isPaused) setPauseSeconds(error.retryAfterSeconds);
    setState({ ...IDLE_STATE, message: isPaused ? null : describeFailure(error) });
  }

  function addDigit(digit: string) {
    if (digits.length === DIGIT_COUNT) return;
    const nextDigits = digits + digit;
    haptics.play("selection");
    setState({ ...IDLE_STATE, digits: nextDigits });
    if (nextDigits.length < DIGIT_COUNT) return;
    preview.mutate(Number(nextDigits), {
      onSuccess: (student) => setState({ ...IDLE_STATE, ...student, digits: nextDigits }),
      onError: showFailure,
    });
  }

  function deleteDigit() {
    if (digits.length < DIGIT_COUNT) setState({ ...IDLE_STATE, digits: digits.slice(0, -1) });
  }

  function confirmName() {
    if (givenName === null || isBusy) return;
    checkIn.mutate(Number(digits), {
      onSuccess(result) {
        haptics.play("success");
        setState({ ...IDLE_STATE, message: describeCheckIn(result, givenName) });
      },
      onError: showFailure,
    });
  }

  return {
    ...state,
    isBusy,
    pauseSeconds,
    addDigit,
    deleteDigit,
    confirmName,
    cancelEntry: () => setState(IDLE_STATE),
  };
}
