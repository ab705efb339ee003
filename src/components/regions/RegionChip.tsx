import { useTranslation } from "react-i18next";
import { useSheet } from "../../hooks/useSheet";
import { formatRegion, type Region } from "../../utils/directory/regions";
import { Chip } from "../ui/Chip";
import { RegionSheet } from "./RegionSheet";

interface RegionChipProps {
  value: Region;
  onChange: (region: Region) => void;
}

export function RegionChip({ value, onChange }: RegionChipProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Chip
        icon="location-outline"
        trailingIcon="chevron-down"
        label={formatRegion(value, " · ")}
        aria-label={t("search.regionLabel", { region: formatRegion(value) })}
        onPress={sheet.open}
      />
      <RegionSheet {...sheet.props} value={value} onChange={onChange} />
    </>
  );
}
