import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fieldLimits } from "../../api/fieldLimits";
import type { RequestBody } from "../../api/types";
import { FormField } from "../../components/forms/FormField";
import { TextField } from "../../components/forms/TextField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { useSendNotice } from "../../hooks/api/useNotices";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import type { ScreenProps } from "../../types/navigation";
import { showDialog } from "../../state/dialog";
import { showSuccessToast } from "../../state/toast";
import { RecipientField } from "./components/RecipientField";

type NoticeValues = RequestBody<"sendNotice">;

export function NoticeComposerScreen({ navigation, route }: ScreenProps<"NoticeComposer">) {
  const { t } = useTranslation();
  const sendNotice = useSendNotice();
  const { control, formState, handleSubmit, setFocus } = useForm<NoticeValues>({
    defaultValues: { title: "", body: "", rosterEntryIds: route.params?.rosterEntryIds ?? [] },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function confirmAndSend(values: NoticeValues) {
    const isConfirmed = await showDialog({
      title: t("notices.form.confirmTitle", { count: values.rosterEntryIds.length }),
      message: t("notices.form.confirmMessage"),
      confirmLabel: t("notices.form.sendNow"),
    });
    if (!isConfirmed) return;
    const { deliveredCount } = await sendNotice.mutateAsync(values);
    showSuccessToast(
      deliveredCount > 0
        ? t("notices.form.sent", { count: deliveredCount })
        : t("notices.form.savedForLater"),
    );
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={t("notices.compose")}
      footer={<Button label={t("notices.form.send")} onPress={handleSubmit(confirmAndSend)} />}
    >
      <ScrollContent>
        <Card gap="md">
          <FormField control={control} name="rosterEntryIds" isRequired>
            {({ value, onChange, error }) => (
              <RecipientField value={value} onChange={onChange} error={error} />
            )}
          </FormField>
        </Card>
        <Card gap="lg">
          <FormField control={control} name="title" isRequired>
            {(field) => (
              <TextField
                {...field}
                label={t("notices.form.title")}
                placeholder={t("notices.form.titlePlaceholder")}
                maxLength={fieldLimits.sendNotice.title}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus("body")}
              />
            )}
          </FormField>
          <FormField control={control} name="body" isRequired>
            {(field) => (
              <TextField
                {...field}
                multiline
                scrollEnabled={false}
                label={t("notices.form.body")}
                placeholder={t("notices.form.bodyPlaceholder")}
                maxLength={fieldLimits.sendNotice.body}
                style={styles.body}
              />
            )}
          </FormField>
        </Card>
        <Footnote icon="lock-closed-outline">{t("notices.form.privacy")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
