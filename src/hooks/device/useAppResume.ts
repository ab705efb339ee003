import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` whenever the app becomes visible again, such as on return from Settings. */
export function useAppResume(listener: () => unknown): void {
  const handleResume = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") handleResume();
    });
    return () => subscription.remove();
  }, []);
}
