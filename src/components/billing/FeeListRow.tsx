import { useTranslation } from "react-i18next";
import { AmountListRow } from "../money/AmountListRow";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { Tag } from "../ui/Tag";

type FeeListRowProps = Omit<ListRowProps, "trailing"> & { amountKRW: number | null };

/** An AmountListRow whose amount may be unknown. */
export function FeeListRow({ amountKRW, ...props }: FeeListRowProps) {
  const { t } = useTranslation();
  if (amountKRW !== null) return <AmountListRow amountKRW={amountKRW} {...props} />;
  return <ListRow trailing={<Tag label={t("billing.noAmount")} />} {...props} />;
}
