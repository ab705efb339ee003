import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FeeItemsSection } from "../../components/family/FeeItemsSection";
import { FeeTotals } from "../../components/family/FeeTotals";
import { ChipField } from "../../components/forms/ChipField";
import { listSubjectOptions } from "../../components/forms/domainOptions";
import { FormField } from "../../components/forms/FormField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import type { ScreenProps } from "../../types/navigation";
import { AcademyField } from "./components/AcademyField";
import { EnrollmentPreview } from "./components/EnrollmentPreview";
import { PeriodSection } from "./components/PeriodSection";
import { TimesSection } from "./components/TimesSection";
import { useEnrollmentForm } from "./useEnrollmentForm";

/** Only a new enrollment has fee fields here. FeeChange edits later fees, from a chosen month. */
export function EnrollmentFormScreen({ route }: ScreenProps<"EnrollmentForm">) {
  const { t } = useTranslation();
  const { form, saveEnrollment } = useEnrollmentForm(route.params);
  const isNew = route.params.enrollmentId === undefined;

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t(isNew ? "family.enrollment.add" : "family.enrollment.edit")}
        footer={
          <>
            <EnrollmentPreview params={route.params} />
            {isNew && <FeeTotals />}
            <Button label={t("common.save")} onPress={saveEnrollment} />
          </>
        }
      >
        <ScrollContent>
          <Card gap="lg">
            <AcademyField canPrefillFees={isNew} />
            <FormField control={form.control} name="subject" isRequired>
              {(field) => (
                <ChipField
                  label={t("family.enrollment.subject")}
                  options={listSubjectOptions()}
                  {...field}
                />
              )}
            </FormField>
          </Card>
          {isNew && <FeeItemsSection />}
          <TimesSection params={route.params} />
          <PeriodSection params={route.params} />
        </ScrollContent>
      </StackScreen>
    </FormProvider>
  );
}
