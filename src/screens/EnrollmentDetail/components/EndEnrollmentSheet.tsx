import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MonthField } from "../../../components/forms/MonthField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import type { Enrollment } from "../../../types/household";
import { getSeoulMonth } from "../../../utils/dates";
import { validateEndMonth } from "../../../utils/family/enrollmentForms";
import { clampMonth } from "../../../utils/family/fees";

interface EndEnrollmentSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  enrollment: Enrollment;
  onConfirm: (endMonth: string) => void;
}

export function EndEnrollmentSheet({
  enrollment,
  onConfirm,
  ...sheetProps
}: EndEnrollmentSheetProps) {
  const { t } = useTranslation();
  const [endMonth, setEndMonth] = useState(() => clampMonth(enrollment, getSeoulMonth()));
  const error = validateEndMonth(endMonth, enrollment);

  return (
    <Sheet
      title={t("family.enrollment.end")}
      footer={
        <Button
          label={t("common.save")}
          disabled={error !== undefined}
          onPress={() => onConfirm(endMonth)}
        />
      }
      {...sheetProps}
    >
      <MonthField
        label={t("family.enrollment.endMonth")}
        hint={t("family.enrollment.endHint")}
        error={error}
        value={endMonth}
        onChange={setEndMonth}
      />
    </Sheet>
  );
}
