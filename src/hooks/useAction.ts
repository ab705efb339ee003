import { useRef, useState } from "react";
import { hideToast, reportError } from "../state/toast";

/** What a control does when pressed. It may return a promise. */
export type Action = () => unknown;

/** Runs `action` one call at a time, and shows its rejection as an error toast until the retry. */
export function useAction(action: Action) {
  const [isRunning, setIsRunning] = useState(false);
  // State updates after the next render, which is too late to stop a double press.
  const isRunningRef = useRef(false);
  const hasFailedRef = useRef(false);

  function reportFailure(error: unknown): void {
    hasFailedRef.current = true;
    reportError(error);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    if (hasFailedRef.current) hideToast();
    hasFailedRef.current = false;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    void result.catch(reportFailure).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
