import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StepHeading } from "../../../components/account/StepHeading";
import { PendingTag } from "../../../components/edits/PendingTag";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { ChildFormSheet } from "../../../components/family/ChildFormSheet";
import { QueryContent } from "../../../components/layout/QueryContent";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { CheckMark } from "../../../components/ui/CheckMark";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { TextButton } from "../../../components/ui/TextButton";
import { useHousehold } from "../../../hooks/api/useHousehold";
import { useAcceptRosterInvite } from "../../../hooks/api/useRosterLinks";
import { useSheet } from "../../../hooks/useSheet";
import { findInvitedChild } from "../../../utils/roster/invites";
import type { EnteredInvite } from "./CodeStep";

interface ConfirmStepProps {
  invite: EnteredInvite;
  initialChildId?: string;
  onLinked: (childId: string) => void;
  onCancel: () => void;
}

export function ConfirmStep({ invite, initialChildId, onLinked, onCancel }: ConfirmStepProps) {
  const { t } = useTranslation();
  const { query, household } = useHousehold();
  const acceptance = useAcceptRosterInvite();
  const childSheet = useSheet();
  const [chosenId, setChosenId] = useState<string>();
  const children = household?.children ?? [];
  const childId = chosenId ?? findInvitedChild(children, invite)?.id ?? initialChildId;
  const child = children.find(({ id }) => id === childId);

  async function linkChild() {
    if (!child) return;
    await acceptance.mutateAsync({
      childId: child.id,
      academyId: invite.academyId,
      code: invite.code,
    });
    onLinked(child.id);
  }

  return (
    <StackScreen
      actions={<TextButton label={t("roster.accept.enterAnother")} onPress={onCancel} />}
      footer={
        <Button
          label={t("roster.accept.submit")}
          disabled={!child || child.isLocalOnly}
          onPress={linkChild}
        />
      }
    >
      <ScrollContent>
        <StepHeading
          title={t("roster.accept.confirmTitle")}
          message={t("roster.accept.confirmMessage")}
        />
        <Card variant="list">
          <ListRow
            leading={<IconTile icon="school" />}
            title={invite.academyName}
            caption={t("roster.accept.academy")}
          />
          <ListRow
            leading={<IconTile icon="person" tone="secondary" />}
            title={invite.studentName}
            caption={t("roster.accept.student")}
          />
        </Card>
        <Section title={t("roster.accept.chooseChild")}>
          <QueryContent query={query} skeleton={<ListCardShape rowCount={2} />}>
            {() => (
              <Card variant="list">
                {children.map(({ id, name, grade, isLocalOnly }) => (
                  <ListRow
                    key={id}
                    role="radio"
                    aria-checked={id === childId}
                    leading={<ChildAvatar child={{ id, name }} />}
                    title={name}
                    caption={t(`domain.childGrade.${grade}`)}
                    tags={isLocalOnly && <PendingTag />}
                    trailing={<CheckMark isChecked={id === childId} />}
                    hasChevron={false}
                    onPress={() => setChosenId(id)}
                  />
                ))}
                <ListRow
                  leading={<IconTile icon="add" tone="neutral" />}
                  title={t("family.child.add")}
                  onPress={childSheet.open}
                />
              </Card>
            )}
          </QueryContent>
        </Section>
        <Footnote icon="lock-closed-outline">{t("roster.accept.privacy")}</Footnote>
      </ScrollContent>
      <ChildFormSheet
        initialValues={{ name: invite.studentName, grade: invite.grade ?? undefined }}
        {...childSheet.props}
      />
    </StackScreen>
  );
}
