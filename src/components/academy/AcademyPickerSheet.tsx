import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { MAX_SEARCH_TEXT_LENGTH } from "../../api/academies";
import type { Schemas } from "../../api/types";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useSearchStore } from "../../state/search";
import type { Region } from "../../utils/directory/regions";
import { SearchField } from "../forms/SearchField";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { RegionChip } from "../regions/RegionChip";
import { Column, Row } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";
import { AcademyPickerResults } from "./AcademyPickerResults";

/** Fills the sheet, so that the input stays still while the number of results changes. */
const WINDOW_HEIGHT_RATIO = 0.85;

interface AcademyPickerSheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "footer"> {
  title?: string;
  onSelect: (academy: Schemas["AcademyCard"]) => unknown;
}

/** Finds an academy by name, and closes when one is chosen. */
export function AcademyPickerSheet({ title, onSelect, ...sheetProps }: AcademyPickerSheetProps) {
  const { t } = useTranslation();

  function selectAcademy(academy: Schemas["AcademyCard"]) {
    sheetProps.onClose();
    return onSelect(academy);
  }

  return (
    <Sheet title={title ?? t("search.picker.title")} {...sheetProps}>
      <AcademyPicker onSelect={selectAcademy} />
    </Sheet>
  );
}

/** Starts in the district that the user last searched. */
function AcademyPicker({ onSelect }: Pick<AcademyPickerSheetProps, "onSelect">) {
  const { t } = useTranslation();
  const { sido, sigungu } = useSearchStore((state) => state.region);
  const [region, setRegion] = useState<Region>({ sido, sigungu });
  const [typedName, setTypedName] = useState("");
  const searchText = useDebouncedValue(typedName.trim());
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  return (
    <Column gap="sm" style={{ minHeight }}>
      <SearchField
        autoFocus
        label={t("search.nameLabel")}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={typedName}
        onChange={setTypedName}
      />
      <Row>
        <RegionChip value={region} onChange={setRegion} />
      </Row>
      {searchText === "" ? (
        <Footnote>{t("search.picker.prompt")}</Footnote>
      ) : (
        <AcademyPickerResults searchQuery={{ ...region, searchText }} onSelect={onSelect} />
      )}
    </Column>
  );
}
