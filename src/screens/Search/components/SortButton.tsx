import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { TextButton } from "../../../components/ui/TextButton";
import { useSheet } from "../../../hooks/useSheet";
import { updateSearch, useSearchStore } from "../../../state/search";

const SORT_ORDERS: Schemas["AcademySort"][] = ["name", "tuition", "rating"];

export function SortButton() {
  const { t } = useTranslation();
  const sort = useSearchStore((state) => state.sort);
  const sheet = useSheet();
  const label = t(`search.sort.${sort}`);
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
        onChange={(value) => updateSearch({ sort: value })}
      />
    </>
  );
}
