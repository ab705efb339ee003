import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AcademyPickerSheet } from "../../../components/academy/AcademyPickerSheet";
import { FormField } from "../../../components/forms/FormField";
import { PickerField } from "../../../components/forms/PickerField";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { useSheet } from "../../../hooks/useSheet";
import { formatRegion } from "../../../utils/directory/regions";
import { joinParts } from "../../../utils/joinParts";
import type { VerificationValues } from "../verificationValues";

export function ListedAcademyField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<VerificationValues>();
  const sheet = useSheet();

  return (
    <FormField control={control} name="academy" isRequired>
      {({ value, onChange, error }) => (
        <>
          <PickerField
            icon="search"
            label={t("verification.form.academy")}
            placeholder={t("verification.form.academyPlaceholder")}
            valueText={value?.name ?? null}
            hint={value?.location}
            error={error}
            onPress={sheet.open}
          />
          {value?.isVerified && (
            <Banner
              icon="alert-circle-outline"
              message={t("verification.form.alreadyOwned")}
              caption={t("verification.form.alreadyOwnedCaption")}
            />
          )}
          <AcademyPickerSheet
            onSelect={(academy) =>
              onChange({ ...academy, location: joinParts([formatRegion(academy), academy.road]) })
            }
            footer={
              <Button
                variant="dashed"
                icon="add"
                label={t("verification.form.addUnlisted")}
                onPress={() => setValue("isUnlisted", true)}
              />
            }
            {...sheet.props}
          />
        </>
      )}
    </FormField>
  );
}
