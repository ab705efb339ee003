import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { TextButton } from "../../../components/ui/TextButton";
import { useSheet } from "../../../hooks/useSheet";

const SORT_ORDERS: Schemas["AcademySort"][] = [
  "relevance",
  "tuition",
  "rating",
  "distance",
  "name",
];

interface SortButtonProps {
  sort: Schemas["AcademySort"];
  isLocating: boolean;
  onSelect: (sort: Schemas["AcademySort"]) => Promise<void>;
}

export function SortButton({ sort, isLocating, onSelect }: SortButtonProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const label = isLocating ? t("map.search.locating") : t(`search.sort.${sort}`);
  return (
    <>
      <TextButton
        icon="swap-vertical"
        label={label}
        aria-label={t("search.sortLabel", { sort: label })}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t("search.sortTitle")}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`search.sort.${value}`) }))}
        value={sort}
        onChange={onSelect}
      />
    </>
  );
}
