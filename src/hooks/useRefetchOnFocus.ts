import { useNavigation } from "@react-navigation/native";
import type { RefetchOptions } from "@tanstack/react-query";
import { useEffect } from "react";

/** For a list whose counts other people change while a screen above it is open. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => Promise<unknown>): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
