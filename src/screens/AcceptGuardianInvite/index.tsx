import { useTranslation } from "react-i18next";
import { StepHeading } from "../../components/account/StepHeading";
import { CodeField, validateCode } from "../../components/codes/CodeField";
import { CodeInstructions } from "../../components/codes/CodeInstructions";
import { useCodeForm } from "../../components/codes/useCodeForm";
import { FormField } from "../../components/forms/FormField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { useAcceptGuardianInvite } from "../../hooks/useLinking";
import type { ScreenProps } from "../../navigation/types";
import { showSuccessToast } from "../../state/toast";

export function AcceptGuardianInviteScreen({ navigation }: ScreenProps<"AcceptGuardianInvite">) {
  const { t } = useTranslation();
  const acceptance = useAcceptGuardianInvite();
  const form = useCodeForm(t("linking.accept.submit"), async (code) => {
    const { childName } = await acceptance.mutateAsync(code);
    showSuccessToast(t("linking.accept.done", { childName }));
    navigation.popTo("Tabs", { screen: "Home" });
  });

  return (
    <StackScreen footer={<Button {...form.buttonProps} />}>
      <ScrollContent>
        <StepHeading title={t("linking.accept.title")} message={t("linking.accept.message")} />
        <Card>
          <FormField control={form.control} name="code" isRequired validate={validateCode}>
            {(field) => (
              <CodeField
                label={t("linking.accept.label")}
                hint={t("linking.accept.hint")}
                onSubmitEditing={form.submitForm}
                {...field}
              />
            )}
          </FormField>
        </Card>
        <CodeInstructions steps={[t("linking.accept.openChild"), t("linking.accept.issueCode")]} />
      </ScrollContent>
    </StackScreen>
  );
}
