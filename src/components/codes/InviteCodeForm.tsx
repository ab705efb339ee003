import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StepHeading } from "../account/StepHeading";
import { FormField } from "../forms/FormField";
import { ScrollContent } from "../layout/ScrollContent";
import { StackScreen } from "../layout/StackScreen";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CodeField, validateCode } from "./CodeField";
import { CodeInstructions } from "./CodeInstructions";
import { useCodeForm } from "./useCodeForm";

interface InviteCodeFormProps {
  title: string;
  message: string;
  /** Describes where the code comes from. */
  steps: string[];
  submitLabel: string;
  /** Submitted when the form opens. */
  initialCode?: string;
  /** A rejection becomes the field's error. */
  onSubmit: (code: string) => Promise<void>;
}

/** The whole screen that takes a guardian's or an academy's invite code. */
export function InviteCodeForm({
  title,
  message,
  steps,
  submitLabel,
  initialCode,
  onSubmit,
}: InviteCodeFormProps) {
  const { t } = useTranslation();
  const form = useCodeForm(submitLabel, onSubmit);
  const submitInitialCode = useEffectEvent(form.submitCode);
  useEffect(() => {
    if (initialCode) submitInitialCode(initialCode);
  }, [initialCode]);

  return (
    <StackScreen footer={<Button {...form.buttonProps} />}>
      <ScrollContent>
        <StepHeading title={title} message={message} />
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
        <CodeInstructions steps={steps} />
      </ScrollContent>
    </StackScreen>
  );
}
