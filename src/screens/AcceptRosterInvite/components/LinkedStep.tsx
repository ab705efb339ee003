import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { assignAcademy } from "../../../components/family/assignAcademy";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { TextButton } from "../../../components/ui/TextButton";
import { useChild } from "../../../hooks/api/useHousehold";
import type { RootStackParamList } from "../../../types/navigation";
import { getSeoulMonth } from "../../../utils/dates";
import { listFreeTextEnrollments } from "../../../utils/family/freeTextEnrollments";
import { createEnrollmentOffer } from "../../../utils/roster/invites";
import { formatFee } from "../../../utils/billing/invoices";

interface LinkedStepProps {
  invite: Schemas["RosterInvite"];
  childId: string;
}

export function LinkedStep({ invite, childId }: LinkedStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useChild(childId);
  const offer = child && createEnrollmentOffer(child, invite, getSeoulMonth());
  const freeTextEnrollments = listFreeTextEnrollments(child?.enrollments ?? [], getSeoulMonth());
  const closeScreen = () => navigation.goBack();
  const openEnrollmentForm = (params: RootStackParamList["EnrollmentForm"]) =>
    navigation.dispatch(StackActions.replace("EnrollmentForm", params));

  const footer = offer ? (
    <Row gap="sm">
      <Button variant="dashed" label={t("roster.accept.later")} onPress={closeScreen} />
      <Button
        fill
        label={t("roster.accept.addEnrollment")}
        onPress={() => openEnrollmentForm({ childId, initialValues: offer })}
      />
    </Row>
  ) : (
    <Button label={t("common.confirm")} onPress={closeScreen} />
  );

  return (
    <StackScreen footer={footer}>
      <ScrollContent>
        <EmptyState
          title={t("roster.accept.doneTitle")}
          message={t("roster.accept.doneMessage", { academyName: invite.academyName })}
        />
        {freeTextEnrollments.length > 0 && (
          <Section title={t("planner.duplicate.title")}>
            <Card variant="list">
              {freeTextEnrollments.map((enrollment) => (
                <ListRow
                  key={enrollment.id}
                  leading={<IconTile icon="school" />}
                  title={enrollment.label}
                  trailing={
                    <TextButton
                      label={t("planner.duplicate.merge")}
                      onPress={() => assignAcademy(enrollment, invite.academyId)}
                    />
                  }
                />
              ))}
            </Card>
            <Footnote>{t("planner.duplicate.hint")}</Footnote>
          </Section>
        )}
        {offer && (
          <Section title={t("roster.accept.enrollmentOffer")}>
            <Card variant="list">
              <ListRow
                leading={<IconTile icon="wallet" tone="warning" />}
                title={invite.academyName}
                caption={`${t("roster.form.amount")} · ${formatFee(invite.amountKRW)}`}
              />
            </Card>
          </Section>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
