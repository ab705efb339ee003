import { EmptyState } from "../ui/EmptyState";
import { useLocationFaultContent, type LocationFaultProps } from "./useLocationFaultContent";

/** Replaces the content of a screen that requires a position. */
export function LocationFaultState(props: LocationFaultProps) {
  return <EmptyState {...useLocationFaultContent(props)} />;
}
