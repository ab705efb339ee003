import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StepHeading } from "../../components/account/StepHeading";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { MemberFields, type MemberValues } from "../../components/members/MemberFields";
import { MemberInviteCode } from "../../components/members/MemberInviteCode";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { useIssueMemberInvite } from "../../hooks/api/useMembers";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import type { ScreenProps } from "../../types/navigation";

const DEFAULT_VALUES: MemberValues = { name: "", role: "instructor", classIds: [] };

export function MemberInviteScreen({ navigation }: ScreenProps<"MemberInvite">) {
  const { t } = useTranslation();
  // A retry repeats the id, so that a lost response leaves no second invite.
  const [inviteId] = useState(() => randomUUID());
  const codeRequest = useIssueMemberInvite();
  const { control, formState, handleSubmit } = useForm({ defaultValues: DEFAULT_VALUES });
  useDiscardGuard(formState.isDirty && !codeRequest.isSuccess);
  const issueCode = handleSubmit((values) => codeRequest.mutateAsync({ ...values, id: inviteId }));

  if (codeRequest.isSuccess) {
    const { name, role } = codeRequest.variables;
    return (
      <StackScreen
        key="code"
        footer={
          <Button
            variant="dashed"
            label={t("members.invite.done")}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <ScrollContent>
          <StepHeading
            title={t("members.invite.codeTitle")}
            message={`${name} · ${t(`members.role.${role}`)}`}
          />
          <Card gap="lg">
            <MemberInviteCode issuedCode={codeRequest.data} onReissue={issueCode} />
          </Card>
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t("members.invite.action")}
      footer={<Button label={t("members.invite.submit")} onPress={issueCode} />}
    >
      <ScrollContent>
        <MemberFields control={control} />
      </ScrollContent>
    </StackScreen>
  );
}
