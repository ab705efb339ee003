import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Banner } from "../../../components/ui/Banner";
import { TextButton } from "../../../components/ui/TextButton";
import { setComparedCourse } from "../../../state/comparisonActions";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { formatMoney } from "../../../utils/money";

/** Shows that a compared academy has closed, or that its course has changed. */
export function ColumnNotice({ column }: { column: ComparisonColumn }) {
  const { t } = useTranslation();
  const { academyName: name, change, course } = column;
  if (column.isClosed) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message={t("compare.notices.closed", { name })}
      />
    );
  }
  if (!change) return null;

  const formatPrice = (pricedCourse: Schemas["Course"] | null) =>
    pricedCourse ? formatMoney(pricedCourse.monthlyTotalKRW) : t("search.card.undisclosed");
  const previous = formatPrice(change.previousCourse);
  const current = formatPrice(course);
  const hasPriceChanged = change.previousCourse !== null && previous !== current;

  return (
    <Banner
      icon="pricetag-outline"
      tone="primary"
      message={t("compare.notices.changed", { name })}
      caption={hasPriceChanged ? t("compare.notices.change", { previous, current }) : undefined}
      action={
        <TextButton label={t("common.confirm")} onPress={() => setComparedCourse(column, course)} />
      }
    />
  );
}
