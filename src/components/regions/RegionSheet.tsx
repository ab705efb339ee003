import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useRegionBounds } from "../../hooks/api/useRegions";
import type { Action } from "../../hooks/useAction";
import { formatSido, type Region } from "../../utils/directory/regions";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";
import { Column } from "../ui/Flex";
import { RegionGrid } from "./RegionGrid";
import { RegionSteps } from "./RegionSteps";

interface RegionSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  title?: string;
  value: Region;
  /** `sigungu` is empty for a neighborhood of 세종특별자치시. */
  onChange: (region: Region) => unknown;
  /** Removes the choice of a whole district, province or the country. */
  isDongRequired?: boolean;
  /** Adds the choice of searching around the phone. */
  onSelectNearby?: Action;
}

/** Narrows from province to district to neighborhood, and closes when a region is chosen. */
export function RegionSheet({
  isOpen,
  onClose,
  title,
  value,
  onChange,
  isDongRequired,
  onSelectNearby,
}: RegionSheetProps) {
  const { t } = useTranslation();
  const [browsedParent, setBrowsedParent] = useState<Region | null>(null);
  const parent = browsedParent ?? { sido: value.sido, sigungu: value.sigungu || undefined };
  const parentName = parent.sigungu ?? (parent.sido && formatSido(parent.sido));
  // The map needs the bounds of the choice. The grid loads its own; this loads the whole area's.
  useRegionBounds(isOpen && !isDongRequired ? parent : {});

  function closeSheet() {
    setBrowsedParent(null);
    onClose();
  }

  function selectRegion(region: Region) {
    closeSheet();
    return onChange(region);
  }

  function selectNearby() {
    closeSheet();
    return onSelectNearby?.();
  }

  function selectOption({ sido, sigungu, dong }: Schemas["Region"]) {
    const district = { sido, sigungu: sigungu ?? undefined };
    if (dong !== null) return selectRegion({ ...district, dong });
    setBrowsedParent(district);
    return undefined;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title ?? t("regions.title")}
      action={
        onSelectNearby && { icon: "navigate", label: t("search.nearby"), onPress: selectNearby }
      }
      footer={
        !isDongRequired && (
          <Button
            label={
              parentName
                ? t("regions.wholeArea", { area: parentName })
                : t("search.empty.searchNationwide")
            }
            onPress={() => selectRegion(parent)}
          />
        )
      }
    >
      <Column gap="sm">
        <RegionSteps parent={parent} onChange={setBrowsedParent} />
        <RegionGrid key={parentName} parent={parent} value={value} onSelect={selectOption} />
      </Column>
    </Sheet>
  );
}
