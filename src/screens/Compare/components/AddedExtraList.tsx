import { useTranslation } from "react-i18next";
import { Column } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { updateComparisonEntry, type ComparisonEntry } from "../../../state/comparison";
import { formatExtraLabel } from "../../../utils/directory/courses";
import { formatMoney } from "../../../utils/money";

export function AddedExtraList({ entry: { academyId, addedExtras } }: { entry: ComparisonEntry }) {
  const { t } = useTranslation();

  function removeExtra(removedIndex: number) {
    updateComparisonEntry(academyId, {
      addedExtras: addedExtras.filter((_, index) => index !== removedIndex),
    });
  }

  return (
    <Column>
      {addedExtras.map((extra, index) => {
        const label = formatExtraLabel(extra.label);
        return (
          <ListRow
            key={index}
            leading={<IconTile icon="pricetag" tone="accent" />}
            title={label}
            caption={formatMoney(extra.amountKRW)}
            trailing={
              <IconButton
                icon="trash-outline"
                color="dangerText"
                label={t("compare.extras.remove", { label })}
                onPress={() => removeExtra(index)}
              />
            }
          />
        );
      })}
    </Column>
  );
}
