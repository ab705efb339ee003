import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormField } from "../../../components/forms/FormField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { TextField } from "../../../components/forms/TextField";
import { validateHours } from "../../../components/forms/validators";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { Column, Row } from "../../../components/ui/Flex";
import {
  calculateHourlyRate,
  calculateMonthlyFee,
  type CourseValues,
} from "../../../utils/listing/courseForm";
import { validateHourlyRate, validateMonthlyFee } from "../validators";

const PRICINGS: CourseValues["pricing"][] = ["monthly", "hourly"];

export function PriceFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext<CourseValues>();
  const pricing = useWatch({ control, name: "pricing" });
  const isHourly = pricing === "hourly";

  /** Converts the typed amount, so the total stays the same. */
  function changePricing(nextPricing: CourseValues["pricing"]) {
    const values = getValues();
    const monthlyFeeKRW = calculateMonthlyFee(values);
    if (monthlyFeeKRW !== null) {
      setValue("monthlyFeeKRW", monthlyFeeKRW);
      setValue("hourlyRateKRW", calculateHourlyRate(monthlyFeeKRW, values.hoursText));
    }
    setValue("pricing", nextPricing);
    clearErrors(["monthlyFeeKRW", "hourlyRateKRW", "hoursText"]);
  }

  return (
    <Column gap="sm">
      <ChipSelect
        layout="segments"
        label={t("listing.courses.pricing.label")}
        options={PRICINGS.map((value) => ({ value, label: t(`listing.courses.pricing.${value}`) }))}
        value={pricing}
        onChange={changePricing}
      />
      <Row wrap gap="sm" align="flex-start">
        <View style={styles.field}>
          <FormField
            key={pricing}
            control={control}
            name={isHourly ? "hourlyRateKRW" : "monthlyFeeKRW"}
            isRequired
            validate={isHourly ? validateHourlyRate : validateMonthlyFee}
          >
            {(field) => (
              <MoneyField
                label={t(isHourly ? "listing.courses.hourlyRate" : "listing.courses.monthlyFee")}
                {...field}
              />
            )}
          </FormField>
        </View>
        <View style={styles.field}>
          <FormField
            key={pricing}
            control={control}
            name="hoursText"
            isRequired={isHourly}
            validate={validateHours}
          >
            {(field) => (
              <TextField
                label={t("listing.courses.hours")}
                placeholder={isHourly ? undefined : t("listing.courses.optional")}
                unit={t("listing.courses.hoursUnit")}
                inputMode="decimal"
                {...field}
              />
            )}
          </FormField>
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 140 } });
