import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { StepHeading } from "../../../components/account/StepHeading";
import { CodeField, validateCode } from "../../../components/codes/CodeField";
import { CodeInstructions } from "../../../components/codes/CodeInstructions";
import { useCodeForm } from "../../../components/codes/useCodeForm";
import { FormField } from "../../../components/forms/FormField";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { usePreviewRosterInvite } from "../../../hooks/useRosterLinks";

export type EnteredInvite = Schemas["RosterInvite"] & { code: string };

export function CodeStep({ onFound }: { onFound: (invite: EnteredInvite) => void }) {
  const { t } = useTranslation();
  const preview = usePreviewRosterInvite();
  const form = useCodeForm(t("roster.accept.next"), async (code) => {
    onFound({ ...(await preview.mutateAsync(code)), code });
  });

  return (
    <StackScreen footer={<Button {...form.buttonProps} />}>
      <ScrollContent>
        <StepHeading title={t("roster.accept.title")} message={t("roster.accept.message")} />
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
        <CodeInstructions steps={[t("roster.accept.askAcademy"), t("roster.accept.receiveCode")]} />
      </ScrollContent>
    </StackScreen>
  );
}
