import type { ComparableAcademy } from "../../state/comparisonActions";
import { Chip } from "../ui/Chip";
import { useCompareToggle } from "./useCompareToggle";

/** Subscribes to its own academy only, so pressing it renders no other card. */
export function CompareToggle({ academy }: { academy: ComparableAcademy }) {
  const { isCompared, props } = useCompareToggle(academy);
  return <Chip isCompact isSelected={isCompared} {...props} />;
}
