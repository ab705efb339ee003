import { useTranslation } from "react-i18next";
import { DigitCodeField } from "../../../components/account/DigitCodeField";
import { ResendCodeButton } from "../../../components/account/ResendCodeButton";
import { StepHeading } from "../../../components/account/StepHeading";
import { FormField } from "../../../components/forms/FormField";
import { validateSignInCode } from "../../../components/forms/validators";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { TextButton } from "../../../components/ui/TextButton";
import { CODE_FIELDS, type CodeRequest, type EmailChangeFlow } from "../useEmailChangeFlow";

interface CodesStepProps extends CodeRequest {
  flow: EmailChangeFlow;
  currentEmail: string;
}

export function CodesStep({ flow, currentEmail, newEmail, sentAt }: CodesStepProps) {
  const { t } = useTranslation();
  const emailsByField = { currentEmailCode: currentEmail, newEmailCode: newEmail };

  return (
    <>
      <StepHeading title={t("emailChange.codes.title")} message={t("emailChange.codes.message")} />
      <Card gap="md">
        {CODE_FIELDS.map((name, index) => (
          <FormField
            key={name}
            control={flow.codesControl}
            name={name}
            isRequired
            validate={validateSignInCode}
          >
            {(field) => (
              <DigitCodeField
                label={t(`emailChange.codes.${name}`)}
                hint={emailsByField[name]}
                autoFocus={index === 0}
                {...field}
              />
            )}
          </FormField>
        ))}
        <Row wrap justify="space-between">
          <TextButton label={t("emailChange.codes.editAddress")} onPress={flow.editAddress} />
          <ResendCodeButton sentAt={sentAt} onPress={flow.requestCodes} />
        </Row>
      </Card>
      <Footnote>{t("emailChange.codes.help")}</Footnote>
    </>
  );
}
