import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FeeItemsSection } from "../../../components/family/FeeItemsSection";
import { FeeTotals } from "../../../components/family/FeeTotals";
import { FormField } from "../../../components/forms/FormField";
import { MonthField } from "../../../components/forms/MonthField";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { TextButton } from "../../../components/ui/TextButton";
import { SUBJECT_TILES } from "../../../constants/domain";
import type { Enrollment } from "../../../types/household";
import type { RootStackParamList } from "../../../types/navigation";
import { formatDate } from "../../../utils/dates";
import { formatEnrollmentPeriod } from "../../../utils/family/enrollmentText";
import { getFeePeriods } from "../../../utils/family/fees";
import { useFeeChangeForm } from "../useFeeChangeForm";

interface FeeChangeFormProps {
  enrollment: Enrollment;
  params: RootStackParamList["FeeChange"];
}

export function FeeChangeForm({ enrollment, params }: FeeChangeFormProps) {
  const { t } = useTranslation();
  const { form, month, isMoving, selectMonth, validateMonth, saveChange, removeChange } =
    useFeeChangeForm(enrollment, params);

  function getHint(): string {
    if (isMoving && params.previousMonth) {
      return t("family.fees.moveHint", { month: formatDate(params.previousMonth, "yearMonth") });
    }
    const nextPeriod = getFeePeriods(enrollment).find((period) => period.month > month);
    return nextPeriod
      ? t("family.fees.changeUntilHint", { month: formatDate(nextPeriod.month, "yearMonth") })
      : t("family.fees.changeHint");
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t("family.fees.change")}
        footer={
          <>
            <FeeTotals />
            <Button label={t("common.save")} onPress={saveChange} />
          </>
        }
      >
        <ScrollContent>
          <Card gap="sm">
            <ListRow
              leading={<IconTile {...SUBJECT_TILES[enrollment.subject]} />}
              title={enrollment.label}
              caption={formatEnrollmentPeriod(enrollment)}
            />
            <FormField control={form.control} name="month" validate={validateMonth}>
              {({ error }) => (
                <MonthField
                  label={t("family.fees.changeMonth")}
                  hint={getHint()}
                  error={error}
                  value={month}
                  onChange={selectMonth}
                />
              )}
            </FormField>
          </Card>
          <FeeItemsSection />
          {!isMoving && enrollment.feeChanges.some((change) => change.month === month) && (
            <TextButton
              icon="trash-outline"
              color="dangerText"
              label={t("family.fees.removeChange")}
              onPress={removeChange}
            />
          )}
        </ScrollContent>
      </StackScreen>
    </FormProvider>
  );
}
