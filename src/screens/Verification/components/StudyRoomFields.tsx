import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { FormField } from "../../../components/forms/FormField";
import { PickerField } from "../../../components/forms/PickerField";
import { TextField } from "../../../components/forms/TextField";
import { RegionSheet } from "../../../components/regions/RegionSheet";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { useSheet } from "../../../hooks/useSheet";
import { formatRegion } from "../../../utils/directory/regions";
import type { VerificationValues } from "../verificationValues";

const LIMITS = fieldLimits.submitVerification;

export function StudyRoomFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<VerificationValues>();
  const regionSheet = useSheet();

  return (
    <Column gap="lg">
      <Footnote>{t("verification.studyRoom.note")}</Footnote>
      <FormField control={control} name="studyRoom.name" isRequired>
        {(field) => (
          <TextField
            label={t("verification.studyRoom.name")}
            maxLength={LIMITS["studyRoom.name"]}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="studyRoom.region" isRequired>
        {({ value, onChange, error }) => (
          <>
            <PickerField
              icon="location-outline"
              label={t("verification.studyRoom.neighborhood")}
              valueText={value && formatRegion(value)}
              error={error}
              onPress={regionSheet.open}
            />
            <RegionSheet
              isDongRequired
              value={value ?? {}}
              onChange={onChange}
              {...regionSheet.props}
            />
          </>
        )}
      </FormField>
      <FormField control={control} name="studyRoom.roadAddress" isRequired>
        {(field) => (
          <TextField
            label={t("verification.studyRoom.roadAddress")}
            placeholder={t("verification.studyRoom.roadAddressPlaceholder")}
            hint={t("verification.studyRoom.roadAddressHint")}
            maxLength={LIMITS["studyRoom.roadAddress"]}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="studyRoom.registrationNumber" isRequired>
        {(field) => (
          <TextField
            label={t("verification.studyRoom.registrationNumber")}
            hint={t("verification.studyRoom.registrationNumberHint")}
            maxLength={LIMITS["studyRoom.registrationNumber"]}
            autoCorrect={false}
            {...field}
          />
        )}
      </FormField>
    </Column>
  );
}
