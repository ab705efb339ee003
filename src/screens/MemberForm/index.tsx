import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { MemberFields, type MemberValues } from "../../components/members/MemberFields";
import { Button } from "../../components/ui/Button";
import { Footnote } from "../../components/ui/Footnote";
import { TextButton } from "../../components/ui/TextButton";
import { useRemoveMember, useUpdateMember } from "../../hooks/api/useMembers";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { showDialog } from "../../state/dialog";
import { showSuccessToast } from "../../state/toast";
import type { ScreenProps } from "../../types/navigation";
import { pickChangedFields } from "../../utils/pickChangedFields";

export function MemberFormScreen({ navigation, route }: ScreenProps<"MemberForm">) {
  const { t } = useTranslation();
  const { id: memberId, name, displayName, role, classes } = route.params.member;
  const savedValues: MemberValues = { name, role, classIds: classes.map(({ id }) => id) };
  const { control, formState, handleSubmit } = useForm({ defaultValues: savedValues });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const update = useUpdateMember(memberId);
  const removal = useRemoveMember();

  function closeForm(message: string) {
    showSuccessToast(message);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const saveMember = handleSubmit(async (values) => {
    await update.mutateAsync(pickChangedFields(savedValues, values));
    closeForm(t("common.saved"));
  });

  async function confirmAndRemove() {
    const isConfirmed = await showDialog({
      title: t("members.removal.title"),
      message: t("members.removal.message", { name }),
      confirmLabel: t("members.removal.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removal.mutateAsync(memberId);
    closeForm(t("members.removal.done"));
  }

  return (
    <StackScreen
      title={t("members.form.editTitle")}
      footer={<Button label={t("common.save")} onPress={saveMember} />}
    >
      <ScrollContent>
        <MemberFields control={control} />
        <Footnote>{t("members.form.accountName", { name: displayName })}</Footnote>
        <TextButton
          color="dangerText"
          label={t("members.removal.action")}
          onPress={confirmAndRemove}
        />
      </ScrollContent>
    </StackScreen>
  );
}
