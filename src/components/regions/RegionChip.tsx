import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/useAction";
import { useSheet } from "../../hooks/useSheet";
import { formatRegion, formatRegionName, type Region } from "../../utils/directory/regions";
import { Chip } from "../ui/Chip";
import { RegionSheet } from "./RegionSheet";

interface RegionChipProps {
  value: Region;
  onChange: (region: Region) => void;
  /** Shows "near me" in place of `value`. */
  isNearby?: boolean;
  onSelectNearby?: Action;
}

export function RegionChip({ value, onChange, isNearby, onSelectNearby }: RegionChipProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Chip
        icon={isNearby ? "navigate-outline" : "location-outline"}
        trailingIcon="chevron-down"
        label={isNearby ? t("search.nearby") : formatRegionName(value)}
        aria-label={t("search.regionLabel", {
          region: isNearby ? t("search.nearby") : formatRegion(value),
        })}
        onPress={sheet.open}
      />
      <RegionSheet
        {...sheet.props}
        value={value}
        onChange={onChange}
        onSelectNearby={onSelectNearby}
      />
    </>
  );
}
