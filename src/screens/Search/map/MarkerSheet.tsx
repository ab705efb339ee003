import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { sumBy } from "../../../utils/collections";
import type { SearchCriteria } from "../../../utils/directory/searchCriteria";
import { formatNumber } from "../../../utils/money";
import { getMarkerId } from "./createMapMarker";
import { MarkerAcademies } from "./MarkerAcademies";

interface MarkerSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  markers: Schemas["Marker"][];
  criteria: SearchCriteria;
}

/** Lists the academies of `markers`. It hides behind a detail screen and returns afterwards. */
export function MarkerSheet({ markers, criteria, isOpen, onClose }: MarkerSheetProps) {
  const { t } = useTranslation();
  const amount = formatNumber(sumBy(markers, (marker) => marker.academyCount));
  const dong = markers.find((marker) => marker.kind === "dong")?.dong;
  const title = dong
    ? t("map.search.dongTitle", { dong, amount })
    : t("map.search.buildingTitle", { amount });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Column gap="md">
        {dong !== undefined && <Footnote>{t("map.search.dongNote")}</Footnote>}
        {markers.map((marker) => (
          <MarkerAcademies key={getMarkerId(marker)} marker={marker} criteria={criteria} />
        ))}
      </Column>
    </Sheet>
  );
}
