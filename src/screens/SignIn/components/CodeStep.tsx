import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StepHeading } from "../../../components/account/StepHeading";
import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { useNow } from "../../../hooks/time/useNow";
import { normalizeEmail, SIGN_IN_CODE_LENGTH } from "../../../utils/account/signIn";
import type { SignInFlow } from "../useSignInFlow";
import { DigitCodeField } from "./DigitCodeField";

const isComplete = (code: string) => code.length === SIGN_IN_CODE_LENGTH;

export function CodeStep({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  const email = normalizeEmail(useWatch({ control: flow.control, name: "email" }));
  const remainingSeconds = differenceInSeconds(flow.resendAllowedAt, useNow(1000));

  return (
    <>
      <StepHeading title={t("signIn.code.title")} message={t("signIn.code.message", { email })} />
      <Card gap="xs">
        <FormField
          control={flow.control}
          name="code"
          isRequired
          validate={(code) => (isComplete(code) ? undefined : t("signIn.code.incomplete"))}
        >
          {({ onChange, ...field }) => (
            <DigitCodeField
              label={t("signIn.code.label")}
              onChange={(code) => {
                onChange(code);
                if (isComplete(code) && code !== field.value) flow.submitStep();
              }}
              {...field}
            />
          )}
        </FormField>
        <Row wrap justify="space-between">
          <TextButton label={t("signIn.code.changeEmail")} onPress={flow.changeEmail} />
          {remainingSeconds > 0 ? (
            <Text isTabular variant="secondary" color="textMuted">
              {t("signIn.code.resendIn", { count: remainingSeconds })}
            </Text>
          ) : (
            <TextButton label={t("signIn.code.resend")} onPress={flow.requestCode} />
          )}
        </Row>
      </Card>
      <Footnote>{t("signIn.code.help")}</Footnote>
    </>
  );
}
