import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useIsCompared } from "../../state/comparison";
import {
  addToComparison,
  deselectComparedAcademy,
  type ComparableAcademy,
} from "../../state/comparisonActions";

interface CompareToggleOptions {
  /** Defaults to the representative course. */
  course?: Schemas["Course"] | null;
  onAdded?: () => void;
}

/** The props of a chip or button that adds `academy` to the comparison, or removes it. */
export function useCompareToggle(
  academy: ComparableAcademy,
  { course, onAdded }: CompareToggleOptions = {},
) {
  const { t } = useTranslation();
  const isCompared = useIsCompared(academy.id);
  const props = {
    role: "checkbox",
    "aria-checked": isCompared,
    "aria-label": t("compare.toggleLabel", { name: academy.name }),
    label: t("compare.toggle"),
    icon: isCompared ? "checkmark" : "add",
    onPress() {
      if (isCompared) deselectComparedAcademy(academy.id);
      else if (addToComparison(academy, course)) onAdded?.();
    },
  } as const;
  return { isCompared, props };
}
