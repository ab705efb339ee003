import { useTranslation } from "react-i18next";
import { useConfirmGuardianConsent } from "../../hooks/api/useConsent";
import { useProfile } from "../../hooks/api/useProfile";
import type { Action } from "../../hooks/useAction";
import { DigitCodeField } from "../account/DigitCodeField";
import { ResendCodeButton } from "../account/ResendCodeButton";
import { useCodeForm } from "../codes/useCodeForm";
import { FormField } from "../forms/FormField";
import { validateSignInCode } from "../forms/validators";
import { Button } from "../ui/Button";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";

interface ConsentCodeFormProps {
  childId: string;
  sentAt: Date;
  onResend: Action;
  onConfirmed: () => Promise<void> | void;
}

export function ConsentCodeForm({ childId, sentAt, onResend, onConfirmed }: ConsentCodeFormProps) {
  const { t } = useTranslation();
  const email = useProfile().data?.email ?? t("consent.guardian.unknownEmail");
  const confirmation = useConfirmGuardianConsent();
  const { control, buttonProps } = useCodeForm(t("consent.guardian.confirm"), async (code) => {
    await confirmation.mutateAsync({ childId, code });
    await onConfirmed();
  });

  return (
    <>
      <Text variant="secondary" color="textMuted">
        {t("consent.guardian.mailSent", { email })}
      </Text>
      <FormField control={control} name="code" isRequired validate={validateSignInCode}>
        {(field) => <DigitCodeField label={t("consent.guardian.code")} {...field} />}
      </FormField>
      <Button {...buttonProps} />
      <Row justify="center">
        <ResendCodeButton sentAt={sentAt} onPress={onResend} />
      </Row>
    </>
  );
}
