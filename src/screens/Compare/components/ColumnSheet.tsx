import { useTranslation } from "react-i18next";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Text } from "../../../components/ui/Text";
import type { Action } from "../../../hooks/useAction";
import type { ComparisonColumn } from "../../../utils/comparison/columns";
import { joinParts } from "../../../utils/joinParts";

export interface ColumnSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  column: ComparisonColumn;
}

interface FormProps extends Pick<SheetProps, "title" | "isDirty" | "children"> {
  onSave: Action;
  /** Given when there are entered values to remove. */
  onReset?: () => void;
}

/** A form for values that the user enters for one column. */
export function ColumnSheet({
  column,
  onSave,
  onReset,
  children,
  ...sheetProps
}: ColumnSheetProps & FormProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      action={onReset && { label: t("compare.reset"), onPress: onReset }}
      footer={<Button label={t("common.save")} onPress={onSave} />}
    >
      <Text variant="secondary" color="textMuted">
        {joinParts([column.academyName, column.course?.name])}
      </Text>
      {children}
    </Sheet>
  );
}
