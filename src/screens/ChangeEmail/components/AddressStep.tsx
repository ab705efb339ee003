import { useTranslation } from "react-i18next";
import { EmailField } from "../../../components/account/EmailField";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { StepHeading } from "../../../components/account/StepHeading";
import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { isValidEmail, normalizeEmail } from "../../../utils/account/signIn";
import type { EmailChangeFlow } from "../useEmailChangeFlow";

interface AddressStepProps {
  flow: EmailChangeFlow;
  currentEmail: string;
}

export function AddressStep({ flow, currentEmail }: AddressStepProps) {
  const { t } = useTranslation();

  function validateEmail(email: string) {
    if (!isValidEmail(email)) return t("signIn.email.invalid");
    return normalizeEmail(email) === currentEmail ? t("emailChange.address.unchanged") : undefined;
  }

  return (
    <>
      <StepHeading
        title={t("emailChange.address.title")}
        message={t("emailChange.address.message")}
      />
      <Card variant="list">
        <SettingsRow icon="mail" title={t("emailChange.address.current")} caption={currentEmail} />
      </Card>
      <Card>
        <FormField
          control={flow.addressControl}
          name="newEmail"
          isRequired
          validate={validateEmail}
        >
          {(field) => (
            <EmailField
              label={t("emailChange.address.label")}
              onSubmitEditing={flow.submitStep}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Footnote>{t("emailChange.address.help")}</Footnote>
    </>
  );
}
