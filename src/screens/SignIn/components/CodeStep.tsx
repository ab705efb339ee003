import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DigitCodeField } from "../../../components/account/DigitCodeField";
import { ResendCodeButton } from "../../../components/account/ResendCodeButton";
import { StepHeading } from "../../../components/account/StepHeading";
import { FormField } from "../../../components/forms/FormField";
import { validateSignInCode } from "../../../components/forms/validators";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { isCompleteSignInCode, normalizeEmail } from "../../../utils/account/signIn";
import type { SignInFlow } from "../useSignInFlow";

export function CodeStep({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  const email = normalizeEmail(useWatch({ control: flow.control, name: "email" }));

  return (
    <>
      <StepHeading title={t("signIn.code.title")} message={t("signIn.code.message")} />
      <Card gap="sm">
        <Text variant="heading" color="primaryText">
          {email}
        </Text>
        <FormField control={flow.control} name="code" isRequired validate={validateSignInCode}>
          {({ onChange, ...field }) => (
            <DigitCodeField
              label={t("signIn.code.label")}
              onChange={(code) => {
                onChange(code);
                if (isCompleteSignInCode(code) && code !== field.value) flow.submitStep();
              }}
              {...field}
            />
          )}
        </FormField>
        <Row wrap justify="space-between">
          <TextButton label={t("signIn.code.changeEmail")} onPress={flow.changeEmail} />
          <ResendCodeButton sentAt={flow.codeSentAt} onPress={flow.requestCode} />
        </Row>
      </Card>
      <Footnote>{t("signIn.code.help")}</Footnote>
    </>
  );
}
